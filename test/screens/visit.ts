import { createRequire } from 'node:module';
import { formatMessage } from '@bekal/core/i18n/messages';
import type { Environment } from '@bekal/dev/environment';
import type { Timeline } from '@bekal/dev/sample-data/timeline';
import type { TestUser } from '@bekal/dev/scenarios/users';
import type { Page } from '@playwright/test';
import { loadApp } from '../e2e/support/web-app';
import { watchActivity } from './page-activity';

// The app is a CommonJS package, from which Playwright's loader cannot import named exports.
const { NAMESPACES } = createRequire(import.meta.url)('../../app/src/i18n/namespaces');

const ACTION_TIMEOUT_MS = 20_000;

export interface VisitContext {
  page: Page;
  /** Holds the sample data. A visit may add to it, but must be repeatable. */
  environment: Environment;
  users: Timeline['users'];
  openPath(user: TestUser | null, path: string): Promise<void>;
  /** Translates a key such as `common:continue` into the language of this visit. */
  translate(key: string, figures?: object): string;
  waitUntilIdle(): Promise<void>;
}

/** Brings the app to one state of one screen, keyed by the screenshot's name. */
export type ScreenVisits = Record<string, (context: VisitContext) => Promise<unknown>>;

/** Parses a variant such as `dark-id-320` into options for a browser context. */
function parseVariant(variant) {
  const [colorScheme, language, width] = variant.split('-');
  return {
    colorScheme,
    locale: language,
    reducedMotion: 'reduce',
    viewport: { width: Number(width), height: Number(width) <= 320 ? 640 : 844 },
  };
}

function translateKey(language, key, figures = {}) {
  const [namespace, path] = key.split(':');
  const text = path
    .split('.')
    .reduce((branch, name) => branch[name], NAMESPACES[namespace][language]);
  return formatMessage({ [language]: text }, figures, language);
}

/** Opens one page for all the visits of `variant`, so that the bundle is compiled only once. */
export async function openVisitor(browser, variant, { environment, users }) {
  const options = parseVariant(variant);
  const page = await browser.newPage(options);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const waitUntilIdle = watchActivity(page);
  return {
    page,
    /** Runs `visit` and waits until nothing on the screen is loading. */
    async runVisit(visit) {
      await page.context().setOffline(false);
      await page.setViewportSize(options.viewport);
      await visit({
        page,
        environment,
        users,
        waitUntilIdle,
        translate: (key, figures) => translateKey(options.locale, key, figures),
        openPath: (user, path) => loadApp(page, environment, user, path),
      });
      await waitUntilIdle();
    },
  };
}
