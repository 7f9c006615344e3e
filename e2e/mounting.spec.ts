import { expect } from '@playwright/test';

import { formatClearance } from '../src/lib/length/formatLength';
import mountingCases from '../test/fixtures/mountingCases.json';
import { test } from './support/fixtures';

for (const { name, input, expected } of mountingCases) {
  test(`${name} is ${expected.overall}`, async ({ app }) => {
    await app.enterCheck(input);

    await expect(app.getBanner()).toContainText(expected.overall);
    await expect(app.getReadout('Front')).toContainText(formatClearance(expected.frontClearanceMm));
    await expect(app.getReadout('Rear')).toContainText(formatClearance(expected.rearClearanceMm));
  });
}
