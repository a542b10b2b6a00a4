import { test as base, expect } from '@playwright/test';

import { serveWebExport } from '../../scripts/lib/webExportServer';
import { AppDriver } from './AppDriver';

export { expect };

export const test = base.extend({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, provideFixture) => {
      const server = await serveWebExport();
      await provideFixture(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ serverUrl }, provideFixture) => provideFixture(serverUrl),

  // A console error or a request to another host fails the test.
  app: async ({ page, serverUrl }, provideFixture) => {
    const problems = [];
    page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
    page.on('pageerror', (error) => problems.push(error.stack));
    await page.context().route(
      (url) => url.origin !== serverUrl,
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provideFixture(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});
