import assert from 'node:assert/strict';
import { loanRoutes } from '@bekal/core/loans/routes';
import pMap from 'p-map';
import { calculateInvestorTotals, sumValues } from '../model/arithmetic';
import { addDays, addMonths } from '../model/calendar';
import { assertAgreement } from '../requests';

const SHORTEST_TIMEOUT_DAYS = 7;

export function getFundedAmount(loan) {
  return sumValues(loan.fundings.map((funding) => funding.amount));
}

export function getInstallmentDueDate(loan, installmentNo) {
  return addMonths(loan.disbursementDate, installmentNo);
}

function refundInvestors({ model, today, countEvent }, loan) {
  if (!loan.isCancelled) {
    const hasTimedOut =
      loan.approvalDate && addDays(loan.approvalDate, SHORTEST_TIMEOUT_DAYS) <= today;
    assert(hasTimedOut, `loan ${loan.id} was cancelled without a request or a timeout`);
    countEvent('loan expired');
  }
  for (const { investor, plan, amount } of loan.fundings) {
    model.moveMoney(loan.id, plan && !plan.isStopped ? plan.id : investor.id, amount);
    countEvent('funding refunded');
  }
}

/** Each paid installment needs an acknowledged request, or auto-pay and a due date that has come. */
function verifyPaidInstallments({ model, today, isNewDay, countEvent }, loan, paidCount) {
  for (let no = loan.reconciledPaidCount + 1; no <= loan.tenor; no += 1) {
    const subject = `installment ${no} of loan ${loan.id}`;
    const isAutoPayDue = loan.isAutoPayEnabled && getInstallmentDueDate(loan, no) <= today;
    if (loan.manuallyPaidNos.has(no)) {
      assert(no <= paidCount, `${subject} was acknowledged but is unpaid`);
    } else if (no <= paidCount) {
      assert(isAutoPayDue, `${subject} was paid without a request`);
      countEvent('installment auto-paid');
    } else if (isAutoPayDue && isNewDay && no === paidCount + 1) {
      model.recordShortfall(loan.borrower.id, loan.installments[no - 1]);
      countEvent('auto-pay short of money');
    }
  }
}

function payInvestors({ model }, loan, paidCount) {
  // Equal remainders are served in the order of the investors' ids.
  const investorIds = [...new Set(loan.fundings.map(({ investor }) => investor.id))].sort();
  const stakes = investorIds.map((id) =>
    getFundedAmount({ fundings: loan.fundings.filter(({ investor }) => investor.id === id) }),
  );
  const [totalsBefore, totalsAfter] = [loan.reconciledPaidCount, paidCount].map((count) => {
    const repaidAmount = sumValues(loan.installments.slice(0, count));
    return calculateInvestorTotals(stakes, repaidAmount, sumValues(loan.installments));
  });
  for (const [index, investorId] of investorIds.entries()) {
    model.moveMoney(loan.borrower.id, investorId, totalsAfter[index].net - totalsBefore[index].net);
    model.moveMoney(loan.borrower.id, 'tax', totalsAfter[index].tax - totalsBefore[index].tax);
  }
  loan.reconciledPaidCount = paidCount;
}

async function reconcileLoan(simulation, loan) {
  const { status, fundedAmount, paidInstallmentCount } = await loan.borrower.callRoute(
    loanRoutes.getLoan,
    { params: { id: loan.id } },
  );
  assertAgreement(`funded amount of loan ${loan.id}`, fundedAmount, getFundedAmount(loan));
  if (loan.isCancelled) assertAgreement(`status of loan ${loan.id}`, status, 'cancelled');
  if (status === 'cancelled') refundInvestors(simulation, loan);
  if (loan.disbursementDate) {
    assertAgreement(`remainder of loan ${loan.id}`, simulation.model.getBalance(loan.id), 0);
    verifyPaidInstallments(simulation, loan, paidInstallmentCount);
    payInvestors(simulation, loan, paidInstallmentCount);
  }

  if (status !== loan.status && ['late', 'defaulted', 'paid'].includes(status))
    simulation.countEvent(`loan ${status}`);
  loan.status = status;
  if (status === 'cancelled' || status === 'paid') simulation.loans.delete(loan.id);
}

/** A loan that changes although it is idle shows as a difference in its borrower's balance. */
function isIdle(loan, today) {
  const nextNo = loan.reconciledPaidCount + 1;
  return (
    loan.disbursementDate &&
    !loan.manuallyPaidNos.has(nextNo) &&
    getInstallmentDueDate(loan, nextNo) > today
  );
}

export async function reconcileLoans(simulation) {
  const loans = [...simulation.loans.values()].filter((loan) => !isIdle(loan, simulation.today));
  await pMap(loans, (loan) => reconcileLoan(simulation, loan), { concurrency: 16 });
}
