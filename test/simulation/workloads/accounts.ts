import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@bekal/core/accounts/routes';
import { assertAgreement, sendWithDuplicates } from '../requests';

const OPENING_BALANCE = 30_000_000;

async function depositAmount(step, customer, amount) {
  const paymentRequestId = randomUUID();
  const { responseCode } = await sendWithDuplicates(step, () =>
    step.environment.bank.payVirtualAccount(customer.virtualAccountNo, amount, paymentRequestId),
  );
  assertAgreement('responseCode of a deposit', responseCode, '2002500');
  step.model.moveMoney('bank', customer.id, amount);
}

async function openAccounts(simulation) {
  for (const customer of simulation.customers) {
    const account = await customer.callRoute(accountRoutes.getAccount);
    customer.virtualAccountNo = account.virtualAccountNo;
    await depositAmount(simulation, customer, OPENING_BALANCE);
  }
}

async function compareBalances({ customers, model }) {
  await Promise.all(
    customers.map(async (customer) => {
      const { balance } = await customer.callRoute(accountRoutes.getAccount);
      assertAgreement(`balance of ${customer.email}`, balance, model.getBalance(customer.id));
    }),
  );
  model.closeRound();
}

export const accountWorkload = {
  setUp: openAccounts,
  reconcileRound: compareBalances,
  actions: {
    deposit: {
      weight: 10,
      listTargets: ({ customers }) => customers,
      runStep: (step, customer) =>
        depositAmount(step, customer, step.random.drawAmount(10_000, 150_000_000)),
    },
    'replay an earlier message': {
      weight: 4,
      listTargets: ({ replays }) => replays,
      runStep({ replays }, replayMessage) {
        replays.splice(replays.indexOf(replayMessage), 1);
        return replayMessage();
      },
    },
  },
};
