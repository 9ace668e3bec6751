import { loanRoutes } from '@bekal/core/loans/routes';
import { resolveTerms, simulateLoan } from '@bekal/core/loans/simulation';
import { implementRoute, type Feature } from '../../feature';
import type { DatabaseContext, TransactionContext } from '../../platform/context';
import { runInTransaction } from '../../platform/database/transaction';
import { readUnreadStatements } from '../statements/reading';
import { renderAgreement } from './application/agreement';
import { cancelLoan, loanExpirySweep } from './application/cancellation';
import { openListing } from './application/listing';
import { submitApplication } from './application/submission';
import { getBorrowerSummary, listUpcomingInstallments } from './borrower-summary';
import { loadLoanDetail } from './detail';
import { loanEventAnnouncementSweep, payoutAnnouncementSweep } from './funding/announcements';
import { loanLedgerChecks } from './ledger-checks';
import { getLoan, listBorrowerLoans, lockLoan, requireBorrower } from './queries';
import { autoPaySweep, setAutoPay } from './repayment/auto-pay';
import { delinquencySweep } from './repayment/delinquency';
import { renderReceipt } from './repayment/receipt';
import { reminderSweep } from './repayment/reminders';
import { payInstallments } from './repayment/repayment';
import type { LoanRow } from './tables';
import { requireNextStatus } from './transition';

async function getOwnLoan(
  context: DatabaseContext,
  userId: string,
  loanId: string,
): Promise<LoanRow> {
  return requireBorrower(await getLoan(context, loanId), userId);
}

async function lockOwnLoan(
  context: TransactionContext,
  userId: string,
  loanId: string,
): Promise<LoanRow> {
  return requireBorrower(await lockLoan(context, loanId), userId);
}

export const loansFeature: Feature = {
  ledgerChecks: loanLedgerChecks,
  // Auto-pay runs first, so that downtime on a due date does not make a covered loan late.
  sweeps: [
    autoPaySweep,
    delinquencySweep,
    reminderSweep,
    loanExpirySweep,
    payoutAnnouncementSweep,
    loanEventAnnouncementSweep,
  ],
  routes: [
    implementRoute(loanRoutes.simulateLoan, ({ body }) =>
      simulateLoan({ ...body, ...resolveTerms(body) }),
    ),

    implementRoute(loanRoutes.applyForLoan, async ({ context, user, body }) => {
      await readUnreadStatements(context, user.id, body.docs);
      const loan = await runInTransaction(context, (transaction) =>
        submitApplication(transaction, user.id, body),
      );
      return loadLoanDetail(context, loan);
    }),

    implementRoute(loanRoutes.listLoans, ({ context, user, query }) =>
      listBorrowerLoans(context, user.id, query),
    ),

    implementRoute(loanRoutes.getBorrowerSummary, ({ context, user }) =>
      getBorrowerSummary(context, user.id),
    ),

    implementRoute(loanRoutes.listUpcomingInstallments, async ({ context, user }) => ({
      items: await listUpcomingInstallments(context, user.id),
    })),

    implementRoute(loanRoutes.getLoan, async ({ context, user, params }) =>
      loadLoanDetail(context, await getOwnLoan(context, user.id, params.id)),
    ),

    implementRoute(loanRoutes.downloadDraftAgreement, async ({ context, user, params }) => {
      const loan = await getOwnLoan(context, user.id, params.id);
      requireNextStatus(context, loan, 'list');
      return renderAgreement(context, loan, 'draft');
    }),

    implementRoute(loanRoutes.acceptLoanOffer, async ({ context, user, params }) => {
      const loan = await lockOwnLoan(context, user.id, params.id);
      return loadLoanDetail(context, await openListing(context, loan));
    }),

    implementRoute(loanRoutes.withdrawLoan, ({ context, user, params }) =>
      runInTransaction(context, async (transaction) => {
        const loan = await lockOwnLoan(transaction, user.id, params.id);
        const cause = loan.status === 'approved' ? 'offer_declined' : 'withdrawn';
        return loadLoanDetail(transaction, await cancelLoan(transaction, loan, { cause }));
      }),
    ),

    implementRoute(loanRoutes.repayInstallment, async ({ context, user, params, body }) => {
      const loan = await lockOwnLoan(context, user.id, params.id);
      return payInstallments(context, loan, {
        firstInstallmentNo: body.installmentNo,
        lastInstallmentNo: body.installmentNo,
        isAutomatic: false,
      });
    }),

    implementRoute(loanRoutes.payOffLoan, async ({ context, user, params, body }) => {
      const loan = await lockOwnLoan(context, user.id, params.id);
      return payInstallments(context, loan, {
        firstInstallmentNo: body.installmentNo,
        lastInstallmentNo: loan.tenor,
        isAutomatic: false,
      });
    }),

    implementRoute(loanRoutes.downloadLoanReceipt, async ({ context, user, params, language }) => {
      const loan = await getOwnLoan(context, user.id, params.id);
      return renderReceipt(context, loan, params.installmentNo, language);
    }),

    implementRoute(loanRoutes.enableAutoPay, async ({ context, user, params }) => {
      const loan = await lockOwnLoan(context, user.id, params.id);
      return loadLoanDetail(context, await setAutoPay(context, loan, true));
    }),

    implementRoute(loanRoutes.disableAutoPay, ({ context, user, params }) =>
      runInTransaction(context, async (transaction) => {
        const loan = await lockOwnLoan(transaction, user.id, params.id);
        return loadLoanDetail(transaction, await setAutoPay(transaction, loan, false));
      }),
    ),
  ],
};
