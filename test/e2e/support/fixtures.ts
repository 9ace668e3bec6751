import { startTemporaryEnvironment } from '@bekal/dev/environment';
import { LEDGER_CHECKS } from '@bekal/server/feature-list';
import { findLedgerViolations } from '@bekal/server/ledger/checks';
import { expect, test as base } from '@playwright/test';
import { loadApp, WEB_APP_DIRECTORY } from './web-app';

export { expect };

export const test = base.extend({
  /** One server, database, bank and clock per worker. Its tests share it, and the clock only moves forward. */
  environment: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const environment = await startTemporaryEnvironment({ webAppDirectory: WEB_APP_DIRECTORY });
      await environment.worker.start();
      await provide(environment);
      const violations = await findLedgerViolations(environment.context, LEDGER_CHECKS);
      await environment.close();
      expect(violations).toEqual([]);
    },
    { scope: 'worker' },
  ],

  /** Opens `path` under `/app/` in a new browser context, signed in as `user` unless it is null. */
  openApp: async ({ browser, environment }, provide) => {
    const uncaughtErrors = [];
    await provide(async (user, path = '') => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await loadApp(page, environment, user, path);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
