import type { TransferTermsInput } from '@bekal/core/transfers/inputs';
import type { Payee } from '@bekal/core/transfers/schemas';
import { useEffect, useState } from 'react';
import { getDraft, saveDraft, useUserData } from '@/store/user-data';

type DraftTerms = Partial<TransferTermsInput>;

const DRAFT_PAYEE_KEY = 'transfer-payee';

export function getTermsDraftKey(payeeId: string): string {
  return `transfer-terms:${payeeId}`;
}

export function saveTermsDraft(payeeId: string, terms: DraftTerms | undefined): void {
  saveDraft(getTermsDraftKey(payeeId), terms);
}

/** Only one transfer is drafted at a time, so this discards another payee's draft. */
export function setDraftPayee(payee: Payee): void {
  const previousPayee = getDraft<Payee>(DRAFT_PAYEE_KEY);
  if (previousPayee && previousPayee.id !== payee.id) saveTermsDraft(previousPayee.id, undefined);
  saveDraft(DRAFT_PAYEE_KEY, payee);
}

export function useTransferDraft(): { payee: Payee; terms: DraftTerms } | null {
  const drafts = useUserData((state) => state.drafts);
  const payee = drafts[DRAFT_PAYEE_KEY] as Payee | undefined;
  const terms = payee && (drafts[getTermsDraftKey(payee.id)] as DraftTerms | undefined);
  return payee && terms ? { payee, terms } : null;
}

/**
 * Counts how often the payee's draft was deleted. As a `key`, it empties a form that is still open
 * when its timed-out transfer turns out to have been sent.
 */
export function useDraftGeneration(payeeId: string): number {
  const [generation, setGeneration] = useState(0);
  useEffect(() => {
    const draftKey = getTermsDraftKey(payeeId);
    return useUserData.subscribe((state, previous) => {
      if (previous.drafts[draftKey] && !state.drafts[draftKey]) setGeneration((count) => count + 1);
    });
  }, [payeeId]);
  return generation;
}
