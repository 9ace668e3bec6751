import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, type Instant } from '@bekal/core/dates/calendar';
import { sumRupiah } from '@bekal/core/money/rupiah';
import type { TransferTerms } from '@bekal/core/transfers/inputs';
import { TRANSFER_FEE } from '@bekal/core/transfers/limits';
import type { ReviewedTransfer } from '@bekal/core/transfers/review-routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { checkScheduledTime } from '@bekal/core/transfers/rules';
import type { Payee, Transfer } from '@bekal/core/transfers/schemas';
import { TREASURY_ACCOUNTS } from '@bekal/core/treasury/accounts';
import { treasuryRoutes, type BankCheck } from '@bekal/core/treasury/routes';
import { findAccountName, SAMPLE_PAYEES } from '../stand-ins/bank/account-directory';
import {
  createPage,
  debitBalance,
  enforceRule,
  FakeRefusalError,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

function buildTransfer(id: string, payee: Payee, terms: TransferTerms, now: Instant): Transfer {
  enforceRule(checkScheduledTime(terms.scheduledAt, now));
  const { bankCode, accountNo, accountName } = payee;
  return {
    ...terms,
    id,
    accountId: SAMPLE_ID,
    payeeId: payee.id,
    bankCode,
    accountNo,
    accountName,
    reference: '270107100001',
    fee: TRANSFER_FEE,
    status: terms.scheduledAt ? 'scheduled' : 'processing',
    scheduledAt: terms.scheduledAt ?? null,
    endDate: terms.endDate ?? null,
    effectiveAt: terms.scheduledAt ?? now,
    settledAt: null,
    refundedAt: null,
    failureReason: null,
    bankReference: null,
    balanceAfter: null,
  };
}

function createPayeeRoutes(state: FakeState, payees: Payee[]): FakeRoute[] {
  return [
    fakeRoute(transferRoutes.listPayees, () => createPage(payees)),
    fakeRoute(transferRoutes.getPayee, ({ params }) => requireRecord(payees, params.id)),
    fakeRoute(transferRoutes.updatePayee, ({ params, body }) =>
      Object.assign(requireRecord(payees, params.id), body),
    ),
    fakeRoute(transferRoutes.lookUpPayee, ({ body }) => {
      const accountName = findAccountName(body.accountNo);
      if (!accountName) throw new FakeRefusalError({ code: 'payee_not_found', field: 'accountNo' });
      const confirmedAt = state.getNow();
      const knownPayee = payees.find(({ accountNo }) => accountNo === body.accountNo);
      if (knownPayee) return Object.assign(knownPayee, { confirmedAt });
      const payee = { ...body, id: randomUUID(), accountName, isSaved: false, confirmedAt };
      payees.push(payee);
      return payee;
    }),
  ];
}

/** The route's own schema applies the minimum and the 500,000,000 limit. */
function createSendingRoutes(
  state: FakeState,
  payees: Payee[],
  transfers: Transfer[],
): FakeRoute[] {
  return [
    fakeRoute(transferRoutes.createTransfer, ({ body }) => {
      const payee = payees.find(({ accountNo }) => accountNo === body.accountNo);
      if (!payee) throw new FakeRefusalError({ code: 'payee_not_confirmed' });
      const transfer = buildTransfer(randomUUID(), payee, body, state.getNow());
      if (body.scheduledAt) {
        transfers.unshift(transfer);
        return transfer;
      }
      debitBalance(state, body.amount);
      transfer.balanceAfter = state.balance;
      transfers.unshift({ ...transfer, status: 'done', settledAt: state.getNow() });
      return transfer;
    }),
    fakeRoute(transferRoutes.getTransfer, ({ params }) => requireRecord(transfers, params.id)),
    fakeRoute(transferRoutes.listTransfers, ({ query: { payeeId } }) =>
      createPage(transfers.filter((transfer) => !payeeId || transfer.payeeId === payeeId)),
    ),
    fakeRoute(transferRoutes.listScheduledTransfers, () => {
      const scheduled = transfers.filter(({ status }) => status === 'scheduled');
      const total = sumRupiah(scheduled.map(({ amount }) => amount));
      return { ...createPage(scheduled), outlook: { count: scheduled.length, total } };
    }),
    fakeRoute(transferRoutes.downloadTransferReceipt, () => new ArrayBuffer(8)),
  ];
}

function createOperationsRoutes(state: FakeState, payee: Payee): FakeRoute[] {
  const now = state.getNow();
  const transfer: ReviewedTransfer = {
    ...buildTransfer(SAMPLE_ID, payee, { amount: 750_000, note: '', recurrence: 'none' }, now),
    senderName: 'Toko Kenari',
    sendCount: 3,
    bankState: 'not_found',
    bankStateAt: now,
  };
  const check: BankCheck = {
    id: SAMPLE_ID,
    checkedAt: now,
    ledgerBalance: state.balance,
    bankBalance: state.balance,
    inTransit: transfer.amount,
    difference: 0,
    accountBalances: TREASURY_ACCOUNTS.map((account) => ({ account, balance: 0 })),
  };
  return [
    fakeRoute(transferRoutes.listTransferQueue, () => ({ ...createPage([transfer]), blocked: [] })),
    fakeRoute(transferRoutes.getReviewedTransfer, () => transfer),
    fakeRoute(treasuryRoutes.listBankChecks, () => createPage([check])),
  ];
}

export function createTransferRoutes(state: FakeState): FakeRoute[] {
  const now = state.getNow();
  const payee = { ...SAMPLE_PAYEES.landlord, id: SAMPLE_ID, isSaved: true, confirmedAt: now };
  const scheduledAt = addMilliseconds(now, 3 * DAY_MS);
  const terms: TransferTerms = { amount: 450_000, note: 'Rent', recurrence: 'none', scheduledAt };
  const payees = [payee];
  return [
    ...createPayeeRoutes(state, payees),
    ...createSendingRoutes(state, payees, [buildTransfer(SAMPLE_ID, payee, terms, now)]),
    ...createOperationsRoutes(state, payee),
  ];
}
