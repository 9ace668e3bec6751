import { randomUUID } from 'node:crypto';
import { getJakartaDate } from '@bekal/core/dates/calendar';
import type { ApplicationInput } from '@bekal/core/loans/inputs';
import { calculateRepaidPrincipal } from '@bekal/core/funding/payout-shares';
import { loanRoutes } from '@bekal/core/loans/routes';
import { isFastTrack } from '@bekal/core/loans/rules';
import type { LoanDetail, LoanPayment, UpcomingInstallment } from '@bekal/core/loans/schemas';
import { getInstallmentDueDate, resolveTerms, simulateLoan } from '@bekal/core/loans/simulation';
import { roundToRupiah, sumRupiah } from '@bekal/core/money/rupiah';
import {
  createPage,
  debitBalance,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

const SAMPLE_APPLICATION: ApplicationInput = {
  product: 'cash',
  amount: 10_000_000,
  tenor: 12,
  purpose: 'Stock for the holiday season',
  docs: [],
};

function createSubmittedLoan(state: FakeState, application: ApplicationInput): LoanDetail {
  const terms = resolveTerms(application);
  return {
    invoiceNo: null,
    clientName: null,
    invoiceValue: null,
    invoiceDue: null,
    ...application,
    ...terms,
    id: randomUUID(),
    status: 'submitted',
    requestedTerms: terms,
    totalAmount: roundToRupiah(simulateLoan({ ...application, ...terms }).total),
    beneficiaryName: null,
    grade: 'B',
    isFastTrack: isFastTrack(application.product, 'B'),
    fundedAmount: 0,
    repaidAmount: 0,
    paidInstallmentCount: 0,
    nextDueDate: null,
    daysLate: 0,
    expiresAt: null,
    submittedAt: state.getNow(),
    statusChangedAt: state.getNow(),
    reason: null,
    cancelCause: null,
    isAutoPayEnabled: false,
    isMarkedLate: false,
    defaultedAt: null,
    agreementId: null,
    documents: [],
    installments: [],
    repayments: [],
    events: [],
  };
}

export function createDisbursedLoan(state: FakeState): LoanDetail {
  const loan = createSubmittedLoan(state, SAMPLE_APPLICATION);
  const today = getJakartaDate(state.getNow());
  return {
    ...loan,
    id: SAMPLE_ID,
    status: 'disbursed',
    agreementId: SAMPLE_ID,
    fundedAmount: loan.amount,
    nextDueDate: getInstallmentDueDate(today, 1),
    installments: simulateLoan(loan).schedule.map((installment) => ({
      ...installment,
      dueDate: getInstallmentDueDate(today, installment.no),
      status: 'due',
      paidAt: null,
      repaymentId: null,
    })),
  };
}

function payInstallments(state: FakeState, loan: LoanDetail, lastNo: number): LoanPayment {
  const installments = loan.installments.slice(loan.paidInstallmentCount, lastNo);
  const amount = sumRupiah(installments.map((installment) => installment.amount));
  const principal = calculateRepaidPrincipal(loan, amount);
  debitBalance(state, amount);
  const payment = {
    id: randomUUID(),
    loanId: loan.id,
    amount,
    principal,
    interest: amount - principal,
    firstInstallmentNo: loan.paidInstallmentCount + 1,
    lastInstallmentNo: lastNo,
    isAutomatic: false,
    remainingAmount: loan.totalAmount - loan.repaidAmount - amount,
    paidAt: state.getNow(),
  };
  for (const installment of installments)
    Object.assign(installment, { status: 'paid', paidAt: payment.paidAt, repaymentId: payment.id });
  loan.repayments.push(payment);
  loan.repaidAmount += amount;
  loan.paidInstallmentCount = lastNo;
  loan.nextDueDate = loan.installments[lastNo]?.dueDate ?? null;
  loan.status = lastNo === loan.tenor ? 'paid' : 'repaying';
  return payment;
}

function listUnpaidInstallments(loan: LoanDetail): UpcomingInstallment[] {
  const { id: loanId, product, tenor, isAutoPayEnabled } = loan;
  return loan.installments
    .slice(loan.paidInstallmentCount)
    .map((installment) => ({ ...installment, loanId, product, tenor, isAutoPayEnabled }));
}

export function createLoanRoutes(state: FakeState): FakeRoute[] {
  const activeLoan = createDisbursedLoan(state);
  const loans = [activeLoan];
  const changeLoan = (id: string, changes: Partial<LoanDetail>): LoanDetail =>
    Object.assign(requireRecord(loans, id), changes);
  return [
    fakeRoute(loanRoutes.listLoans, () => createPage(loans)),
    fakeRoute(loanRoutes.getLoan, ({ params }) => requireRecord(loans, params.id)),
    fakeRoute(loanRoutes.listUpcomingInstallments, () => ({
      items: listUnpaidInstallments(activeLoan),
    })),
    fakeRoute(loanRoutes.getBorrowerSummary, () => ({
      activeLoanCount: 1,
      pendingLoanCount: 0,
      openLoanCounts: { cash: 1, invoice: 0, salary: 0 },
      remainingAmount: activeLoan.totalAmount - activeLoan.repaidAmount,
      nextInstallment: listUnpaidInstallments(activeLoan)[0] ?? null,
      score: { score: 712, band: 'B' as const },
      offer: null,
    })),
    fakeRoute(loanRoutes.applyForLoan, ({ body }) => {
      const loan = createSubmittedLoan(state, body);
      loans.unshift(loan);
      return loan;
    }),
    fakeRoute(loanRoutes.repayInstallment, ({ params, body }) =>
      payInstallments(state, requireRecord(loans, params.id), body.installmentNo),
    ),
    fakeRoute(loanRoutes.payOffLoan, ({ params }) => {
      const loan = requireRecord(loans, params.id);
      return payInstallments(state, loan, loan.tenor);
    }),
    fakeRoute(loanRoutes.enableAutoPay, ({ params }) =>
      changeLoan(params.id, { isAutoPayEnabled: true }),
    ),
    fakeRoute(loanRoutes.disableAutoPay, ({ params }) =>
      changeLoan(params.id, { isAutoPayEnabled: false }),
    ),
  ];
}
