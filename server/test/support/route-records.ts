import { randomUUID } from 'node:crypto';
import { cardRoutes } from '@bekal/core/cards/routes';
import { employmentRoutes } from '@bekal/core/employment/routes';
import { goldRoutes } from '@bekal/core/gold/routes';
import { verificationRoutes } from '@bekal/core/verification/routes';
import { placeBondOrder, publishBondOffering } from '@bekal/dev/scenarios/bonds';
import { createCard } from '@bekal/dev/scenarios/cards';
import { createAdvanceAtStage, hireEmployee } from '@bekal/dev/scenarios/employment';
import { setGoldPrices, tradeGold } from '@bekal/dev/scenarios/gold';
import { createLoanAtStage, prepareApplication } from '@bekal/dev/scenarios/loans';
import { createPaymentLink } from '@bekal/dev/scenarios/payment-links';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser, loadTestUser } from '@bekal/dev/scenarios/users';
import { upsertUser } from '../../src/features/users/users';
import { requestPlan } from './auto-funding';
import { getLatestNotification } from './employment';
import { prepareVerification } from './verification';

export async function createUserWithoutRole(environment) {
  const contact = { type: 'email', address: `${randomUUID()}@bekal.test` };
  return loadTestUser(environment, (await upsertUser(environment.context, contact, 'en')).id);
}

async function createUsers(environment) {
  return {
    reviewer: await createUser(environment, { role: 'reviewer' }),
    owner: await createUser(environment, { role: 'business', balance: 900_000_000 }),
    investor: await createUser(environment, { role: 'investor', balance: 900_000_000 }),
    employee: await createUser(environment, { role: 'employee' }),
    applicant: await createUser(environment, { role: 'business', verifyStatus: 'none' }),
    newcomer: await createUserWithoutRole(environment),
  };
}

async function createLoanRecords(environment, { owner, investor }) {
  const participants = { owner, stakes: [{ investor, amount: 10_000_000 }] };
  const createLoan = async (stage) =>
    (await createLoanAtStage(environment, stage, participants)).id;
  return {
    application: await prepareApplication(environment, owner, { product: 'invoice' }),
    reviewedLoanId: await createLoan('review'),
    offerId: await createLoan('approved'),
    listingId: await createLoan('listed'),
    loanId: await createLoan('disbursed'),
  };
}

async function createEmploymentRecords(environment, { owner, employee, investor, newcomer }) {
  const inviteUser = ({ email }) =>
    owner.callRoute(employmentRoutes.inviteEmployee, { body: { email, monthlySalary: 5_000_000 } });
  const employment = await hireEmployee(owner, employee);
  return {
    employmentId: employment.id,
    advanceId: await createAdvanceAtStage(environment, 'requested', employment),
    newcomerInvitationId: (await inviteUser(newcomer)).id,
    investorInvitationId: (await inviteUser(investor)).id,
    spareInvitationId: (await inviteUser({ email: 'invited@bekal.test' })).id,
  };
}

async function createPaymentRecords(environment, { owner }) {
  const cardId = (await createCard(owner)).id;
  const idempotencyKey = randomUUID();
  const topUp = { params: { id: cardId }, body: { amount: 5_000_000 }, idempotencyKey };
  await owner.callRoute(cardRoutes.topUpCard, topUp);
  return {
    cardId,
    idempotencyKey,
    transfer: await sendTransfer(owner, { scheduledAt: '2027-03-01T02:00:00Z' }),
    link: await createPaymentLink(environment, owner),
  };
}

async function createInvestmentRecords(environment, { owner }) {
  await setGoldPrices(environment);
  const offering = await publishBondOffering(environment);
  return {
    offeringId: offering.id,
    bondOrderId: (await placeBondOrder(owner, offering, 1_000_000)).id,
    goldTradeId: (await tradeGold(owner, { side: 'buy', idr: 1_000_000 })).id,
    quoteId: (await owner.callRoute(goldRoutes.createGoldQuote)).id,
    planId: (await requestPlan(owner)).body.id,
  };
}

/** Creates one real record of every kind that a route can name. */
export async function createRouteRecords(environment) {
  const users = await createUsers(environment);
  await createUser(environment, { role: 'investor', verifyStatus: 'pending' });
  const verifications = await users.reviewer.callRoute(verificationRoutes.listVerifications);
  return {
    ...users,
    ...(await createLoanRecords(environment, users)),
    ...(await createEmploymentRecords(environment, users)),
    ...(await createPaymentRecords(environment, users)),
    ...(await createInvestmentRecords(environment, users)),
    submission: await prepareVerification(users.applicant),
    verificationId: verifications.items[0].id,
    notificationId: (await getLatestNotification(users.owner)).id,
  };
}
