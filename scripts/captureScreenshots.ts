import { chromium, type Page } from '@playwright/test';

import { DURATIONS_MS } from '../src/constants/tokens';
import { getLaunchOptions, PHONE_VIEWPORT } from './lib/chromium';
import { serveWebExport } from './lib/webExportServer';

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(2 * DURATIONS_MS.ringSweep);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

async function captureScreenshots(): Promise<void> {
  const server = await serveWebExport();
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
  });
  await page.clock.install({ time: '2027-03-23T12:00:00Z' });

  await page.goto(`${server.url}/?sample=demo`);
  await saveScreenshot(page, 'goals');
  await page.getByRole('button', { name: /^Trip to Japan/ }).click();
  await saveScreenshot(page, 'goal-detail');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.emulateMedia({ colorScheme: 'dark' });
  for (const name of ['Calendar', 'Reports']) {
    await page.getByRole('tab', { name }).click();
    await saveScreenshot(page, name.toLowerCase());
  }

  await browser.close();
  server.close();
}

void captureScreenshots();
