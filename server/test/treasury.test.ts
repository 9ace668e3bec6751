import { auditRoutes } from '@bekal/core/audit/routes';
import { DAY_MS, HOUR_MS } from '@bekal/core/dates/calendar';
import { treasuryRoutes } from '@bekal/core/treasury/routes';
import { createUser } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { recordOperatorMovement } from '../src/features/treasury/movements';
import { sumOperatorBalance } from '../src/ledger/accounts';
import { runCommand } from './support/commands';
import { listInboxTitles, startTransferTests } from './support/transfers';

const { environment, advanceBy, attemptTransfer } = await startTransferTests();
const { bank, context } = environment;
const reviewer = await createUser(environment, { role: 'reviewer' });

async function getLatestCheck() {
  return (await reviewer.callRoute(treasuryRoutes.listBankChecks, { query: {} })).items[0];
}

describe('the daily check', () => {
  test('agrees after done, failed and pending transfers', async () => {
    await attemptTransfer();
    await attemptTransfer('refuse');
    await attemptTransfer('stay_pending');
    await advanceBy(DAY_MS);
    expect(await getLatestCheck()).toMatchObject({
      bankBalance: 2_600_000,
      ledgerBalance: 2_800_000,
      inTransit: 200_000,
      difference: 0,
    });
  });

  test('runs once a day while it agrees', async () => {
    await advanceBy(DAY_MS);
    const { checkedAt } = await getLatestCheck();
    await advanceBy(2 * HOUR_MS);
    expect((await getLatestCheck()).checkedAt).toBe(checkedAt);
  });

  test('tries again an hour after the bank did not answer', async () => {
    bank.payoutFaults.unavailableServices.add('balance');
    await advanceBy(DAY_MS);
    expect(await getLatestCheck()).toMatchObject({ bankBalance: null, difference: null });
    bank.payoutFaults.unavailableServices.clear();
    await advanceBy(HOUR_MS);
    expect((await getLatestCheck()).difference).toBe(0);
  });

  test('reports an outside payment until the operator records it', async () => {
    await bank.operatorAccount.recordMovement('TAX-01', -75_000);
    await advanceBy(DAY_MS);
    expect((await getLatestCheck()).difference).toBe(-75_000);
    expect(await listInboxTitles(reviewer)).toContain('The bank and the ledger disagree');

    await recordOperatorMovement(context, {
      account: 'tax',
      amount: -75_000,
      bankReference: 'TAX-01',
      note: 'Tax',
    });
    await reviewer.callRoute(treasuryRoutes.requestBankCheck);
    await environment.worker.drainJobs();
    expect((await getLatestCheck()).difference).toBe(0);
  });
});

describe("the operator's command", () => {
  test('records an audited payment against an account', async () => {
    await runCommand(
      environment,
      'operator',
      'paid',
      'insurance',
      'Rp1.500.000',
      'INS-01',
      'January premium',
    );
    expect(await sumOperatorBalance(context, 'insurance')).toBe(-1_500_000);
    const { items } = await reviewer.callRoute(auditRoutes.listAuditEvents, {
      query: { search: 'January premium' },
    });
    expect(items).toMatchObject([
      { action: 'operator_movement_recorded', details: { amount: -1_500_000 } },
    ]);
  });

  test('refuses an ambiguous amount', async () => {
    expect(
      await runCommand(environment, 'operator', 'received', 'fees', '10.5', 'FEE-01', 'Interest'),
    ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('unclear') });
  });

  test('records one bank reference once', async () => {
    const movement = { account: 'bonds', amount: 50_000, bankReference: 'SBN-01', note: 'Coupon' };
    await recordOperatorMovement(context, movement);
    await expect(
      recordOperatorMovement(context, { ...movement, bankReference: 'sbn-01' }),
    ).rejects.toThrow('already recorded');
    expect(await sumOperatorBalance(context, 'bonds')).toBe(50_000);
  });
});
