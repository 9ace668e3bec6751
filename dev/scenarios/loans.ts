import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@bekal/core/accounts/routes';
import { addDays } from '@bekal/core/dates/calendar';
import { documentRoutes } from '@bekal/core/documents/routes';
import { fundingRoutes } from '@bekal/core/funding/routes';
import type { Funding } from '@bekal/core/funding/schemas';
import type { ApplicationInput } from '@bekal/core/loans/inputs';
import { SECOND_REVIEWER_THRESHOLD } from '@bekal/core/loans/limits';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { getToday } from '@bekal/server/platform/clock';
import type { Environment } from '../environment';
import { createSampleInvoice } from '../samples/documents';
import { createSampleStatement, type StatementProfile } from '../samples/statement';
import { uploadStatement } from './statements';
import { createUser, getDefaultReviewer, type TestUser } from './users';

const LOAN_STAGES = ['submitted', 'review', 'approved', 'listed', 'funded', 'disbursed'] as const;
export type LoanStage = (typeof LOAN_STAGES)[number];

export interface LoanParticipants {
  owner: TestUser;
  reviewer?: TestUser;
  /** Defaults to one new investor who funds all that is needed. */
  stakes?: { investor: TestUser; amount: Rupiah }[];
}

export type ApplicationOptions = Partial<ApplicationInput> & {
  statementProfile?: StatementProfile;
};

/** Uploads sample documents and returns a valid application: by default 10,000,000 in cash for 12 months. */
export async function prepareApplication(
  environment: Environment,
  owner: TestUser,
  { statementProfile, ...overrides }: ApplicationOptions = {},
): Promise<ApplicationInput> {
  const today = getToday(environment.clock);
  const { holderName } = await owner.callRoute(accountRoutes.getAccount);
  const docs = [
    await uploadStatement(owner, createSampleStatement(holderName, today, statementProfile)),
  ];
  const application = {
    product: 'cash',
    amount: 10_000_000,
    tenor: 12,
    purpose: 'Stock for the holiday season',
    docs,
  } as const;
  if (overrides.product !== 'invoice') return { ...application, ...overrides };

  const invoice = await owner.callRoute(documentRoutes.uploadDocument, {
    query: { kind: 'invoice' },
    file: await createSampleInvoice(),
  });
  return {
    ...application,
    docs: [...docs, invoice.id],
    invoiceNo: `INV-${randomUUID().slice(0, 6).toUpperCase()}`,
    clientName: 'PT Sumber Makmur',
    invoiceValue: 50_000_000,
    invoiceDue: addDays(today, 60),
    ...overrides,
  };
}

export function fundLoan(investor: TestUser, loanId: string, amount: Rupiah): Promise<Funding> {
  return investor.callRoute(fundingRoutes.fundLoan, {
    params: { id: loanId },
    body: { amount, acknowledgesRisk: true },
  });
}

async function fundRemainder(
  environment: Environment,
  loan: LoanDetail,
  participants: LoanParticipants,
): Promise<void> {
  const amount = loan.amount - loan.fundedAmount;
  const stakes = participants.stakes ?? [
    {
      investor: await createUser(environment, {
        role: 'investor',
        name: 'Hendra Gunawan',
        balance: amount,
      }),
      amount,
    },
  ];
  for (const stake of stakes) await fundLoan(stake.investor, loan.id, stake.amount);
}

async function applyNextStep(
  environment: Environment,
  loan: LoanDetail,
  participants: LoanParticipants,
): Promise<unknown> {
  const reviewer = participants.reviewer ?? (await getDefaultReviewer(environment));
  const params = { id: loan.id };
  switch (loan.status) {
    case 'submitted':
      return reviewer.callRoute(loanReviewRoutes.startLoanReview, { params });
    case 'review':
      return reviewer.callRoute(loanReviewRoutes.approveLoan, {
        params,
        body: loan.requestedTerms,
      });
    case 'approved':
      return participants.owner.callRoute(loanRoutes.acceptLoanOffer, { params });
    case 'listed':
      return fundRemainder(environment, loan, participants);
    case 'funded': {
      const disburser =
        loan.amount < SECOND_REVIEWER_THRESHOLD
          ? reviewer
          : await createUser(environment, { role: 'reviewer' });
      return disburser.callRoute(loanReviewRoutes.disburseLoan, { params });
    }
    default:
      throw new Error(`cannot advance loan ${loan.id} from status ${loan.status}`);
  }
}

/** Takes a loan of any product through the API until it reaches `stage`, on its requested terms. */
export async function advanceLoan(
  environment: Environment,
  loanId: string,
  stage: LoanStage,
  participants: LoanParticipants,
): Promise<LoanDetail> {
  for (let step = 0; step < LOAN_STAGES.length; step += 1) {
    const loan = await participants.owner.callRoute(loanRoutes.getLoan, { params: { id: loanId } });
    if (loan.status === stage) return loan;
    await applyNextStep(environment, loan, participants);
  }
  throw new Error(`loan ${loanId} did not reach stage ${stage}`);
}

export async function createLoanAtStage(
  environment: Environment,
  stage: LoanStage,
  participants: LoanParticipants,
  options?: ApplicationOptions,
): Promise<LoanDetail> {
  const body = await prepareApplication(environment, participants.owner, options);
  const { id } = await participants.owner.callRoute(loanRoutes.applyForLoan, { body });
  return advanceLoan(environment, id, stage, participants);
}

export async function repayNextInstallment(owner: TestUser, loanId: string): Promise<void> {
  const params = { id: loanId };
  const { paidInstallmentCount } = await owner.callRoute(loanRoutes.getLoan, { params });
  await owner.callRoute(loanRoutes.repayInstallment, {
    params,
    body: { installmentNo: paidInstallmentCount + 1 },
  });
}
