import path from 'node:path';

import { chromium, type BrowserContextOptions } from '@playwright/test';

import { AppPage } from './AppPage';
import { getLaunchOptions, PHONE_VIEWPORT } from './chromium';

type InstallApp = (options?: BrowserContextOptions) => Promise<AppPage>;

/** Builds and serves the preview while `task` runs. Each installApp call opens a fresh install. */
export async function withProductionPreview(
  task: (installApp: InstallApp) => Promise<void>,
): Promise<void> {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error' as const,
  };
  await build(config);
  const server = await preview(config);
  const browser = await chromium.launch(getLaunchOptions());

  try {
    await task(async options => {
      const baseURL = server.resolvedUrls?.local[0];
      const app = new AppPage(
        await browser.newPage({ baseURL, locale: 'en-US', viewport: PHONE_VIEWPORT, ...options }),
      );
      await app.openApp();
      return app;
    });
  } finally {
    await browser.close();
    await server.close();
  }
}
