import path from 'node:path';

import type { AppPage } from '../e2e/support/AppPage';
import { SAMPLE_DEVICES_CSV } from '../e2e/support/sampleDevices';
import { withProductionPreview } from '../e2e/support/withProductionPreview';

function getOutputPath(name: string): string {
  return path.join(__dirname, '../docs/screenshots', `${name}.png`);
}

async function captureScreen({ page }: AppPage, name: string): Promise<void> {
  // Skia and FlashList paint a few frames after React commits.
  await page.waitForTimeout(500);
  await page.screenshot({ path: getOutputPath(name) });
}

async function checkDevice(app: AppPage, modelPattern: RegExp): Promise<void> {
  await app.openTab('Checker');
  await app.pressButton('Pick from library');
  await app.pressButton(modelPattern);
  await app.dismissToast();
}

void withProductionPreview(async installApp => {
  const app = await installApp({ deviceScaleFactor: 2, reducedMotion: 'reduce' });
  await app.typeFields({ 'Usable depth': 1100, 'Front rail': 120, 'Rear rail': 820 });
  await app.importDevices(SAMPLE_DEVICES_CSV);
  await captureScreen(app, 'library');

  await checkDevice(app, /GX-8/);
  await app.saveCheck('Comms room 3F');
  await checkDevice(app, /JBOD/);
  await app.saveCheck('Row B U20');
  await checkDevice(app, /SX-2200/);
  await captureScreen(app, 'checker');
  await app.saveCheck('Row B U12');
  await app.dismissToast();
  await captureScreen(app, 'saved');

  await app.pressButton('Actions for Row B U12');
  await app.pressButton('Export image');
  await (await app.downloadFile('Share')).saveAs(getOutputPath('exported-image'));
  await app.pressButton('Back');

  await app.openTab('Library');
  await app.pressButton('Check together');
  for (const name of [/SX-1100/, /SX-2200/, /Leaf/, /JBOD/]) {
    await app.page.getByRole('checkbox', { name }).click();
  }
  await app.pressButton('Check together');
  await captureScreen(app, 'comparison');

  await app.pressButton(/JBOD/);
  await app.dismissToast();
  await app.pressButton('How to measure');
  await captureScreen(app, 'guide');
  await app.pressButton('Back');

  await app.page.emulateMedia({ colorScheme: 'dark' });
  await app.pressButton('日本語');
  await app.showDiagram();
  await captureScreen(app, 'checker-ja-dark');
});
