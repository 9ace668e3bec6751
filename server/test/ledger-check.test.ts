import { allotBondOffering, placeBondOrder, publishBondOffering } from '@bekal/dev/scenarios/bonds';
import { chargeCard, createCard } from '@bekal/dev/scenarios/cards';
import { createAdvanceAtStage } from '@bekal/dev/scenarios/employment';
import { setGoldPrices, tradeGold } from '@bekal/dev/scenarios/gold';
import { createLoanAtStage, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createPaymentLink, payLink } from '@bekal/dev/scenarios/payment-links';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { LEDGER_CHECKS } from '../src/feature-list';
import { findLedgerViolations } from '../src/ledger/checks';
import { createLogger } from '../src/platform/logger';
import { startPlan } from './support/auto-funding';
import { advanceDays } from './support/clock';
import { runCommand } from './support/commands';
import { createEmployment } from './support/employment';
import { startTestEnvironment } from './support/environment';
import { listInboxTitles } from './support/transfers';

const ALERT_TITLE = 'The nightly ledger check failed';

/** Each case is a damaging statement and a part of the name of the check that must report it. */
const DAMAGE_CASES = [
  ['UPDATE ledger_entries SET amount = amount + 1 WHERE id = 2', 'sum to zero'],
  ['DELETE FROM journals WHERE id = 1', 'sum to zero'],
  ['DELETE FROM ledger_entries WHERE journal_id = 1', 'sum to zero'],
  ['UPDATE ledger_accounts SET balance = balance + 1 WHERE id = owner_id', 'stored balance'],
  ['DELETE FROM ledger_accounts WHERE id = owner_id', 'stored balance'],
  ['UPDATE ledger_entries SET balance_after = balance_after + 1 WHERE id = 1', "entry's balance"],
  ['DELETE FROM incoming_payments', 'deposits equal'],
  ["DELETE FROM card_transactions WHERE kind = 'purchase'", "card's balance"],
  ["UPDATE cards SET status = 'deleted'", 'deleted card holds nothing'],
  ["UPDATE loans SET status = 'cancelled' WHERE status = 'listed'", "loan's account"],
  ['UPDATE loans SET funded_amount = funded_amount - 1', 'funded amount'],
  ['UPDATE installments SET paid_at = NULL', 'repaid amount'],
  ['DELETE FROM installments WHERE no = 12', 'owes the total'],
  ["UPDATE loans SET admin_fee = admin_fee - 1 WHERE product = 'cash'", 'borrower was credited'],
  ['UPDATE payouts SET tax = tax + 1', 'payouts equal what the ledger credited'],
  ['UPDATE payouts SET interest = interest + 1, tax = tax + 1', "stake's share"],
  [
    "UPDATE fundings SET refunded_at = created_at WHERE source <> 'auto'",
    'what the ledger debited',
  ],
  ['UPDATE auto_plans SET amount = amount + 1', "plan's account"],
  ['UPDATE advances SET amount = amount + 1', 'approved advance'],
  ['UPDATE advances SET employee_user_id = employer_id', 'disbursed advance'],
  ["UPDATE transfers SET status = 'failed' WHERE status = 'done'", "transfer's amount"],
  ["DELETE FROM transfers WHERE status = 'processing'", 'clearing account'],
  ["DELETE FROM transfers WHERE status = 'done'", 'transfer journal'],
  ['DELETE FROM link_payments', "link's received amount"],
  ['UPDATE gold_holdings SET grams = grams + 0.0001', 'gold holding'],
  ['UPDATE gold_trades SET idr = idr + 1', 'gold trades equal'],
  ['UPDATE gold_trades SET grams = grams + 0.0001', 'value of its grams'],
  ["UPDATE bond_orders SET status = 'placed'", "bond order's account"],
  ['UPDATE bond_coupons SET gross = gross + 1, net = net + 1', 'credited its coupons'],
  ['UPDATE bond_orders SET paid_coupon_count = 2', 'coupon count'],
];

const environment = await startTestEnvironment({ logger: createLogger('silent') });
const { context, clock, inbox } = environment;
const reviewers = [
  await createUser(environment, { role: 'reviewer' }),
  await createUser(environment, { role: 'reviewer' }),
];
const owner = await createUser(environment, { role: 'business', balance: 50_000_000 });

async function useEveryMoneyFeature() {
  await sendTransfer(owner);
  const card = await createCard(owner, { balance: 1_000_000 });
  await chargeCard(environment, card.id, { amount: 250_000 });
  await payLink(environment, (await createPaymentLink(environment, owner)).id, 'qris');
  await setGoldPrices(environment);
  await tradeGold(owner, { side: 'buy', idr: 500_000 });
  const offering = await publishBondOffering(environment);
  await placeBondOrder(owner, offering, 2_000_000);
  await allotBondOffering(environment, offering);
  await advanceDays(environment, 31);

  await repayNextInstallment(
    owner,
    (await createLoanAtStage(environment, 'disbursed', { owner })).id,
  );
  await createAdvanceAtStage(environment, 'disbursed', await createEmployment(environment));
  await createLoanAtStage(environment, 'listed', { owner }, { tenor: 1 });
  await startPlan(environment);
  await environment.worker.runDueWork();
  await sendTransfer(owner);
}

/** Returns the names of the checks that fail after `statement`, which is then rolled back. */
async function listFailedChecks(statement) {
  const db = await context.db.startTransaction().execute();
  onTestFinished(() => db.rollback().execute());
  await sql`ALTER TABLE journals DISABLE TRIGGER USER`.execute(db);
  await sql`ALTER TABLE ledger_entries DISABLE TRIGGER USER`.execute(db);
  await sql.raw(statement).execute(db);
  const violations = await findLedgerViolations({ db, clock }, LEDGER_CHECKS);
  return violations.map((violation) => violation.checkName);
}

/** Adds one rupiah to the owner's stored balance until the test ends. */
async function damageStoredBalance() {
  const changeBalance = (amount) =>
    sql`UPDATE ledger_accounts SET balance = balance + ${amount} WHERE id = ${owner.id}`.execute(
      context.db,
    );
  await changeBalance(1);
  onTestFinished(() => changeBalance(-1));
}

function listAlertRecipients() {
  return inbox.messages.filter(({ subject }) => subject === ALERT_TITLE).map(({ to }) => to);
}

await useEveryMoneyFeature();

describe('the checks', () => {
  test('pass on an undamaged database', async () => {
    expect(await findLedgerViolations(context, LEDGER_CHECKS)).toEqual([]);
  });

  test.each(DAMAGE_CASES)('catch %s', async (statement, namePart) => {
    expect(await listFailedChecks(statement)).toContainEqual(expect.stringContaining(namePart));
  });

  test('each have a damage case', () => {
    const untestedNames = LEDGER_CHECKS.map(({ name }) => name).filter(
      (name) => !DAMAGE_CASES.some(([, namePart]) => name.includes(namePart)),
    );
    expect(untestedNames).toEqual([]);
  });
});

describe('the command', () => {
  test('exits with 0 on an undamaged database', async () => {
    expect(await runCommand(environment, 'ledger-check')).toMatchObject({
      exitCode: 0,
      stdout: `${LEDGER_CHECKS.length} checks, 0 violations.\n`,
    });
  });

  test('exits with 1 and names the damaged record', async () => {
    const balance = await owner.getBalance();
    await damageStoredBalance();
    expect(await runCommand(environment, 'ledger-check')).toMatchObject({
      exitCode: 1,
      stdout: expect.stringContaining(`${owner.id} expected ${balance}, found ${balance + 1}`),
    });
  });
});

describe('the nightly run', () => {
  test('alerts nobody on an undamaged database', async () => {
    await advanceDays(environment, 1);
    expect(listAlertRecipients()).toEqual([]);
  });

  test('alerts every reviewer once a day, by mail and in the inbox', async () => {
    await damageStoredBalance();
    await advanceDays(environment, 1);
    await environment.worker.runDueWork();
    expect(listAlertRecipients().sort()).toEqual(reviewers.map(({ email }) => email).sort());
    expect(await listInboxTitles(reviewers[1])).toContain(ALERT_TITLE);
  });
});
