import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { cardRoutes } from '@bekal/core/cards/routes';
import { addMilliseconds } from '@bekal/core/dates/calendar';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { createApiClient } from '@bekal/dev/api-client';
import { createCard } from '@bekal/dev/scenarios/cards';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { lookUpPayee } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { SAMPLE_PAYEES } from '@bekal/dev/stand-ins/bank/account-directory';

/** The bank pays this payee at once and answers late, so a kill often falls between the two. */
export const SLOW_PAYEE = SAMPLE_PAYEES.wholesaler;
const FAST_PAYEE = SAMPLE_PAYEES.landlord;

const TENOR = 24;
const MAX_REQUEST_COUNT = 1000;
const MAX_ATTEMPT_COUNT = 200;
const REQUEST_INTERVAL_MS = 150;
const SCHEDULE_DELAY_MS = 3000;

/** A business with a card, two payees and a running loan. */
export async function createLoadClient(environment, listingId) {
  const owner = await createUser(environment, { role: 'business', balance: 500_000_000 });
  const loan = await createLoanAtStage(environment, 'disbursed', { owner }, { tenor: TENOR });
  await lookUpPayee(owner, FAST_PAYEE);
  await lookUpPayee(owner, SLOW_PAYEE);
  const { token } = await owner.createTokens();
  return {
    owner,
    listingId,
    loanId: loan.id,
    cardId: (await createCard(owner)).id,
    openingBalance: await owner.getBalance(),
    credentials: { pinHash: owner.pinHash, getToken: () => token },
    acknowledged: { transfers: [], topUps: [], fundings: [], repayments: [] },
    retryCount: 0,
  };
}

function chooseRequest({ cardId, listingId, loanId, acknowledged }, now) {
  const amount = randomInt(10_000, 100_000);
  const createTransfer = (terms) => [
    'transfers',
    transferRoutes.createTransfer,
    { body: { ...terms, amount } },
  ];
  const requests = [
    createTransfer(randomInt(4) === 0 ? SLOW_PAYEE : FAST_PAYEE),
    createTransfer({ ...FAST_PAYEE, scheduledAt: addMilliseconds(now, SCHEDULE_DELAY_MS) }),
    ['topUps', cardRoutes.topUpCard, { params: { id: cardId }, body: { amount } }],
    [
      'fundings',
      fundingRoutes.fundLoan,
      { params: { id: listingId }, body: { amount: 100_000, acknowledgesRisk: true } },
    ],
  ];
  const installmentNo = acknowledged.repayments.length + 1;
  if (installmentNo <= TENOR)
    requests.push([
      'repayments',
      loanRoutes.repayInstallment,
      { params: { id: loanId }, body: { installmentNo } },
    ]);
  return requests[randomInt(requests.length)];
}

/** Resends under one idempotency key, to either API process, until there is a definite answer. */
async function sendUntilAnswered({ processes }, client, route, input) {
  const request = { ...input, idempotencyKey: randomUUID() };
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const runningApis = processes.api.filter((api) => api.isRunning());
    const { apiUrl } = runningApis[randomInt(runningApis.length)];
    const response = await createApiClient(apiUrl, client.credentials)
      .sendRequest(route, request)
      .catch(() => null);
    if (response && response.status < 500) return response;
    client.retryCount += 1;
    await setTimeout(REQUEST_INTERVAL_MS);
  }
  throw new Error(`${route.path} got no answer in ${MAX_ATTEMPT_COUNT} attempts`);
}

/** Sends money requests until `signal` aborts, and records the accepted ones in `client.acknowledged`. */
export async function generateLoad(cluster, client, signal) {
  for (let index = 0; index < MAX_REQUEST_COUNT && !signal.aborted; index += 1) {
    const [kind, route, input] = chooseRequest(client, cluster.environment.clock.getNow());
    const { status, body } = await sendUntilAnswered(cluster, client, route, input);
    if (status === 200) client.acknowledged[kind].push({ ...body, ...input.body });
    else if (body.code !== 'transfer_time_not_future')
      throw new Error(`${route.path} was refused with ${body.code}`);
    await setTimeout(REQUEST_INTERVAL_MS);
  }
}
