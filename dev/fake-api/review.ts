import { auditRoutes, type AuditEvent } from '@bekal/core/audit/routes';
import { PDF_TYPE } from '@bekal/core/documents/limits';
import {
  LOAN_QUEUE_STATUSES,
  loanReviewRoutes,
  type LoanQueue,
  type ReviewedLoan,
} from '@bekal/core/loans/review-routes';
import { LOAN_TRANSITIONS, type LoanAction } from '@bekal/core/loans/status';
import { ARREARS_BUCKETS } from '@bekal/core/review-overview/arrears-buckets';
import { reviewOverviewRoutes, type QueueSummary } from '@bekal/core/review-overview/routes';
import { findNextStatus } from '@bekal/core/status/transitions';
import { verificationRoutes, type VerificationDetail } from '@bekal/core/verification/routes';
import {
  createPage,
  FakeRefusalError,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';
import { createDisbursedLoan } from './loans';

function createReviewedLoan(state: FakeState): ReviewedLoan {
  return {
    ...createDisbursedLoan(state),
    business: {
      id: SAMPLE_ID,
      name: 'Toko Kenari',
      type: 'retail',
      taxNoLast4: '1000',
      monthlyRevenue: 61_000_000,
    },
    ownerName: 'Sari Wulandari',
    score: 712,
    approvedBy: SAMPLE_ID,
    otherOpenLoans: [],
    documents: [
      {
        id: SAMPLE_ID,
        kind: 'statement',
        fileName: 'statement.pdf',
        mimeType: PDF_TYPE,
        sizeBytes: 1,
        createdAt: state.getNow(),
      },
    ],
  };
}

function createVerification(state: FakeState): VerificationDetail {
  return {
    id: SAMPLE_ID,
    userId: SAMPLE_ID,
    status: 'pending',
    role: 'investor',
    name: 'Yusuf',
    businessName: null,
    business: null,
    email: 'yusuf@bekal.test',
    phone: null,
    idNumber: '9101010101900001',
    isIdNumberInUse: false,
    idNumberUsers: [],
    idPhotoId: SAMPLE_ID,
    selfieId: SAMPLE_ID,
    reason: null,
    submittedAt: state.getNow(),
  };
}

function createDisbursementEvent(loan: ReviewedLoan): AuditEvent {
  return {
    id: '1',
    action: 'loan_disbursed',
    actorEmail: 'reviewer@bekal.test',
    subjectId: loan.id,
    subjectName: loan.business.name,
    details: { amount: loan.amount },
    at: loan.statusChangedAt,
  };
}

function summarizeQueue(items: { submittedAt: string }[]): QueueSummary {
  return { itemCount: items.length, oldestQueuedAt: items[0]?.submittedAt ?? null };
}

function transitionLoan(
  loan: ReviewedLoan,
  action: LoanAction,
  changes: Partial<ReviewedLoan>,
): ReviewedLoan {
  const status = findNextStatus(LOAN_TRANSITIONS, loan.status, action);
  if (!status) throw new FakeRefusalError({ code: 'loan_status_conflict' });
  return Object.assign(loan, changes, { status });
}

export function createReviewRoutes(state: FakeState): FakeRoute[] {
  const loan = createReviewedLoan(state);
  const verifications = [createVerification(state)];
  const getLoan = (id: string): ReviewedLoan => requireRecord([loan], id);
  const listLoans = (queue: LoanQueue): ReviewedLoan[] =>
    LOAN_QUEUE_STATUSES[queue].includes(loan.status) ? [loan] : [];
  const noExposure = { loanCount: 0, principal: 0 };
  return [
    fakeRoute(reviewOverviewRoutes.getQueueSummaries, () => ({
      verifications: summarizeQueue(verifications),
      applications: summarizeQueue(listLoans('applications')),
      disbursement: summarizeQueue(listLoans('disbursement')),
      overdue: summarizeQueue(listLoans('overdue')),
      transfers: summarizeQueue([]),
    })),
    fakeRoute(reviewOverviewRoutes.getLoanBook, () => ({
      outstanding: { loanCount: 1, principal: loan.amount },
      defaulted: noExposure,
      arrears: ARREARS_BUCKETS.map((bucket) => ({ ...bucket, ...noExposure })),
      tkb90: '100.00',
    })),
    fakeRoute(verificationRoutes.listVerifications, () => createPage(verifications)),
    fakeRoute(verificationRoutes.getVerification, ({ params }) =>
      requireRecord(verifications, params.id),
    ),
    fakeRoute(loanReviewRoutes.listLoanQueue, ({ query }) =>
      createPage(
        listLoans(query.queue).map((item) => ({ ...item, businessName: item.business.name })),
      ),
    ),
    fakeRoute(loanReviewRoutes.getReviewedLoan, ({ params }) => getLoan(params.id)),
    fakeRoute(loanReviewRoutes.markLoanLate, ({ params, body }) =>
      transitionLoan(getLoan(params.id), 'mark_late', { ...body, isMarkedLate: true }),
    ),
    fakeRoute(loanReviewRoutes.liftLateMark, ({ params }) =>
      transitionLoan(getLoan(params.id), 'cure', { reason: null, isMarkedLate: false }),
    ),
    fakeRoute(loanReviewRoutes.markLoanDefaulted, ({ params, body }) =>
      transitionLoan(getLoan(params.id), 'mark_defaulted', body),
    ),
    fakeRoute(auditRoutes.listAuditEvents, () => createPage([createDisbursementEvent(loan)])),
  ];
}
