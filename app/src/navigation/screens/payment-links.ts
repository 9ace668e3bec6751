import { ACCESS } from '@bekal/core/api/access';
import { NewPaymentLinkScreen } from '@/screens/business/payment-links/NewPaymentLinkScreen';
import { PaymentLinkListScreen } from '@/screens/business/payment-links/PaymentLinkListScreen';
import { PaymentLinkScreen } from '@/screens/business/payment-links/PaymentLinkScreen';
import { PaymentsHubScreen } from '@/screens/business/payments/PaymentsHubScreen';
import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    PaymentsHub: undefined;
    PaymentLinks: undefined;
    /** `sourceId` is the link whose customer is billed again. */
    NewPaymentLink: { sourceId?: string } | undefined;
    PaymentLink: { id: string };
  }
}

const access = ACCESS.verifiedBusiness;

export const paymentLinksScreens = {
  PaymentsHub: { component: PaymentsHubScreen, path: 'payments', access },
  PaymentLinks: { component: PaymentLinkListScreen, path: 'payment-links', access },
  NewPaymentLink: { component: NewPaymentLinkScreen, path: 'payment-links/new', access },
  PaymentLink: { component: PaymentLinkScreen, path: 'payment-links/:id', access },
} satisfies Partial<ScreenDefinitions>;
