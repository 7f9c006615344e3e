import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { buildCheckInput } from '../test/builders';
import { AppPage } from './support/AppPage';
import { test } from './support/fixtures';
import { SAMPLE_DEVICES_CSV } from './support/sampleDevices';

test('each further rack of a survey takes five taps besides typing', async ({ app, page }) => {
  await app.enterCheck(buildCheckInput());
  await app.saveCheck('Rack 1');

  for (const [index, rackDepthMm] of [1200, 1070, 900, 885, 870].entries()) {
    await app.pressButton('Next rack');
    await expect(app.getField('Usable depth')).toBeFocused();
    await page.keyboard.type(String(rackDepthMm));
    await page.keyboard.press('Tab');
    await page.keyboard.type('50');
    await page.keyboard.press('Tab');
    await page.keyboard.type('800');
    await app.pressButton('Save');
    await expect(app.getField('Name')).toBeFocused();
    await page.keyboard.type(`Rack ${index + 2}`);
    await page.keyboard.press('Enter');
  }

  for (const name of ['Rack 1, OK', 'Rack 4, OK', 'Rack 5, Caution', 'Rack 6, NG']) {
    await expect(app.getButton(name)).toBeVisible();
  }
});

test('a ten-device list is made to fit one rack by one rail move', async ({ app, page }) => {
  await app.typeFields({ 'Usable depth': 1200, 'Front rail': 60, 'Rear rail': 797 });
  await app.importDevices(SAMPLE_DEVICES_CSV);
  await app.pressButton('Check together');
  await app.pressButton('Select all');
  await app.pressButton('Check together');
  await expect(page.getByText('6 of 10 devices OK')).toBeVisible();

  await app.pressButton('Move to 100');

  await expect(page.getByText('10 of 10 devices OK')).toBeVisible();
});

test('a swipe deletes a device after confirmation', async ({ app, page }) => {
  await app.importDevices(SAMPLE_DEVICES_CSV);
  const row = app.getButton(/^Kestrel Edge 24T/);
  await row.dragTo(row, {
    sourcePosition: { x: 250, y: 30 },
    targetPosition: { x: 100, y: 30 },
    steps: 10,
  });

  await app.pressButton('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(row).toBeHidden();
});

test('a backup file restores the library on another install', async ({ app, browser }) => {
  await app.importDevices(SAMPLE_DEVICES_CSV);
  await app.openTab('Settings');
  const download = await app.downloadFile('Back up to a file');
  const otherApp = new AppPage(await browser.newPage());
  await otherApp.openApp();

  await otherApp.openTab('Settings');
  await otherApp.chooseFile(
    'Restore from a file',
    'backup.json',
    await readFile(await download.path()),
  );
  await otherApp.pressButton('Restore');

  await expect(otherApp.page.getByText('10 devices, 0 saved checks')).toBeVisible();
  await otherApp.page.close();
});
