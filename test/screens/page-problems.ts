import { AxeBuilder } from '@axe-core/playwright';

const REPORTED_IMPACTS = ['serious', 'critical'];

async function findAxeViolations(page) {
  // The default mode opens a second page for each analysis, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Runs in the page. Lists the text and controls that cross a side of the viewport. */
function findOverflowingContent() {
  const scrollsHorizontally = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsHorizontally(element.parentElement));
  const isContent = (element) =>
    element.matches('button, input, img, [role]') ||
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
  return [...document.body.querySelectorAll('*')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return Math.round(left) < 0 || Math.round(right) > innerWidth;
    })
    .filter((element) => isContent(element) && !scrollsHorizontally(element))
    .map((element) => `wider than the viewport: ${element.textContent || element.outerHTML}`);
}

/** Returns a function that lists the problems of `page`: its present ones and those since the last call. */
export function watchProblems(page, allowedOrigin) {
  const loggedProblems = [];
  page.on('pageerror', (error) => loggedProblems.push(`uncaught error: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error')
      loggedProblems.push(`console error: ${message.text()} at ${message.location().url}`);
  });
  page.on('request', (request) => {
    const { origin, protocol, href } = new URL(request.url());
    if (protocol !== 'data:' && origin !== allowedOrigin)
      loggedProblems.push(`request to another host: ${href}`);
  });
  return async () => [
    ...(await findAxeViolations(page)),
    ...(await page.evaluate(findOverflowingContent)),
    ...loggedProblems.splice(0),
  ];
}
