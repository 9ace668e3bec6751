import type { DocumentSummary } from '@bekal/core/documents/routes';
import type { ApplicationInput } from '@bekal/core/loans/inputs';
import { suggestInvoiceTenor } from '@bekal/core/loans/rules';
import type { LoanDetail } from '@bekal/core/loans/schemas';
import { v4 as generateUuid } from 'uuid';
import { openScreen } from '@/navigation/actions';
import { getServerToday } from '@/store/connection';
import { getDraft, saveDraft } from '@/store/user-data';

export const APPLICATION_DRAFT_KEY = 'loanApplication';
/** The form holds document ids. Their names and kinds are kept under this key. */
const DOCUMENTS_KEY = 'loanApplicationDocuments';

/** Uploaded before this application, so taking it out must not delete the file. */
interface ReusedStatement extends Pick<DocumentSummary, 'id' | 'fileName'> {
  kind: 'statement';
  isReused: true;
}

export type ApplicationDocument = DocumentSummary | ReusedStatement;

function getApplicationDraft(): Partial<ApplicationInput> {
  return getDraft(APPLICATION_DRAFT_KEY) ?? {};
}

function getDocumentsById(): Record<string, ApplicationDocument> {
  return getDraft(DOCUMENTS_KEY) ?? {};
}

export function listApplicationDocuments(documentIds: string[]): ApplicationDocument[] {
  return documentIds.flatMap((id) => getDocumentsById()[id] ?? []);
}

export function addApplicationDocument(document: ApplicationDocument): void {
  saveDraft(DOCUMENTS_KEY, { ...getDocumentsById(), [document.id]: document });
}

export function clearApplication(): void {
  saveDraft(APPLICATION_DRAFT_KEY, undefined);
  saveDraft(DOCUMENTS_KEY, undefined);
}

/** Opens the application form on `product`. Every drafted answer is kept. */
export function resumeApplication(product: ApplicationInput['product']): void {
  saveDraft(APPLICATION_DRAFT_KEY, { ...getApplicationDraft(), product });
  openScreen('LoanApplication');
}

/** Opens the application form with `values` and `documents` filled in. A drafted purpose and statements are kept. */
export function startApplication(
  values: Partial<ApplicationInput>,
  documents: ApplicationDocument[] = [],
): void {
  const { purpose = '', docs = [] } = getApplicationDraft();
  const draftedStatements = listApplicationDocuments(docs).filter(
    ({ kind }) => kind === 'statement',
  );
  for (const document of documents) addApplicationDocument(document);
  saveDraft(APPLICATION_DRAFT_KEY, {
    requestId: generateUuid(),
    purpose,
    ...(values.invoiceDue && { tenor: suggestInvoiceTenor(values.invoiceDue, getServerToday()) }),
    ...values,
    docs: [...new Set([...draftedStatements, ...documents].map(({ id }) => id))],
  });
  openScreen('LoanApplication');
}

/** Starts a new application from the answers and documents of a rejected or cancelled one. */
export function restartApplication(loan: LoanDetail, product: ApplicationInput['product']): void {
  const answers = {
    product,
    amount: loan.amount,
    tenor: loan.tenor,
    purpose: loan.purpose ?? '',
    invoiceNo: loan.invoiceNo ?? undefined,
    clientName: loan.clientName ?? undefined,
    invoiceValue: loan.invoiceValue ?? undefined,
    invoiceDue: loan.invoiceDue ?? undefined,
  };
  startApplication(answers, loan.documents);
}
