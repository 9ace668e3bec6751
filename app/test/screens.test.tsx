import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { act, screen } from '@testing-library/react-native';
import { i18n } from '@/i18n/i18n';
import { navigationRef } from '@/navigation/actions';
import { buildRouteLayout } from '@/navigation/route-layout';
import { SCREENS } from '@/navigation/screen-table';
import { TABS_BY_ROLE } from '@/navigation/tabs';
import { updatePreferences } from '@/store/preferences';
import { advanceTime, createFixture, showScreen, startApp } from './support/app';

const STAGES = ['signedOut', 'registration', ...Object.keys(TABS_BY_ROLE)];
const SAMPLE_PARAMS = { id: SAMPLE_ID, installmentNo: '1', month: '2027-01', category: 'deposits' };

function listScreenNames(stage) {
  const tabNames = (TABS_BY_ROLE[stage] ?? []).map((tab) => tab.screen);
  return [...tabNames, ...buildRouteLayout(stage).stackScreenNames];
}

function getRequiredParams(screenName) {
  const matches = [...SCREENS[screenName].path.matchAll(/:(\w+)/g)];
  if (matches.length === 0) return undefined;
  return Object.fromEntries(matches.map(([, name]) => [name, SAMPLE_PARAMS[name]]));
}

function createStageFixture(stage) {
  const role = stage in TABS_BY_ROLE ? stage : null;
  const fixture = createFixture({ profile: role === 'business' ? {} : { role, business: null } });
  if (stage === 'signedOut') fixture.device.secureStorage.values.clear();
  return fixture;
}

/** Collects failed requests and `console.error` calls, which include missing translations. */
function recordErrors(api) {
  const errors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => errors.push(parts.join(' ')));
  const { adapter } = api;
  api.adapter = (config) =>
    adapter(config).catch((error) => {
      errors.push(`${config.method} ${config.url}: ${error.message}`);
      throw error;
    });
  return errors;
}

/** A browser shows text that is outside a `Text`, but on a phone it is an error. */
function listBareTexts() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'View').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );
}

function expectLoadedScreen() {
  expect(listBareTexts()).toEqual([]);
  expect(screen.queryByText(i18n.t('crash.title'))).not.toBeOnTheScreen();
  expect(screen.queryByText(i18n.t('loadFailed'))).not.toBeOnTheScreen();
  expect(screen.queryByLabelText(i18n.t('loading'))).not.toBeOnTheScreen();
  expect(screen.queryByText(/\{\{|undefined|NaN|Invalid date/)).not.toBeOnTheScreen();
}

afterEach(() => console.error.mockRestore?.());

test('every screen can be opened at some stage', () => {
  expect(new Set(STAGES.flatMap(listScreenNames))).toEqual(new Set(Object.keys(SCREENS)));
});

describe.each(STAGES)('%s', (stage) => {
  test.each(listScreenNames(stage))('%s renders in both languages', async (screenName) => {
    const fixture = createStageFixture(stage);
    const errors = recordErrors(fixture.api);
    await startApp(fixture);
    await showScreen(screenName, getRequiredParams(screenName));

    for (const language of ['en', 'id']) {
      act(() => updatePreferences({ language }));
      await advanceTime();
      expect(errors).toEqual([]);
      expect(navigationRef.getCurrentRoute().name).toBe(screenName);
      expectLoadedScreen();
    }
  });
});
