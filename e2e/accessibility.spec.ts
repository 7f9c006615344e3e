import { expect } from '@playwright/test';
import axe from 'axe-core';

import { buildCable, buildCheckInput } from '../test/builders';
import { test } from './support/fixtures';
import { SAMPLE_DEVICES_CSV } from './support/sampleDevices';

async function expectNoViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(descriptions).toEqual([]);
}

// axe ignores text that a scroll view clips, so the viewport is tall enough for every page.
test.use({ viewport: { width: 390, height: 1800 } });

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no serious violation in the ${colorScheme} theme`, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    test('on the empty tabs', async ({ app, page }) => {
      for (const tabName of ['Checker', 'Library', 'Saved', 'Settings']) {
        await app.openTab(tabName);
        await expectNoViolations(page);
      }
    });

    test('from a check to its image', async ({ app, page }) => {
      await app.enterCheck(
        buildCheckInput({
          cables: [buildCable()],
          mounting: { type: 'railKit', minSpacingMm: 600, maxSpacingMm: 700 },
        }),
      );
      await expectNoViolations(page);
      await app.showDiagram();
      await expectNoViolations(page);
      await app.saveCheck('Row B U12');
      await expectNoViolations(page);
      for (const buttonName of [
        'Actions for Row B U12',
        'Rename',
        'Cancel',
        'Actions for Row B U12',
        'Export image',
      ]) {
        await app.pressButton(buttonName);
        await expectNoViolations(page);
      }
    });

    test('on an invalid field and the guide', async ({ app, page }) => {
      await app.typeFields({ 'Usable depth': 2000 });
      await expectNoViolations(page);
      await app.pressButton('How to measure');
      await expectNoViolations(page);
    });

    test('on the library, the editor and the comparison', async ({ app, page }) => {
      await app.typeFields({ 'Usable depth': 1100, 'Front rail': 120, 'Rear rail': 820 });
      await app.importDevices(SAMPLE_DEVICES_CSV);
      for (const buttonName of [
        /^Acme SX-2200/,
        'Delete device',
        'Cancel',
        'Back',
        'Check together',
        'Select all',
        'Check together',
      ]) {
        await app.pressButton(buttonName);
        await expectNoViolations(page);
      }
    });

    test('on the import pages', async ({ app, page }) => {
      await app.openTab('Library');
      await app.pressButton('Import a spreadsheet');
      await expectNoViolations(page);
      await app.chooseFile(
        'Choose a file',
        'devices.csv',
        SAMPLE_DEVICES_CSV.replace('897', '89 cm'),
      );
      await page.getByText('Review import').waitFor();
      await expectNoViolations(page);
    });
  });
}
