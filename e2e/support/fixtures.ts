import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';

/** Each test opens a fresh install, and fails on a console error or a request to another origin. */
export const test = baseTest.extend<{ app: AppPage }>({
  app: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', error => violations.push(`Uncaught error: ${error.message}`));
    page.on('console', message => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    page.on('request', request => {
      if (new URL(request.url()).origin !== baseURL)
        violations.push(`External request: ${request.url()}`);
    });

    const app = new AppPage(page);
    await app.openApp();
    await runTest(app);

    expect(violations).toEqual([]);
  },
});
