import { randomUUID } from 'node:crypto';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { createPaymentLink, openCheckout, payLink } from '@bekal/dev/scenarios/payment-links';
import { addDays } from '../model/calendar';
import { assertAgreement, callApi, sendWithDuplicates } from '../requests';

const CHECKOUT_CHANNELS = ['qris', 'e_wallet', 'credit_card', 'debit_card'];
const NOTICE_SEQUENCES = [
  ['pending', 'paid'],
  ['paid', 'paid'],
  ['expired', 'paid'],
  ['pending', 'failed'],
];

async function createLink(step, owner) {
  const values = {
    requestId: randomUUID(),
    amount: step.random.drawAmount(10_000, 10_000_000),
    dueDate: addDays(step.today, step.random.drawInteger(0, 5)),
  };
  const id = await sendWithDuplicates(
    step,
    async () => (await createPaymentLink(step.environment, owner, values)).id,
  );
  return { id, owner, amount: values.amount };
}

/** Later steps deliver the checkout's notices in random order, perhaps after the link has ended. */
async function startCheckout(step, owner) {
  const link = await createLink(step, owner);
  const channel = step.random.drawItem(CHECKOUT_CHANNELS);
  const checkout = { link, reference: await openCheckout(step.environment, link.id, channel) };
  for (const outcome of step.random.drawItem(NOTICE_SEQUENCES))
    step.pendingNotices.add({ checkout, outcome });
}

async function deliverNotice(step, notice) {
  const { checkout, outcome } = notice;
  step.pendingNotices.delete(notice);
  const { responseMessage } = await sendWithDuplicates(step, () =>
    step.environment.bank.sendCheckoutNotice(checkout.reference, outcome),
  );
  assertAgreement(`reply to a notice of ${checkout.reference}`, responseMessage, 'Successful');
  if (outcome !== 'paid' || checkout.isCredited) return;
  checkout.isCredited = true;
  step.model.moveMoney('bank', checkout.link.owner.id, checkout.link.amount);
  step.countEvent('link checkout paid');
}

/** The payer sends less than, exactly or more than the amount due. */
async function payByBankTransfer(step, owner) {
  const link = await createLink(step, owner);
  const amount = link.amount + step.random.drawItem([-1000, 0, 1000]);
  const { responseCode } = await payLink(step.environment, link.id, 'bank_transfer', amount);
  assertAgreement(`responseCode for link ${link.id}`, responseCode, '2002500');
  step.model.moveMoney('bank', owner.id, amount);
}

/** Neither route moves money, and a payment that arrives afterwards is still credited. */
function closeLink(step, { checkout: { link } }) {
  const { cancelPaymentLink, markPaymentLinkPaid } = paymentLinkRoutes;
  return callApi(step, link.owner, step.random.drawItem([cancelPaymentLink, markPaymentLinkPaid]), {
    params: { id: link.id },
    allowedCodes: ['link_not_open'],
  });
}

const listOwners = ({ businesses }) => businesses;
const listNotices = ({ pendingNotices }) => [...pendingNotices];

export const paymentLinkWorkload = {
  setUp(simulation) {
    simulation.pendingNotices = new Set();
  },
  actions: {
    'open a link checkout': { weight: 2, listTargets: listOwners, runStep: startCheckout },
    'deliver a checkout notice': { weight: 5, listTargets: listNotices, runStep: deliverNotice },
    'pay a link by transfer': { weight: 1, listTargets: listOwners, runStep: payByBankTransfer },
    'cancel a link or mark it paid': { weight: 1, listTargets: listNotices, runStep: closeLink },
  },
};
