import type { NewLinkValues } from '@bekal/core/payment-links/routes';
import type { PaymentLink } from '@bekal/core/payment-links/schemas';
import { openScreen } from '@/navigation/actions';
import { getDraft, saveDraft } from '@/store/user-data';

/** A copy of a link has a draft of its own, so that it overwrites nothing the owner has typed. */
export function getLinkDraftKey(sourceId = 'new'): string {
  return `paymentLink.${sourceId}`;
}

/** Opens the form with the customer, amount, description and methods of `link` filled in. */
export function startLinkCopy(link: PaymentLink): void {
  const { id, amount, description, customerName, customerEmail, methods } = link;
  const values: Partial<NewLinkValues> = {
    amount,
    description,
    customerName,
    customerEmail,
    methods,
  };
  const draftKey = getLinkDraftKey(id);
  saveDraft(draftKey, getDraft(draftKey) ?? values);
  openScreen('NewPaymentLink', { sourceId: id });
}
