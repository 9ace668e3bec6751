import { expect, test, vi } from 'vitest';
import { runSweeps } from '../src/platform/jobs/sweep';

/** More items than two batches hold. */
const BACKLOG_SIZE = 5000;

function createContext() {
  return { logger: { error: vi.fn() } };
}

/** The first `failingCount` items fail and stay due. */
function createSweep(itemCount, failingCount = 0) {
  const dueIds = new Set(Array.from({ length: itemCount }, (_item, index) => String(index)));
  return {
    name: 'sample',
    dueIds,
    findDueItems: async (_context, limit) => [...dueIds].slice(0, limit).map((id) => ({ id })),
    async processItem(_context, id) {
      if (Number(id) < failingCount) throw new Error(`item ${id} is invalid`);
      dueIds.delete(id);
    },
  };
}

test('one run clears a backlog of several batches', async () => {
  const sweep = createSweep(BACKLOG_SIZE);
  await runSweeps(createContext(), [sweep]);
  expect(sweep.dueIds.size).toBe(0);
});

test('a failing item does not stop the items after it', async () => {
  const sweep = createSweep(3, 1);
  await runSweeps(createContext(), [sweep]);
  expect([...sweep.dueIds]).toEqual(['0']);
});

test('a failing item is tried and logged once per run', async () => {
  const context = createContext();
  await runSweeps(context, [createSweep(3, 1)]);
  expect(context.logger.error.mock.calls).toEqual([
    [expect.objectContaining({ sweep: 'sample', id: '0' }), 'sweep item failed'],
  ]);
});

test('whole batches of failing items do not hide the last item', async () => {
  const sweep = createSweep(BACKLOG_SIZE, BACKLOG_SIZE - 1);
  await runSweeps(createContext(), [sweep]);
  expect(sweep.dueIds.size).toBe(BACKLOG_SIZE - 1);
});

test('a sweep whose query fails does not stop the next sweep', async () => {
  const failingSweep = {
    name: 'failing',
    findDueItems: () => Promise.reject(new Error('timeout')),
  };
  const nextSweep = createSweep(1);
  await runSweeps(createContext(), [failingSweep, nextSweep]);
  expect(nextSweep.dueIds.size).toBe(0);
});
