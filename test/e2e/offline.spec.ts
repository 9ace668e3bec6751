import { createCard } from '@bekal/dev/scenarios/cards';
import { createUser } from '@bekal/dev/scenarios/users';
import { findText } from './support/actions';
import { expect, test } from './support/fixtures';

const LIST_PATHS = [
  'home',
  'activity',
  'inbox',
  'borrow',
  'loans',
  'score',
  'score/history',
  'score/statements',
  'employees',
  'advance-requests',
  'payroll',
  'advances',
  'payments',
  'transfers',
  'transfers/scheduled',
  'cards',
  'payment-links',
  'invest',
  'portfolio',
  'fundings',
  'marketplace',
  'auto-funding',
  'gold',
  'gold/trades',
  'bonds',
  'reports',
  'outlook',
];

/** Makes the next page load start as an installed app does with no connection. */
async function disconnect(page) {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
}

/** Navigates as the browser's history does, which is quicker than loading the app again. */
async function showPath(page, path) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    return new Promise((resolve) => requestIdleCallback(resolve));
  }, `/app/${path}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page).toHaveURL(new RegExp(`/${path}$`));
}

test('every list shows its saved data after a restart without a connection', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', balance: 1_000_000 });
  await createCard(owner, { balance: 400_000 });
  const page = await openApp(owner);
  const screenText = page.getByRole('main');
  await screenText.waitFor();

  const onlineLinesByPath = new Map();
  for (const path of LIST_PATHS) {
    await showPath(page, path);
    onlineLinesByPath.set(path, (await screenText.innerText()).split('\n'));
  }

  expect(new Set([...onlineLinesByPath.values()].map(String)).size).toBe(LIST_PATHS.length);

  await disconnect(page);
  await page.reload();
  await screenText.waitFor();
  for (const [path, onlineLines] of onlineLinesByPath) {
    await showPath(page, path);
    await expect(
      findText(page, 'Money actions need a connection. Last updated'),
      path,
    ).toBeVisible();
    await expect
      .poll(async () => (await screenText.innerText()).split('\n'), path)
      .toEqual(expect.arrayContaining(onlineLines));
  }
});
