import { addMilliseconds, getJakartaDate, HOUR_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { describe, expect, test } from 'vitest';
import { dueTransferSweep } from '../src/features/transfers/scheduling/due-transfers';
import {
  listInboxTitles,
  listTransfers,
  reloadTransfer,
  startTransferTests,
} from './support/transfers';

const { environment, createSender, createFaultyAccountNo, advanceBy, getFutureInstant } =
  await startTransferTests();
const { bank, clock, worker } = environment;

async function scheduleTransfer(options = {}) {
  const sender = await createSender();
  const transfer = await sendTransfer(sender, { scheduledAt: getFutureInstant(1), ...options });
  return { sender, transfer };
}

function scheduleWeeklySeries(options = {}) {
  return scheduleTransfer({
    recurrence: 'weekly',
    endDate: getJakartaDate(getFutureInstant(15)),
    ...options,
  });
}

function requestEdit(
  sender,
  { id, amount, scheduledAt, recurrence, endDate },
  changes,
  options = {},
) {
  const body = { amount, scheduledAt, recurrence, endDate: endDate ?? undefined, ...changes };
  return sender.sendRequest(transferRoutes.editTransfer, { params: { id }, body, ...options });
}

function requestCancellation(sender, { id }, body = {}) {
  return sender.sendRequest(transferRoutes.cancelTransfer, { params: { id }, body });
}

async function listStatuses(sender) {
  const transfers = await listTransfers(sender);
  transfers.sort((first, second) => first.scheduledAt.localeCompare(second.scheduledAt));
  return transfers.map((transfer) => transfer.status);
}

describe('one scheduled transfer', () => {
  test('takes no money before its time', async () => {
    const { sender, transfer } = await scheduleTransfer();
    await environment.advanceClock(addMilliseconds(transfer.scheduledAt, -5 * MINUTE_MS));
    expect(await listStatuses(sender)).toEqual(['scheduled']);
    expect(await sender.getBalance()).toBe(1_000_000);
  });

  test('is paid at its time, and the sender is notified', async () => {
    const { sender, transfer } = await scheduleTransfer();
    await environment.advanceClock(transfer.scheduledAt);
    expect(await reloadTransfer(sender, transfer)).toMatchObject({
      status: 'done',
      balanceAfter: 800_000,
    });
    expect(await listInboxTitles(sender)).toContain('Rp 200,000 sent');
  });

  test('must be in the future', async () => {
    await expect(scheduleTransfer({ scheduledAt: clock.getNow() })).rejects.toThrow(
      'transfer_time_not_future',
    );
  });

  test('fails on a short balance, with nothing taken or refunded', async () => {
    const { sender, transfer } = await scheduleTransfer({ amount: 1_500_000 });
    await environment.advanceClock(transfer.scheduledAt);
    expect(await reloadTransfer(sender, transfer)).toMatchObject({
      status: 'failed',
      failureReason: 'insufficient_balance',
      refundedAt: null,
    });
    expect(await sender.getBalance()).toBe(1_000_000);
  });

  test('runs while the PIN is locked', async () => {
    const { sender, transfer } = await scheduleTransfer({
      scheduledAt: addMilliseconds(clock.getNow(), 10 * MINUTE_MS),
    });
    await Promise.all(
      [1, 2, 3].map(() => requestEdit(sender, transfer, {}, { pinHash: 'a'.repeat(64) })),
    );
    await environment.advanceClock(transfer.scheduledAt);
    expect(await listStatuses(sender)).toEqual(['done']);
  });

  test('pays its edited amount at its edited time', async () => {
    const { sender, transfer } = await scheduleTransfer();
    const scheduledAt = getFutureInstant(3);
    await requestEdit(sender, transfer, { amount: 350_000, scheduledAt });
    await environment.advanceClock(transfer.scheduledAt);
    expect(await sender.getBalance()).toBe(1_000_000);
    await environment.advanceClock(scheduledAt);
    expect(await sender.getBalance()).toBe(650_000);
  });

  test('is never paid once cancelled', async () => {
    const { sender, transfer } = await scheduleTransfer();
    await requestCancellation(sender, transfer);
    await environment.advanceClock(transfer.scheduledAt);
    expect(await listStatuses(sender)).toEqual(['cancelled']);
    expect(await bank.findPayout(transfer.reference)).toBeUndefined();
  });

  test('can be neither edited nor cancelled after it ran', async () => {
    const { sender, transfer } = await scheduleTransfer();
    await environment.advanceClock(transfer.scheduledAt);
    const edit = await requestEdit(sender, transfer, { scheduledAt: getFutureInstant(1) });
    expect(edit.body.code).toBe('transfer_not_scheduled');
    expect((await requestCancellation(sender, transfer)).body.code).toBe('transfer_not_scheduled');
  });
});

describe('the shortfall warning', () => {
  const listWarnings = async (sender) =>
    (await listInboxTitles(sender)).filter((title) => title.startsWith('Add '));

  test('comes once, a day ahead, for the sum of the transfers', async () => {
    const scheduledAt = addMilliseconds(clock.getNow(), 26 * HOUR_MS);
    const { sender } = await scheduleTransfer({ scheduledAt, amount: 700_000 });
    await sendTransfer(sender, { scheduledAt, amount: 700_000 });
    await advanceBy(HOUR_MS);
    expect(await listWarnings(sender)).toEqual([]);
    await advanceBy(HOUR_MS);
    await advanceBy(HOUR_MS);
    expect(await listWarnings(sender)).toEqual(['Add Rp 400,000 for your scheduled transfers']);
  });

  test('is not sent when the balance covers the transfer', async () => {
    const { sender, transfer } = await scheduleTransfer({ amount: 1_000_000 });
    await environment.advanceClock(addMilliseconds(transfer.scheduledAt, -HOUR_MS));
    expect(await listWarnings(sender)).toEqual([]);
  });
});

describe('races', () => {
  test('two workers pay one due transfer once', async () => {
    const { sender, transfer } = await scheduleTransfer();
    await clock.advanceTo(transfer.scheduledAt);
    await Promise.all([worker.runDueWork(), worker.runDueWork()]);
    expect(await bank.findPayout(transfer.reference)).toMatchObject({ requestCount: 1 });
    expect(await sender.getBalance()).toBe(800_000);
  });

  test('a refusal of the second of three due transfers does not stop the third', async () => {
    const { sender } = await scheduleTransfer();
    await sendTransfer(sender, {
      scheduledAt: getFutureInstant(1, '09:01'),
      accountNo: createFaultyAccountNo('refuse'),
    });
    const last = await sendTransfer(sender, { scheduledAt: getFutureInstant(1, '09:02') });
    await environment.advanceClock(last.scheduledAt);
    expect(await listStatuses(sender)).toEqual(['done', 'failed', 'done']);
    expect(await sender.getBalance()).toBe(600_000);
  });

  test('after downtime, two workers spend the balance in order of due time', async () => {
    const { sender } = await scheduleWeeklySeries({ amount: 400_000 });
    await sendTransfer(sender, { scheduledAt: getFutureInstant(10), amount: 400_000 });
    await clock.advanceTo(getFutureInstant(20));
    await Promise.all([worker.runDueWork(), worker.runDueWork()]);
    expect(await listStatuses(sender)).toEqual(['done', 'done', 'failed', 'failed']);
  });

  test('a cancellation that races the run leaves each transfer cancelled or paid, never both', async () => {
    const sender = await createSender();
    const scheduledAt = getFutureInstant(1);
    const transfers = await Promise.all(
      Array.from({ length: 10 }, () => sendTransfer(sender, { scheduledAt, amount: 10_000 })),
    );
    await clock.advanceTo(scheduledAt);
    const cancellations = transfers.map((transfer) => requestCancellation(sender, transfer));
    await Promise.race(cancellations);
    await dueTransferSweep.processItem(environment.context, sender.id);
    const responses = await Promise.all(cancellations);
    await worker.runDueWork();

    for (const [index, transfer] of transfers.entries()) {
      const { status } = await reloadTransfer(sender, transfer);
      const payout = await bank.findPayout(transfer.reference);
      expect([status, payout?.status]).toEqual(
        responses[index].status === 200 ? ['cancelled', undefined] : ['done', 'paid'],
      );
    }
  });
});

describe('a series', () => {
  test('needs an end date', async () => {
    await expect(scheduleTransfer({ recurrence: 'weekly' })).rejects.toThrow('"field":"endDate"');
  });

  test('cannot end before it starts', async () => {
    await expect(scheduleWeeklySeries({ endDate: '2027-01-01' })).rejects.toThrow(
      'transfer_end_before_start',
    );
  });

  test('pays every occurrence through its end date', async () => {
    const { sender } = await scheduleWeeklySeries();
    await environment.advanceClock(getFutureInstant(30));
    expect(await listStatuses(sender)).toEqual(['done', 'done', 'done']);
  });

  test('continues after a failure', async () => {
    const { sender, transfer } = await scheduleWeeklySeries({ amount: 1_500_000 });
    await environment.advanceClock(transfer.scheduledAt);
    expect(await listStatuses(sender)).toEqual(['failed', 'scheduled']);
  });

  test('continues after one occurrence is cancelled', async () => {
    const { sender, transfer } = await scheduleWeeklySeries();
    await requestCancellation(sender, transfer, { scope: 'occurrence' });
    expect(await listTransfers(sender, { status: 'scheduled' })).toMatchObject([
      { scheduledAt: getFutureInstant(8) },
    ]);
  });

  test('ends when the series is cancelled', async () => {
    const { sender, transfer } = await scheduleWeeklySeries();
    await requestCancellation(sender, transfer, { scope: 'series' });
    expect(await listStatuses(sender)).toEqual(['cancelled']);
  });

  test('counts with every repeat in the 30-day outlook', async () => {
    const { sender } = await scheduleWeeklySeries();
    await sendTransfer(sender, { scheduledAt: getFutureInstant(31) });
    const { outlook } = await sender.callRoute(transferRoutes.listScheduledTransfers, {
      query: {},
    });
    expect(outlook).toEqual({ count: 3, total: 600_000 });
  });

  test('returns to the 31st after a late run and an edit in February', async () => {
    const { sender } = await scheduleTransfer({
      scheduledAt: '2029-01-31T09:00:00+07:00',
      recurrence: 'monthly',
      endDate: '2029-12-31',
    });
    await environment.advanceClock('2029-02-03T02:00:00.000Z');
    const [february] = await listTransfers(sender, { status: 'scheduled' });
    await requestEdit(sender, february, { amount: 250_000 });
    await environment.advanceClock('2029-02-28T02:00:00.000Z');
    expect(await listTransfers(sender, { status: 'scheduled' })).toMatchObject([
      { scheduledAt: '2029-03-31T02:00:00.000Z', amount: 250_000 },
    ]);
  });
});
