import type { DocumentSummary } from '@bekal/core/documents/routes';
import type { ApplicationInput } from '@bekal/core/loans/inputs';
import { openScreen } from '@/navigation/actions';
import { getDraft, saveDraft } from '@/store/user-data';

export const APPLICATION_DRAFT_KEY = 'loanApplication';
/** The form holds document ids. Their names and kinds are kept under this key. */
export const APPLICATION_DOCUMENTS_KEY = 'loanApplicationDocuments';

export function addApplicationDocument(document: DocumentSummary): void {
  saveDraft(APPLICATION_DOCUMENTS_KEY, [
    ...(getDraft<DocumentSummary[]>(APPLICATION_DOCUMENTS_KEY) ?? []),
    document,
  ]);
}

/** Opens the application form with `values` and `documents` filled in. A drafted purpose and statements are kept. */
export function startApplication(
  values: Partial<ApplicationInput>,
  documents: DocumentSummary[] = [],
): void {
  const { purpose = '', docs = [] } =
    getDraft<Partial<ApplicationInput>>(APPLICATION_DRAFT_KEY) ?? {};
  const draftedStatements = (getDraft<DocumentSummary[]>(APPLICATION_DOCUMENTS_KEY) ?? []).filter(
    ({ id, kind }) =>
      kind === 'statement' &&
      docs.includes(id) &&
      !documents.some((document) => document.id === id),
  );
  const allDocuments = [...draftedStatements, ...documents];
  saveDraft(APPLICATION_DOCUMENTS_KEY, allDocuments);
  saveDraft(APPLICATION_DRAFT_KEY, { purpose, ...values, docs: allDocuments.map(({ id }) => id) });
  openScreen('LoanApplication');
}
