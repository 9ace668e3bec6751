import { expect } from '@playwright/test';

const IDLE_TIMEOUT_MS = 20_000;
const QUIET_PERIOD_MS = 50;

/** Runs in the page. Resolves to whether a screen is drawn, with no skeleton or spinner on it. */
async function isScreenDrawn(quietPeriodMs) {
  await document.fonts.ready;
  await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), quietPeriodMs));
  // tsx wraps a named inner function in `__name`, which the page does not define.
  const [hasScreen, isBusy] = ['main, [role=main]', '[aria-busy=true]'].map((selector) =>
    [...document.querySelectorAll(selector)].some((element) => element.checkVisibility()),
  );
  return hasScreen && !isBusy;
}

/**
 * Returns a function that waits until `page` shows a screen and has no request in flight.
 * Playwright's `networkidle` takes 500 ms longer, and ignores requests made after the first load.
 */
export function watchActivity(page) {
  const pendingRequests = new Set();
  let requestCount = 0;
  page.on('request', (request) => {
    // The requests of an unloaded document do not always report their end.
    if (request.isNavigationRequest()) pendingRequests.clear();
    pendingRequests.add(request);
    requestCount += 1;
  });
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function assertIdle() {
    const finishedCount = requestCount - pendingRequests.size;
    expect(await page.evaluate(isScreenDrawn, QUIET_PERIOD_MS), 'screen is drawn').toBe(true);
    expect(finishedCount, 'finished requests').toBe(requestCount);
  }
  return () => expect(assertIdle).toPass({ intervals: [0], timeout: IDLE_TIMEOUT_MS });
}
