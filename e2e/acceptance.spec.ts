import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import { buildCable, buildCheckInput } from '../test/builders';
import { test } from './support/fixtures';
import { readZoneColors } from './support/zoneColors';

/** Pixel rows that cross both zones above the device. */
const DIAGRAM_ZONE_Y = 64;
const IMAGE_ZONE_Y = 410;

async function expectZoneColors(app, expectedColors) {
  const diagram = await app.showDiagram();
  await expect
    .poll(async () => readZoneColors(await diagram.screenshot(), DIAGRAM_ZONE_Y))
    .toEqual(expectedColors);
}

test('1: a fresh install is empty', async ({ app, page }) => {
  await expect(page.getByText('Enter rack and device dimensions')).toBeVisible();
  await app.openTab('Library');
  await expect(page.getByText('No devices yet – tap + to add')).toBeVisible();
  await app.openTab('Saved');
  await expect(page.getByText('No saved checks')).toBeVisible();
});

test.describe('with D 1000, F 50, R 800, L 800, Pf 20, Pr 30 and no margin', () => {
  test.beforeEach(({ app }) => app.enterCheck(buildCheckInput()));

  test('2: the device is OK', async ({ app }) => {
    await expect(app.getReadout('Front')).toHaveAccessibleName(/: 30\.0 mm, OK/);
    await expect(app.getReadout('Rear')).toHaveAccessibleName(/: 120\.0 mm, OK/);
    await expect(app.getBanner()).toContainText('OK');
    await expectZoneColors(app, ['green', 'green']);
  });

  test('3: a front clearance below the margin is Caution', async ({ app }) => {
    await app.selectOption('20 mm');
    await app.typeFields({ 'Front rail': 35 });

    await expect(app.getReadout('Front')).toHaveAccessibleName(/: 15\.0 mm, Caution/);
    await expect(app.getBanner()).toContainText('Caution');
    await expectZoneColors(app, ['amber', 'green']);
  });

  test('4: a power cable that leaves 0.0 mm is OK only without a margin', async ({ app }) => {
    await app.addCable('Power', 60, 90);
    await expect(app.getReadout('Rear')).toHaveAccessibleName(
      'Rear clearance: 0.0 mm, OK. Power cable takes 150 mm',
    );
    await expect(app.getBanner()).toContainText('OK');

    await app.selectOption('5 mm');

    await expect(app.getBanner()).toContainText('Caution');
  });

  test('5: a fiber cable past the front is NG', async ({ app }) => {
    await app.addCable('Fiber', 40, 30);

    await expect(app.getReadout('Front')).toContainText('−20.0');
    await expect(app.getBanner()).toContainText('NG');
    await expectZoneColors(app, ['red', 'green']);
  });

  test('6: the result follows each move of the front slider while L stays', async ({ app }) => {
    const dragTo = await app.startSliderDrag('Front rail');

    for (const [trackFraction, verdict, zoneColors] of [
      [0, 'NG', ['red', 'green']],
      [0.15, 'OK', ['green', 'green']],
      [0.3, 'NG', ['green', 'red']],
    ]) {
      await dragTo(trackFraction);

      await expect(app.getBanner()).toContainText(verdict);
      await expectZoneColors(app, zoneColors);
      const frontRailMm = Number(await app.getField('Front rail').inputValue());
      await expect(app.getReadout('Front')).toContainText(Math.abs(frontRailMm - 20).toFixed(1));
      await expect(app.getField('Device depth')).toHaveValue('800');
    }
  });

  test('7: the rear slider stops at F + 1', async ({ app, page }) => {
    const dragTo = await app.startSliderDrag('Rear rail');

    await dragTo(-0.5);
    await page.mouse.up();

    await expect(app.getField('Rear rail')).toHaveValue('51');
  });

  test('12: Japanese changes the labels and keeps the inputs and the verdict', async ({
    app,
    page,
  }) => {
    await app.pressButton('日本語');

    await expect(app.getField('有効奥行')).toHaveValue('1000');
    await expect(app.getField('背面突起')).toHaveValue('30');
    await expect(app.getBanner()).toHaveAccessibleName(/^判定：OK/);
    const latinWords = (await page.locator('body').innerText()).match(/[A-Za-z]{3,}/g);
    expect(latinWords).toEqual(['RackGauge', 'English']);
  });
});

for (const isOffline of [false, true]) {
  test.describe(isOffline ? '11: offline' : 'online', () => {
    /** A phone has its fonts on disk; the preview must finish fetching them first. */
    async function applyNetworkState({ page }) {
      await page.waitForLoadState('networkidle');
      await page.context().setOffline(isOffline);
    }

    async function reopenApp(app) {
      await app.page.context().setOffline(false);
      await app.openApp();
      await applyNetworkState(app);
    }

    test.beforeEach(({ app }) => applyNetworkState(app));

    test('8: a library device is found and fills the Checker', async ({ app, page }) => {
      await app.openTab('Library');
      await app.pressButton('Add device');
      await app.typeFields({
        Vendor: 'Acme',
        Model: 'SX-2200',
        'Device depth': 760,
        'Front protrusion': 22,
        'Rear protrusion': 30,
      });
      await app.pressButton('Save');
      await page.getByRole('searchbox').pressSequentially('220');
      await expect(app.getButton('Acme SX-2200 – 760 mm')).toBeVisible();

      await reopenApp(app);
      await app.typeFields({ 'Usable depth': 1000, 'Front rail': 50, 'Rear rail': 800 });
      await app.pressButton('Pick from library');
      await app.pressButton(/^Acme SX-2200/);

      await expect(app.getField('Device depth')).toHaveValue('760');
      await expect(app.getReadout('Front')).toContainText('28.0');
      await expect(app.getReadout('Rear')).toContainText('160.0');
    });

    test('9: a saved check survives a restart and restores every input', async ({ app, page }) => {
      await app.enterCheck(buildCheckInput({ marginMm: 5, cables: [buildCable()] }));
      await app.saveCheck('Row B U12');
      await reopenApp(app);
      await app.pressButton('New check');
      await app.pressButton('Start empty');
      await expect(app.getField('Usable depth')).toBeFocused();

      await app.openTab('Saved');
      await app.pressButton('Row B U12, OK');

      await expect(page.getByRole('radio', { name: '5 mm' })).toBeChecked();
      const fieldTexts = await page
        .getByRole('textbox')
        .evaluateAll(inputs => inputs.map(input => input.value));
      expect(fieldTexts).toEqual(['1000', '50', '800', '800', '20', '30', '50', '45']);
    });

    test('10: Share delivers a PNG of the check', async ({ app }) => {
      await app.enterCheck(buildCheckInput({ frontRailMm: 35, marginMm: 20 }));
      await app.pressButton('Export image');

      const download = await app.downloadFile('Share');

      const pngBytes = await readFile(await download.path());
      expect(download.suggestedFilename()).toBe('Fit check.png');
      expect(PNG.sync.read(pngBytes).width).toBe(1600);
      expect(readZoneColors(pngBytes, IMAGE_ZONE_Y)).toEqual(['amber', 'green']);
    });
  });
}
