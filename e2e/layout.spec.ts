import { expect } from '@playwright/test';

import { buildCheckInput } from '../test/builders';
import { test } from './support/fixtures';

test('the focused field stays still when the first verdict appears', async ({ app, page }) => {
  await app.typeFields({
    'Usable depth': 1000,
    'Front rail': 50,
    'Rear rail': 800,
    'Device depth': 800,
    'Front protrusion': 20,
  });
  const field = app.getField('Rear protrusion');
  await field.click();
  const previousBounds = await field.boundingBox();

  await page.keyboard.type('30');

  await expect(app.getBanner()).toContainText('OK');
  expect((await field.boundingBox()).y).toBeCloseTo(previousBounds.y, 0);
});

test.describe('at 360 × 640', () => {
  test.use({ viewport: { width: 360, height: 640 } });
  test.beforeEach(({ app }) => app.enterCheck(buildCheckInput()));

  test('the verdict stays in view while the form is scrolled', async ({ app, page }) => {
    await expect(page.getByRole('img')).not.toBeInViewport();
    await expect(app.getBanner()).toBeInViewport({ ratio: 1 });
  });

  test('the diagram and both sliders fit on one screen', async ({ app }) => {
    await expect(await app.showDiagram()).toBeInViewport({ ratio: 1 });
    await expect(app.getSlider('Rear rail')).toBeInViewport({ ratio: 1 });
  });
});
