import assert from 'node:assert/strict';
import { transferRoutes } from '@bekal/core/transfers/routes';
import pMap from 'p-map';
import { assertAgreement } from '../requests';

const OPEN_STATUSES = ['scheduled', 'processing'];

function startTransfer({ model, countEvent }, transfer, actual) {
  const { sender, schedule } = transfer.order;
  if (schedule && actual.failureReason === 'insufficient_balance') {
    transfer.status = 'failed';
    model.recordShortfall(sender.id, transfer.amount);
    countEvent('scheduled transfer short of money');
    return;
  }
  transfer.status = 'processing';
  model.moveMoney(sender.id, 'transfer_clearing', transfer.amount);
  if (schedule) countEvent('scheduled transfer started');
}

/** The bank's record decides how the transfer must have ended. */
async function concludeTransfer(simulation, transfer) {
  const { environment, model, countEvent } = simulation;
  const payout = await environment.bank.findPayout(transfer.reference);
  if (payout?.status === 'pending') return;
  if (payout?.status === 'paid') {
    transfer.status = 'done';
    model.moveMoney('transfer_clearing', 'bank', transfer.amount);
    simulation.paidTransfers.add(transfer);
    simulation.returnableTransfers.add(transfer);
    countEvent('transfer paid');
  } else {
    transfer.status = 'failed';
    model.moveMoney('transfer_clearing', transfer.order.sender.id, transfer.amount);
    countEvent('transfer refunded');
  }
}

async function reconcileOrder(simulation, order) {
  const { items } = await order.sender.callRoute(transferRoutes.listTransfers, {
    query: { payeeId: order.payeeId },
  });
  let expectedCount = 0;
  for (const transfer of order.transfers) {
    const subject = `transfer to ${order.accountNo} due at ${transfer.dueAt}`;
    const actual = items.find((item) => !order.schedule || item.scheduledAt === transfer.dueAt);
    assert(actual, `${subject} is missing`);
    Object.assign(transfer, { id: actual.id, reference: actual.reference });
    if (transfer.status === 'scheduled' && transfer.dueAt <= simulation.now)
      startTransfer(simulation, transfer, actual);
    if (transfer.status === 'processing' && actual.status !== 'processing')
      await concludeTransfer(simulation, transfer);
    assertAgreement(subject, [actual.status, actual.amount], [transfer.status, transfer.amount]);
    expectedCount += 1;
    // A series has one scheduled transfer at a time.
    if (transfer.status === 'scheduled') break;
  }
  assertAgreement(`count of transfers to ${order.accountNo}`, items.length, expectedCount);

  order.isChanged = false;
  if (!order.transfers.some(({ status }) => OPEN_STATUSES.includes(status)))
    simulation.transferOrders.delete(order);
}

export async function reconcileTransfers(simulation) {
  const isDue = ({ status, dueAt }) => OPEN_STATUSES.includes(status) && dueAt <= simulation.now;
  const orders = [...simulation.transferOrders].filter(
    (order) => order.isChanged || order.transfers.some(isDue),
  );
  simulation.returnableTransfers.clear();
  await pMap(orders, (order) => reconcileOrder(simulation, order), { concurrency: 16 });
  simulation.processingTransfers = orders
    .flatMap((order) => order.transfers)
    .filter(({ status }) => status === 'processing');
}

/** With a healthy bank, only a transfer that the bank never received may still wait for a reviewer. */
export async function compareBankPayouts({ environment, paidTransfers, processingTransfers }) {
  const { bank } = environment;
  for (const { reference } of processingTransfers)
    assertAgreement(`payout of stuck ${reference}`, await bank.findPayout(reference), undefined);

  const actualPayments = (await bank.listPayouts())
    .filter(({ status }) => status === 'paid' || status === 'pending')
    .map(({ reference, accountNo, amount }) => `${reference} ${accountNo} ${amount}`);
  const expectedPayments = [...paidTransfers].map(
    ({ reference, order, amount }) => `${reference} ${order.accountNo} ${amount}`,
  );
  assert.deepEqual(actualPayments.sort(), expectedPayments.sort());
}
