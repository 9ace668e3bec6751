import { transferRoutes } from '@bekal/core/transfers/routes';
import { addDays, addMonths, createInstant } from '../model/calendar';
import { callApi } from '../requests';
import { compareBankPayouts, reconcileTransfers } from './transfer-reconciliation';

const FAULT_PROBABILITY = 0.3;
const PAYOUT_FAULTS = [
  'refuse',
  'funds_short',
  'stay_pending',
  'lose_reply_before_paying',
  'lose_reply_after_paying',
];
const FIRST_ACCOUNT_NO = 7_000_000_000;
const DECISION_REFUSALS = [
  'transfer_already_resolved',
  'transfer_under_way',
  'transfer_recheck_required',
];

/**
 * An order is one transfer or one series. Each pays an account number of its own, so the bank's
 * record shows a second payment even under another reference.
 */
async function placeOrder(step, sender, schedule, dueInstants) {
  const { environment, random } = step;
  const account = { bankCode: '014', accountNo: String(FIRST_ACCOUNT_NO + step.index) };
  if (random.drawBoolean(FAULT_PROBABILITY)) {
    const fault = random.drawItem(PAYOUT_FAULTS);
    environment.bank.payoutFaults.byAccountNo.set(account.accountNo, fault);
    step.countEvent(`bank fault: ${fault}`);
  }
  const amount = random.drawAmount(10_000, random.drawBoolean(0.1) ? 500_000_000 : 20_000_000);
  const payee = await callApi(step, sender, transferRoutes.lookUpPayee, {
    body: account,
    allowedCodes: ['rate_limited'],
  });
  const { id } = await callApi(step, sender, transferRoutes.createTransfer, {
    body: { ...account, ...schedule, accountName: payee.accountName, amount },
    debit: amount,
  });
  const order = { ...account, sender, schedule, payeeId: payee.id };
  order.transfers = dueInstants.map((dueAt) => ({ order, dueAt, amount, status: 'scheduled' }));
  order.transfers[0].id = id;
  step.transferOrders.add(order);
}

function scheduleSeries(step, sender, recurrence, occurrenceCount) {
  const firstDate = addDays(step.today, step.random.drawInteger(1, 10));
  const localHour = step.random.drawInteger(0, 23);
  const dates = Array.from({ length: occurrenceCount }, (_item, index) =>
    recurrence === 'monthly' ? addMonths(firstDate, index) : addDays(firstDate, 7 * index),
  );
  const dueInstants = dates.map((date) => createInstant(date, localHour));
  const schedule = { scheduledAt: dueInstants[0], recurrence, endDate: dates.at(-1) };
  return placeOrder(step, sender, schedule, dueInstants);
}

function findNextTransfer(order) {
  return order.transfers.find((transfer) => transfer.status === 'scheduled');
}

/** One change per order and round keeps the expected result unambiguous. It still races the sweep. */
function listChangeableOrders({ transferOrders }) {
  return [...transferOrders].filter(
    (order) => order.schedule && !order.isChanged && findNextTransfer(order),
  );
}

async function editAmount(step, order) {
  order.isChanged = true;
  const transfer = findNextTransfer(order);
  const amount = step.random.drawAmount(10_000, 20_000_000);
  await callApi(step, order.sender, transferRoutes.editTransfer, {
    params: { id: transfer.id },
    body: { ...order.schedule, scheduledAt: transfer.dueAt, amount },
    allowedCodes: transfer.dueAt <= step.now ? ['transfer_time_not_future'] : [],
  });
  for (const laterTransfer of order.transfers.slice(order.transfers.indexOf(transfer)))
    laterTransfer.amount = amount;
}

async function cancelTransfer(step, order) {
  order.isChanged = true;
  const transfer = findNextTransfer(order);
  const scope = step.random.drawItem(['occurrence', 'series']);
  await callApi(step, order.sender, transferRoutes.cancelTransfer, {
    params: { id: transfer.id },
    body: { scope },
    allowedCodes: transfer.dueAt <= step.now ? ['transfer_not_scheduled'] : [],
  });
  transfer.status = 'cancelled';
  if (scope === 'series') order.transfers.splice(order.transfers.indexOf(transfer) + 1);
}

/** The reviewer decides by the bank's record, as a real one would. */
async function resolveTransfer(step, { id, reference }) {
  const reviewer = step.random.drawItem(step.reviewers);
  const request = { params: { id }, allowedCodes: DECISION_REFUSALS };
  await callApi(step, reviewer, transferRoutes.recheckTransfer, request);
  const payout = await step.environment.bank.findPayout(reference);
  if (payout?.status === 'pending') return;
  const route =
    payout?.status === 'paid' ? transferRoutes.settleTransfer : transferRoutes.refundTransfer;
  await callApi(step, reviewer, route, { ...request, body: { bankReference: `R-${reference}` } });
  step.countEvent('transfer decided by a reviewer');
}

async function returnTransfer(step, transfer) {
  const { id, reference, amount, order } = transfer;
  step.returnableTransfers.delete(transfer);
  const { bankReference } = await step.environment.bank.concludePayout(reference, 'returned');
  await callApi(step, step.random.drawItem(step.reviewers), transferRoutes.returnTransfer, {
    params: { id },
    body: { bankReference },
  });
  transfer.status = 'failed';
  step.paidTransfers.delete(transfer);
  step.model.moveMoney('bank', order.sender.id, amount);
}

/** Ends some faults and pending payouts, or all of them once the steps have run out. */
async function updateBankFaults(simulation) {
  const { environment, random, isWindingDown, countEvent } = simulation;
  const { bank } = environment;
  bank.payoutFaults.unavailableServices.clear();
  if (!isWindingDown && random.drawBoolean(0.3)) {
    bank.payoutFaults.unavailableServices.add('status');
    countEvent('bank fault: status service down');
  }
  for (const { order, reference } of simulation.processingTransfers) {
    if (!isWindingDown && random.drawBoolean()) continue;
    bank.payoutFaults.byAccountNo.delete(order.accountNo);
    if ((await bank.findPayout(reference))?.status === 'pending')
      await bank.concludePayout(reference, random.drawItem(['paid', 'failed']));
  }
  if (isWindingDown) bank.payoutFaults.byAccountNo.clear();
}

const listCustomers = ({ customers }) => customers;

export const transferWorkload = {
  setUp(simulation) {
    simulation.transferOrders = new Set();
    simulation.paidTransfers = new Set();
    simulation.returnableTransfers = new Set();
    simulation.processingTransfers = [];
  },
  startRound: updateBankFaults,
  reconcileRound: reconcileTransfers,
  verifyEndState: compareBankPayouts,
  actions: {
    'transfer now': {
      weight: 14,
      listTargets: listCustomers,
      runStep: (step, sender) => placeOrder(step, sender, null, [step.now]),
    },
    'schedule a transfer': {
      weight: 2,
      listTargets: listCustomers,
      runStep: (step, sender) => scheduleSeries(step, sender, 'none', 1),
    },
    'schedule a repeating transfer': {
      weight: 1,
      listTargets: listCustomers,
      runStep: (step, sender) =>
        scheduleSeries(step, sender, step.random.drawItem(['weekly', 'monthly']), 3),
    },
    'edit a transfer': { weight: 1, listTargets: listChangeableOrders, runStep: editAmount },
    'cancel a transfer': { weight: 1, listTargets: listChangeableOrders, runStep: cancelTransfer },
    'review a stuck transfer': {
      weight: 2,
      listTargets: ({ processingTransfers }) => processingTransfers,
      runStep: resolveTransfer,
    },
    'return a paid transfer': {
      weight: 1,
      listTargets: ({ returnableTransfers }) => [...returnableTransfers],
      runStep: returnTransfer,
    },
  },
};
