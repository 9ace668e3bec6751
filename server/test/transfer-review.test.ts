import { auditRoutes } from '@bekal/core/audit/routes';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import { reviewOverviewRoutes } from '@bekal/core/review-overview/routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { describe, expect, test, vi } from 'vitest';
import { listInboxTitles, reloadTransfer, startTransferTests } from './support/transfers';

const { environment, advanceBy, attemptTransfer, createSender } = await startTransferTests();
const { bank, clock } = environment;
const reviewer = await createUser(environment, { role: 'reviewer' });

function getQueue(query = {}) {
  return reviewer.callRoute(transferRoutes.listTransferQueue, { query });
}

async function listQueuedIds(query?) {
  return (await getQueue(query)).items.map((transfer) => transfer.id);
}

async function requestDecision(action, { id }, bankReference = 'BC-LETTER-17') {
  const response = await reviewer.sendRequest(transferRoutes[`${action}Transfer`], {
    params: { id },
    body: { bankReference },
  });
  return response.body;
}

describe('the queue', () => {
  test("reports the operator's short funds and alerts reviewers once", async () => {
    await attemptTransfer('funds_short');
    await attemptTransfer('funds_short');
    expect((await getQueue()).blocked).toEqual([
      { bankState: 'funds_short', count: 2, total: 400_000 },
    ]);
    expect(await listInboxTitles(reviewer)).toEqual(["The operator's bank account is short"]);
  });

  test('gains a transfer that has been unknown for an hour', async () => {
    const { transfer } = await attemptTransfer('lose_reply_before_paying');
    await advanceBy(55 * MINUTE_MS);
    expect(await listQueuedIds()).not.toContain(transfer.id);
    await advanceBy(5 * MINUTE_MS);
    expect(await listQueuedIds()).toContain(transfer.id);
  });

  test("is counted in the reviewers' overview", async () => {
    await attemptTransfer('stay_pending');
    await advanceBy(HOUR_MS);
    const { items } = await getQueue();
    const { transfers } = await reviewer.callRoute(reviewOverviewRoutes.getQueueSummaries);
    expect(transfers).toEqual({ itemCount: items.length, oldestQueuedAt: items[0].effectiveAt });
  });

  test("finds a done transfer by Bekal's reference or the bank's", async () => {
    const { transfer } = await attemptTransfer();
    const { reference, bankReference } = await bank.findPayout(transfer.reference);
    expect(await listQueuedIds({ search: reference })).toEqual([transfer.id]);
    expect(await listQueuedIds({ search: bankReference.toLowerCase() })).toEqual([transfer.id]);
  });

  test('is closed to customers', async () => {
    const sender = await createSender();
    expect((await sender.sendRequest(transferRoutes.listTransferQueue, { query: {} })).status).toBe(
      403,
    );
  });
});

test('a recheck asks the bank without waiting for the back-off', async () => {
  const { transfer } = await attemptTransfer('lose_reply_after_paying');
  expect(
    await reviewer.callRoute(transferRoutes.recheckTransfer, { params: { id: transfer.id } }),
  ).toMatchObject({ status: 'done' });
});

describe('a decision', () => {
  test("to settle stores the bank's reference and is audited", async () => {
    const { transfer } = await attemptTransfer('lose_reply_after_paying');
    expect(await requestDecision('settle', transfer)).toMatchObject({
      status: 'done',
      bankReference: 'BC-LETTER-17',
    });
    const { items } = await reviewer.callRoute(auditRoutes.listAuditEvents, {
      query: { subjectId: transfer.id },
    });
    expect(items).toMatchObject([{ action: 'transfer_settled', actorEmail: reviewer.email }]);
  });

  test('to refund ends all resending', async () => {
    const { sender, transfer } = await attemptTransfer('lose_reply_before_paying');
    await requestDecision('refund', transfer);
    bank.payoutFaults.byAccountNo.clear();
    await advanceBy(HOUR_MS);
    expect(await bank.findPayout(transfer.reference)).toBeUndefined();
    expect(await sender.getBalance()).toBe(1_000_000);
  });

  test('to record a return twice refunds a done transfer once', async () => {
    const { sender, transfer } = await attemptTransfer();
    await Promise.all([1, 2].map(() => requestDecision('return', transfer)));
    expect(await reloadTransfer(sender, transfer)).toMatchObject({
      status: 'failed',
      failureReason: 'returned',
    });
    expect(await sender.getBalance()).toBe(1_000_000);
  });

  test("needs the bank's reference", async () => {
    const { transfer } = await attemptTransfer('lose_reply_before_paying');
    expect(await requestDecision('refund', transfer, ' ')).toMatchObject({
      code: 'field_required',
      field: 'bankReference',
    });
  });

  test.each(['settle', 'refund'])(
    'to %s is refused while the bank reports the transfer under way',
    async (action) => {
      const { transfer } = await attemptTransfer('stay_pending');
      await advanceBy(HOUR_MS);
      expect((await requestDecision(action, transfer)).code).toBe('transfer_under_way');
    },
  );

  test('to refund is refused while a worker is calling the bank', async () => {
    const transfer = await sendTransfer(await createSender());
    let response;
    vi.spyOn(environment.context.gateways.bank, 'sendPayout').mockImplementationOnce(async () => {
      response = await requestDecision('refund', transfer);
      return { type: 'unknown' };
    });
    await environment.worker.drainJobs();
    expect(response.code).toBe('transfer_under_way');
  });

  test("is refused when the bank's latest answer is over ten minutes old", async () => {
    const { transfer } = await attemptTransfer('lose_reply_before_paying');
    await clock.advanceTo(addMilliseconds(clock.getNow(), 10 * MINUTE_MS));
    expect((await requestDecision('refund', transfer)).code).toBe('transfer_recheck_required');
  });

  test('to refund is refused once the bank has confirmed payment', async () => {
    const { transfer } = await attemptTransfer('lose_reply_after_paying');
    await advanceBy(MINUTE_MS);
    expect((await requestDecision('refund', transfer)).code).toBe('transfer_already_resolved');
  });

  test('to settle is refused for a transfer that the bank never accepted', async () => {
    const { transfer } = await attemptTransfer('funds_short');
    expect((await requestDecision('settle', transfer)).code).toBe('transfer_never_sent');
  });
});
