import { getInstallmentStatus } from '@bekal/core/loans/arrears';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';
import { prepareQuery, type Bind } from '../../platform/database/prepared-query';
import { DOCUMENT_SUMMARY_COLUMNS } from '../documents/storage';
import { deriveLoanFields } from './queries';
import type { LoanRow } from './tables';

const selectDocuments = prepareQuery((db, bind: Bind<LoanRow>) =>
  db
    .selectFrom('documents')
    .innerJoin('loanDocuments', 'loanDocuments.documentId', 'documents.id')
    .select(DOCUMENT_SUMMARY_COLUMNS)
    .where('loanId', '=', bind('id'))
    .orderBy('id'),
);

const selectInstallments = prepareQuery((db, bind: Bind<LoanRow>) =>
  db.selectFrom('installments').selectAll().where('loanId', '=', bind('id')).orderBy('no'),
);

const selectRepayments = prepareQuery((db, bind: Bind<LoanRow>) =>
  db
    .selectFrom('repayments')
    .selectAll()
    .where('loanId', '=', bind('id'))
    .orderBy('firstInstallmentNo'),
);

const selectEvents = prepareQuery((db, bind: Bind<LoanRow>) =>
  db
    .selectFrom('loanEvents')
    .select(['action', 'status', 'at'])
    .where('loanId', '=', bind('id'))
    .orderBy('id'),
);

export async function loadLoanDetail(context: DatabaseContext, loan: LoanRow): Promise<LoanDetail> {
  const { db } = context;
  const today = getToday(context.clock);
  const installments = loan.disbursedAt ? await selectInstallments(db, loan) : [];
  return {
    ...deriveLoanFields(context, loan),
    documents: await selectDocuments(db, loan),
    installments: installments.map((installment) => ({
      ...installment,
      status: getInstallmentStatus(installment, today),
    })),
    repayments: loan.paidInstallmentCount > 0 ? await selectRepayments(db, loan) : [],
    events: await selectEvents(db, loan),
  };
}
