import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { employmentRoutes } from '@bekal/core/employment/routes';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { hireEmployee } from '@bekal/dev/scenarios/employment';
import { prepareApplication } from '@bekal/dev/scenarios/loans';
import {
  calculateInstallments,
  calculateLoanFees,
  formatRate,
  FUNDING_UNIT,
  sumValues,
} from '../model/arithmetic';
import { addDays } from '../model/calendar';
import { assertAgreement, callApi, sendWithDuplicates } from '../requests';
import { getFundedAmount, getInstallmentDueDate, reconcileLoans } from './loan-reconciliation';

const MAX_PENDING_LOANS = 12;
const PENDING_STATUSES = ['submitted', 'review', 'approved', 'listed', 'funded'];
const ADVANCE_TERMS = { tenor: 1, annualRate: 900, originationRate: 75, adminFee: 5000 };
/** Another step or the calendar can change a loan's status first. */
const STATUS_REFUSALS = ['loan_status_conflict', 'loan_already_handled'];
const DELINQUENT_DELAY_DAYS = 100;

async function prepareBorrowers(simulation) {
  const { environment, businesses, employees } = simulation;
  simulation.loans = new Map();
  for (const business of businesses) {
    const { docs } = await prepareApplication(environment, business, { product: 'invoice' });
    business.documentIds = { cash: docs.slice(0, 1), invoice: docs };
  }
  for (const [index, employee] of employees.entries()) {
    employee.employer = businesses[index];
    await hireEmployee(employee.employer, employee, 20_000_000);
  }
  businesses.at(-1).isDelinquent = true;
}

function formatTerms({ annualRate, originationRate, adminFee, insurance }) {
  const rates = {
    annualRate: formatRate(annualRate),
    originationRate: formatRate(originationRate),
  };
  return { ...rates, adminFee, insurance };
}

function trackLoan({ loans, random }, loan) {
  loans.set(loan.id, {
    ...loan,
    status: 'submitted',
    installments: calculateInstallments(loan),
    fundings: [],
    reconciledPaidCount: 0,
    manuallyPaidNos: new Set(),
    usesAutoPay: !loan.borrower.isDelinquent && random.drawBoolean(0.4),
  });
}

async function applyForLoan(step, borrower, product) {
  const { random } = step;
  const amount = random.drawAmount(5_000_000, 20_000_000, FUNDING_UNIT);
  const tenor = random.drawInteger(1, 4);
  const requestId = randomUUID();
  const invoice = product === 'invoice' && {
    invoiceNo: `INV-${step.index}`,
    clientName: 'PT Sumber Makmur',
    invoiceValue: 2 * amount,
    invoiceDue: addDays(step.today, 60),
  };
  const docs = borrower.documentIds[product];
  const body = { ...invoice, requestId, product, amount, tenor, docs, purpose: 'Stock' };
  const id = await sendWithDuplicates(
    step,
    async () => (await borrower.callRoute(loanRoutes.applyForLoan, { body })).id,
  );
  const terms = {
    annualRate: random.drawInteger(900, 1790),
    originationRate: random.drawInteger(75, 300),
    adminFee: random.drawInteger(0, 200_000),
    insurance: random.drawInteger(0, 50_000),
  };
  trackLoan(step, { ...terms, id, product, borrower, recipient: borrower, amount, tenor });
}

async function requestAdvance(step, employee) {
  const amount = step.random.drawAmount(FUNDING_UNIT, 3_000_000, FUNDING_UNIT);
  const { id } = await callApi(step, employee, employmentRoutes.requestAdvance, {
    body: { amount },
    allowedCodes: ['advance_limit_exceeded'],
  });
  await callApi(step, employee.employer, employmentRoutes.approveAdvance, { params: { id } });
  const parties = { borrower: employee.employer, recipient: employee };
  const terms = { ...ADVANCE_TERMS, insurance: amount / 1000 };
  trackLoan(step, { ...terms, ...parties, id, product: 'salary', amount });
}

function callLoanRoute(step, user, route, loan, { allowedCodes = [], ...input } = {}) {
  return callApi(step, user, route, {
    ...input,
    params: { id: loan.id },
    allowedCodes: [...STATUS_REFUSALS, ...allowedCodes],
  });
}

async function approveLoan(step, loan) {
  const reviewer = step.random.drawItem(step.reviewers);
  if (loan.status === 'submitted') {
    loan.status = 'review';
    await callLoanRoute(step, reviewer, loanReviewRoutes.startLoanReview, loan);
  }
  await callLoanRoute(step, reviewer, loanReviewRoutes.approveLoan, loan, {
    body: formatTerms(loan),
    allowedCodes: ['business_in_arrears'],
  });
  loan.approvalDate = step.today;
  loan.status = loan.product === 'salary' ? 'listed' : 'approved';
}

async function acceptOffer(step, loan) {
  await callLoanRoute(step, loan.borrower, loanRoutes.acceptLoanOffer, loan);
  loan.status = 'listed';
}

async function fundLoan(step, loan) {
  const investor = step.random.drawItem(step.investors.filter((user) => user !== loan.borrower));
  const neededAmount = Math.max(FUNDING_UNIT, loan.amount - getFundedAmount(loan));
  const amount = Math.min(neededAmount, step.random.drawAmount(500_000, 20_000_000, FUNDING_UNIT));
  await callLoanRoute(step, investor, fundingRoutes.fundLoan, loan, {
    body: { amount, acknowledgesRisk: true },
    debit: amount,
    allowedCodes: ['listing_closed', 'funding_exceeds_needed'],
  });
  loan.fundings.push({ investor, amount });
  step.model.moveMoney(investor.id, loan.id, amount);
  if (getFundedAmount(loan) === loan.amount) loan.status = 'funded';
}

async function disburseLoan(step, loan) {
  const reviewer = step.random.drawItem(step.reviewers);
  await callLoanRoute(step, reviewer, loanReviewRoutes.disburseLoan, loan, {
    allowedCodes: ['business_in_arrears', 'invoice_already_due'],
  });
  const fees = calculateLoanFees(loan);
  step.model.moveMoney(loan.id, 'fees', fees);
  step.model.moveMoney(loan.id, 'insurance', loan.insurance);
  step.model.moveMoney(loan.id, loan.recipient.id, loan.amount - fees - loan.insurance);
  Object.assign(loan, { status: 'disbursed', disbursementDate: step.today });
  step.countEvent(`${loan.product} loan disbursed`);
}

async function cancelLoan(step, loan) {
  if (step.random.drawBoolean()) {
    await callLoanRoute(step, loan.borrower, loanRoutes.withdrawLoan, loan);
  } else {
    const body = { reason: 'The documents are out of date.' };
    await callLoanRoute(step, step.reviewers[0], loanReviewRoutes.stopLoan, loan, { body });
  }
  loan.isCancelled = true;
}

function getNextInstallmentNo(loan) {
  return Math.max(loan.reconciledPaidCount, ...loan.manuallyPaidNos) + 1;
}

async function payInstallments(step, loan, route) {
  const installmentNo = getNextInstallmentNo(loan);
  const lastNo = route === loanRoutes.payOffLoan ? loan.tenor : installmentNo;
  const amount = sumValues(loan.installments.slice(installmentNo - 1, lastNo));
  const payment = await callLoanRoute(step, loan.borrower, route, loan, {
    body: { installmentNo },
    debit: amount,
    allowedCodes: ['installment_already_paid'],
  });
  assertAgreement(`repayment of loan ${loan.id}`, payment.amount, amount);
  for (let no = installmentNo; no <= lastNo; no += 1) {
    assert(!loan.manuallyPaidNos.has(no), `installment ${no} of loan ${loan.id} was paid twice`);
    loan.manuallyPaidNos.add(no);
  }
}

async function enableAutoPay(step, loan) {
  loan.isAutoPayEnabled = true;
  await callLoanRoute(step, loan.borrower, loanRoutes.enableAutoPay, loan);
}

function listLoans({ loans }, statuses) {
  return [...loans.values()].filter((loan) => !loan.isCancelled && statuses.includes(loan.status));
}

/** A loan on auto-pay is paid by hand only once it is due, so that the request races the sweep. */
function listRepayableLoans({ loans, today }) {
  return [...loans.values()].filter((loan) => {
    const installmentNo = getNextInstallmentNo(loan);
    if (!loan.disbursementDate || installmentNo > loan.tenor) return false;
    if (!loan.usesAutoPay && !loan.borrower.isDelinquent) return true;
    const delayDays = loan.borrower.isDelinquent ? DELINQUENT_DELAY_DAYS : 0;
    return addDays(getInstallmentDueDate(loan, installmentNo), delayDays) <= today;
  });
}

function listApplicants(simulation, users) {
  return listLoans(simulation, PENDING_STATUSES).length < MAX_PENDING_LOANS ? users : [];
}

function defineApplication(product) {
  return {
    weight: 1,
    listTargets: (simulation) => listApplicants(simulation, simulation.businesses),
    runStep: (step, borrower) => applyForLoan(step, borrower, product),
  };
}

function defineLoanAction(weight, statuses, runStep) {
  return { weight, listTargets: (simulation) => listLoans(simulation, statuses), runStep };
}

export const loanWorkload = {
  setUp: prepareBorrowers,
  reconcileRound: reconcileLoans,
  actions: {
    'apply for a cash loan': defineApplication('cash'),
    'apply for an invoice loan': defineApplication('invoice'),
    'request a salary advance': {
      weight: 1,
      listTargets: (simulation) => listApplicants(simulation, simulation.employees),
      runStep: requestAdvance,
    },
    'approve a loan': defineLoanAction(5, ['submitted', 'review'], approveLoan),
    'accept an offer': defineLoanAction(4, ['approved'], acceptOffer),
    'fund a loan': defineLoanAction(12, ['listed'], fundLoan),
    'disburse a loan': defineLoanAction(4, ['funded'], disburseLoan),
    'cancel a loan': defineLoanAction(1, PENDING_STATUSES, cancelLoan),
    'switch on auto-pay': {
      weight: 3,
      listTargets: (simulation) =>
        listLoans(simulation, ['disbursed', 'repaying', 'late']).filter(
          (loan) => loan.usesAutoPay && !loan.isAutoPayEnabled,
        ),
      runStep: enableAutoPay,
    },
    'repay an installment': {
      weight: 3,
      listTargets: listRepayableLoans,
      runStep: (step, loan) => payInstallments(step, loan, loanRoutes.repayInstallment),
    },
    'pay off a loan': {
      weight: 2,
      listTargets: listRepayableLoans,
      runStep: (step, loan) => payInstallments(step, loan, loanRoutes.payOffLoan),
    },
  },
};
