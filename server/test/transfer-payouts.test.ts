import { DAY_MS, HOUR_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { describe, expect, test } from 'vitest';
import { recordAttemptResult } from '../src/features/transfers/payout/outcome';
import { runInTransaction } from '../src/platform/database/transaction';
import { listInboxTitles, reloadTransfer, startTransferTests } from './support/transfers';

const { environment, createSender, advanceBy, attemptTransfer } = await startTransferTests({
  variables: { BANK_TIMEOUT_MS: '3000' },
});
const { bank, worker } = environment;
const faults = bank.payoutFaults;

async function getState({ sender, transfer }) {
  const { status, failureReason } = await reloadTransfer(sender, transfer);
  const payout = await bank.findPayout(transfer.reference);
  return {
    status,
    failureReason,
    balance: await sender.getBalance(),
    acceptedRequestCount: payout?.requestCount ?? 0,
  };
}

const PAID_ONCE = { status: 'done', balance: 800_000, acceptedRequestCount: 1 };
const NOT_REFUNDED = { status: 'processing', balance: 800_000 };
const REFUNDED = { status: 'failed', balance: 1_000_000 };

test("a paid transfer is done and holds the bank's reference", async () => {
  const { sender, transfer } = await attemptTransfer();
  const { bankReference, amount } = await bank.findPayout(transfer.reference);
  expect(await reloadTransfer(sender, transfer)).toMatchObject({
    status: 'done',
    bankReference,
    amount,
  });
});

test("a note longer than the bank's remark does not fail the transfer", async () => {
  const sender = await createSender();
  const transfer = await sendTransfer(sender, { note: `x${'🍚'.repeat(60)}` });
  await worker.drainJobs();
  expect(await getState({ sender, transfer })).toMatchObject(PAID_ONCE);
});

test('an amount above 250,000,000 goes by RTGS and is done once the bank settles it', async () => {
  const sender = await createSender(300_000_000);
  const transfer = await sendTransfer(sender, { amount: 250_000_001 });
  await worker.drainJobs();
  expect(await bank.findPayout(transfer.reference)).toMatchObject({ serviceCode: '22' });
  expect((await reloadTransfer(sender, transfer)).status).toBe('processing');
  await advanceBy(4 * DAY_MS);
  expect((await reloadTransfer(sender, transfer)).status).toBe('done');
});

describe('a definite failure', () => {
  test('refunds, with the reason', async () => {
    expect(await getState(await attemptTransfer('refuse'))).toMatchObject({
      ...REFUNDED,
      failureReason: 'account_inactive',
    });
  });

  test('notifies the sender', async () => {
    const { sender, transfer } = await attemptTransfer('refuse');
    expect(await listInboxTitles(sender)).toContain(
      `Your transfer of Rp 200,000 to ${transfer.accountName} failed`,
    );
  });

  test('refunds a transfer that was pending', async () => {
    const attempt = await attemptTransfer('stay_pending');
    await bank.concludePayout(attempt.transfer.reference, 'failed');
    await advanceBy(MINUTE_MS);
    expect(await getState(attempt)).toMatchObject(REFUNDED);
  });

  test('refunds once when it is reported twice', async () => {
    const attempt = await attemptTransfer('stay_pending');
    const claim = { id: attempt.transfer.id, attemptCount: 1 };
    const result = { call: 'status', outcome: { type: 'failed', reason: 'bank_declined' } };
    await Promise.all(
      [1, 2].map(() =>
        runInTransaction(environment.context, (transaction) =>
          recordAttemptResult(transaction, claim, result),
        ),
      ),
    );
    expect(await getState(attempt)).toMatchObject(REFUNDED);
  });
});

describe('an unknown outcome', () => {
  test('after a timeout, stays processing until the bank confirms', async () => {
    const attempt = await attemptTransfer('time_out_after_paying');
    expect(await getState(attempt)).toMatchObject(NOT_REFUNDED);
    await advanceBy(MINUTE_MS);
    expect(await getState(attempt)).toMatchObject(PAID_ONCE);
  });

  test('is sent again under the same reference if the bank never received it', async () => {
    const attempt = await attemptTransfer('lose_reply_before_paying');
    faults.byAccountNo.clear();
    await advanceBy(MINUTE_MS);
    expect(await getState(attempt)).toMatchObject(PAID_ONCE);
  });

  test('is neither refunded nor sent again while the status service fails', async () => {
    const attempt = await attemptTransfer('lose_reply_before_paying');
    faults.byAccountNo.clear();
    faults.unavailableServices.add('status');
    await advanceBy(MINUTE_MS);
    await advanceBy(10 * DAY_MS);
    expect(await getState(attempt)).toMatchObject({ ...NOT_REFUNDED, acceptedRequestCount: 0 });
  });

  test('is not refunded when a resend is refused', async () => {
    const attempt = await attemptTransfer('lose_reply_before_paying');
    faults.byAccountNo.set(attempt.transfer.accountNo, 'refuse');
    await advanceBy(MINUTE_MS);
    expect(await getState(attempt)).toMatchObject(NOT_REFUNDED);
  });

  test('is sent at most three times', async () => {
    const attempt = await attemptTransfer('lose_reply_before_paying');
    await advanceBy(HOUR_MS);
    await advanceBy(HOUR_MS);
    faults.byAccountNo.clear();
    await advanceBy(HOUR_MS);
    expect(await getState(attempt)).toMatchObject({ ...NOT_REFUNDED, acceptedRequestCount: 0 });
  });

  test('is asked about at growing intervals', async () => {
    const attempt = await attemptTransfer('stay_pending');
    for (let index = 0; index < 5; index += 1) await advanceBy(HOUR_MS);
    await bank.concludePayout(attempt.transfer.reference, 'paid');
    await advanceBy(3 * MINUTE_MS);
    expect(await getState(attempt)).toMatchObject(NOT_REFUNDED);
    await advanceBy(3 * MINUTE_MS);
    expect(await getState(attempt)).toMatchObject(PAID_ONCE);
  });
});

test("a transfer waits while the operator's funds are short, without using up its sends", async () => {
  const attempt = await attemptTransfer('funds_short');
  for (let index = 0; index < 4; index += 1) await advanceBy(HOUR_MS);
  expect(await getState(attempt)).toMatchObject(NOT_REFUNDED);
  faults.byAccountNo.clear();
  await advanceBy(HOUR_MS);
  expect(await getState(attempt)).toMatchObject(PAID_ONCE);
});
