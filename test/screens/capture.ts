import { parseArgs } from 'node:util';
import { CHROMIUM_LAUNCH_OPTIONS } from '@bekal/dev/chromium';
import { chromium } from '@playwright/test';
import { runWithSampleData } from './sample-environment';
import { SCREEN_VISITS } from './screen-visits';
import { openVisitor } from './visit';

const MAX_SCREENSHOT_HEIGHT = 1800;
const PHONE_VARIANTS = ['light-en-390', 'dark-id-320'];
const CONSOLE_VARIANTS = ['light-en-1360', 'dark-id-1360'];
/** The names of the visits to a reviewer's screens. */
const CONSOLE_VISIT_PATTERN = /^review-|^score-review|-operations/;

const { values: options } = parseArgs({
  options: {
    /** A regular expression over the names of the visits. */
    only: { type: 'string', default: '' },
    /** Replaces the default variants, such as `dark-en-390,light-id-1360`. */
    variants: { type: 'string' },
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

function listVisitNames(variant) {
  const names = Object.keys(SCREEN_VISITS).filter((name) => new RegExp(options.only).test(name));
  const isConsoleOnly = options.variants === undefined && CONSOLE_VARIANTS.includes(variant);
  return isConsoleOnly ? names.filter((name) => CONSOLE_VISIT_PATTERN.test(name)) : names;
}

async function captureVariant(browser, variant, samples) {
  const { page, runVisit } = await openVisitor(browser, variant, samples);
  page.on('pageerror', (error) => console.error(`${variant}, ${page.url()}: ${error.stack}`));
  const names = listVisitNames(variant);
  for (const name of names) {
    await runVisit(SCREEN_VISITS[name]).catch((error) => {
      console.error(`${variant}/${name} failed: ${error.message}`);
      process.exitCode = 1;
    });
    if (options.full) await growToFitContent(page);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }
  await page.close();
  console.log(`screenshots/${variant}: ${names.length} screens`);
}

const variants = options.variants?.split(',') ?? [...PHONE_VARIANTS, ...CONSOLE_VARIANTS];
const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
try {
  await runWithSampleData(async (samples) => {
    for (const variant of variants) await captureVariant(browser, variant, samples);
  }, options.samples?.split(','));
} finally {
  await browser.close();
}
