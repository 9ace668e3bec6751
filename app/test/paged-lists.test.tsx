import { accountRoutes } from '@bekal/core/accounts/routes';
import { fakeRoute } from '@bekal/dev/fake-api/fake-route';
import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { advanceTime, createFixture, showScreen, startApp, tapButton } from './support/app';

const { listActivity } = accountRoutes;
const LOADED_PAGE_COUNT = 12;

function getList() {
  return screen.UNSAFE_getByType(FlatList).props;
}

function listRowIds() {
  return getList().data.map((entry) => Number(entry.id));
}

/** Serves one entry a page, with ids that descend from `history.newestId` to 1. */
function createActivityRoute(history) {
  return fakeRoute(listActivity, ({ query }) => {
    const id = Number(query.cursor ?? history.newestId);
    const entry = {
      id: String(id),
      amount: id,
      category: 'deposit',
      at: '2027-01-05T03:00:00.000Z',
    };
    return { items: [entry], nextCursor: id > 1 ? String(id - 1) : null };
  });
}

async function openScrolledList(history = { newestId: 100 }) {
  const fixture = createFixture();
  fixture.api.overrideRoute(createActivityRoute(history));
  await startApp(fixture);
  await showScreen('Activity');
  for (let pageCount = 1; pageCount < LOADED_PAGE_COUNT; pageCount += 1) {
    act(() => getList().onEndReached());
    await advanceTime();
  }
  return fixture;
}

async function refocusList() {
  await showScreen('Support');
  await tapButton('Back');
}

test('a list loads every row once and stops at its last page', async () => {
  await openScrolledList({ newestId: 8 });
  expect(listRowIds()).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
});

test('a refocus refetches only the first five pages', async () => {
  const { api } = await openScrolledList();
  await refocusList();
  expect(api.listRequests(listActivity)).toHaveLength(LOADED_PAGE_COUNT + 5);
});

test('a refocus keeps every loaded row of an unchanged list', async () => {
  await openScrolledList();
  await refocusList();
  expect(listRowIds()).toHaveLength(LOADED_PAGE_COUNT);
});

test('a new first row leaves no gap in the list', async () => {
  const history = { newestId: 100 };
  await openScrolledList(history);
  history.newestId = 101;
  await refocusList();
  expect(listRowIds()).toEqual([101, 100, 99, 98, 97]);
});

test('pull to refresh discards the pages that it does not refetch', async () => {
  await openScrolledList();
  act(() => getList().refreshControl.props.onRefresh());
  await advanceTime();
  expect(listRowIds()).toEqual([100, 99, 98, 97, 96]);
});
