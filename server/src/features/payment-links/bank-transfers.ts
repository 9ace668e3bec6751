import { getAmountDue } from '@bekal/core/payment-links/rules';
import type { DestinationFinder, PaymentDestination } from '../accounts/virtual-accounts';
import { recordLinkPayment } from './payments';
import { findLink, type LinkRecord } from './queries';

function createDestination(link: LinkRecord): PaymentDestination {
  return {
    name: link.businessName,
    amountDue: getAmountDue(link),
    creditPayment: (context, payment) =>
      recordLinkPayment(context, link.id, { ...payment, method: 'bank_transfer' }),
  };
}

/** Finds a link in any status, so that money which has arrived is never dropped. */
export const findLinkDestination: DestinationFinder = async (context, customerNo) => {
  const link = await findLink(context, 'customerNo', customerNo);
  return link && createDestination(link);
};

export const findOpenLinkDestination: DestinationFinder = async (context, customerNo) => {
  const link = await findLink(context, 'customerNo', customerNo);
  return link?.status === 'open' && link.methods.includes('bank_transfer')
    ? createDestination(link)
    : null;
};
