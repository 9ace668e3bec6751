import { parseArgs } from 'node:util';
import { CHROMIUM_LAUNCH_OPTIONS } from '@bekal/dev/chromium';
import { startTemporaryEnvironment } from '@bekal/dev/environment';
import { getHistoryStart, seedSampleData } from '@bekal/dev/sample-data/seed';
import { chromium } from '@playwright/test';
import { WEB_APP_DIRECTORY } from '../e2e/support/web-app';
import { SCREEN_VISITS } from './screen-visits';
import { parseVariant, runVisit } from './visit';

const MAX_SCREENSHOT_HEIGHT = 1800;

const { values: options } = parseArgs({
  options: {
    /** A regular expression over the names of the visits. */
    only: { type: 'string', default: '' },
    variants: { type: 'string', default: 'light-en-390,dark-id-320,light-en-1360' },
    /** Seeds only these sample scripts, such as `accounts,loans`. */
    samples: { type: 'string' },
    /** Grows the viewport to show what would need scrolling. */
    full: { type: 'boolean', default: false },
  },
});

async function growToFitContent(page) {
  const hiddenHeight = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('*')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(
      ...[document.documentElement, ...scrollers].map(
        (element) => element.scrollHeight - element.clientHeight,
      ),
    );
  });
  const { width, height } = page.viewportSize();
  await page.setViewportSize({
    width,
    height: Math.min(height + hiddenHeight, MAX_SCREENSHOT_HEIGHT),
  });
}

const environment = await startTemporaryEnvironment({
  startsAt: getHistoryStart(),
  webAppDirectory: WEB_APP_DIRECTORY,
});
const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
try {
  const users = await seedSampleData(environment, options.samples?.split(','));
  const visits = Object.entries(SCREEN_VISITS).filter(([name]) =>
    new RegExp(options.only).test(name),
  );
  for (const variant of options.variants.split(',')) {
    const contextOptions = parseVariant(variant);
    const context = await browser.newContext(contextOptions);
    for (const [name, visit] of visits) {
      const page = await context.newPage();
      page.on('pageerror', (error) => console.error(`${variant}/${name}: ${error.stack}`));
      await runVisit(visit, { page, environment, users, language: contextOptions.locale }).catch(
        (error) => {
          console.error(`${variant}/${name} failed: ${error.message}`);
          process.exitCode = 1;
        },
      );
      if (options.full) await growToFitContent(page);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      await page.close();
    }
    await context.close();
    console.log(`screenshots/${variant}: ${visits.length} screens`);
  }
} finally {
  await Promise.all([browser.close(), environment.close()]);
}
