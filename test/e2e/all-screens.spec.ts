import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { MAIN_VISIT_NAMES } from '../screens/main-visits';
import { watchProblems } from '../screens/page-problems';
import { runWithSampleData } from '../screens/sample-environment';
import { SCREEN_VISITS } from '../screens/screen-visits';
import { openVisitor } from '../screens/visit';

const SCREEN_DEFINITION_DIRECTORY = new URL('../../app/src/navigation/screens/', import.meta.url);
const VARIANTS = ['light-en-320', 'dark-id-320'];
/** `ALL_SCREEN_STATES=1` checks every state of every screen, which takes three times as long. */
const VISIT_NAMES = process.env.ALL_SCREEN_STATES
  ? Object.keys(SCREEN_VISITS)
  : [...Object.values(MAIN_VISIT_NAMES), 'pay-page-options'];
/** These visits show a refusal, whose HTTP status Chromium logs as a console error. */
const EXPECTED_PROBLEMS = {
  'pay-page-missing': [expect.stringContaining('status of 404')],
  'gold-operations-jump': [expect.stringContaining('status of 409')],
};
const TIMEOUT_PER_VISIT_MS = 10_000;

/** The definitions import React Native, which Node cannot load, so their source is read as text. */
function listScreenPaths() {
  return readdirSync(SCREEN_DEFINITION_DIRECTORY).flatMap((fileName) => {
    const source = readFileSync(new URL(fileName, SCREEN_DEFINITION_DIRECTORY), 'utf8');
    return [...source.matchAll(/\bpath: '([^']*)'/g)].map((match) => match[1]);
  });
}

/** A main visit must end at the path of its screen. Any other visit may end anywhere. */
function getExpectedUrlPattern(visitName) {
  const path = Object.keys(MAIN_VISIT_NAMES).find((key) => MAIN_VISIT_NAMES[key] === visitName);
  return new RegExp(path ? `/app/${path.replaceAll(/:\w+/g, '[^/]+')}(\\?|$)` : '');
}

test('every screen has a visit', () => {
  expect(Object.keys(MAIN_VISIT_NAMES).sort()).toEqual(listScreenPaths().sort());
});

// This is one test with soft assertions because a failed test restarts its worker, which would seed again.
test('no screen has an axe violation, console error, foreign request or overflow', async ({
  browser,
}) => {
  test.setTimeout(VISIT_NAMES.length * TIMEOUT_PER_VISIT_MS);
  await runWithSampleData(async (samples) => {
    for (const [variantIndex, variant] of VARIANTS.entries()) {
      const { page, runVisit } = await openVisitor(browser, variant, samples);
      const listProblems = watchProblems(page, samples.environment.apiUrl);
      const names = VISIT_NAMES.filter((_name, index) => index % VARIANTS.length === variantIndex);
      for (const name of names) {
        await test.step(`${variant}/${name}`, async () => {
          await runVisit(SCREEN_VISITS[name]);
          expect.soft(page.url(), name).toMatch(getExpectedUrlPattern(name));
          expect.soft(await listProblems(), name).toEqual(EXPECTED_PROBLEMS[name] ?? []);
        });
      }
      await page.close();
    }
  });
});
