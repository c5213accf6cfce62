// Regenerates the README's screenshots from the built app.
import { chromium } from '@playwright/test';

import { drive } from './app';
import { serveBuild } from './serve';
import { launchOptions } from '../scripts/chromium';
import { runScript } from '../scripts/tools';
import { showcase } from '../test/workloads';

runScript(async () => {
  const server = await serveBuild();
  const browser = await chromium.launch(launchOptions());
  for (const colorScheme of ['light', 'dark']) {
    const viewport = { width: 390, height: 844 };
    const page = await browser.newPage({
      baseURL: server.url,
      viewport,
      colorScheme,
      timezoneId: 'UTC',
    });
    await drive(page).open('2027-01-06T18:10Z', showcase('2027-01-06'));
    await page.screenshot({ path: `docs/today-${colorScheme}.png` });
  }
  await browser.close();
  server.close();
});
