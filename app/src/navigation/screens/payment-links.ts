import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    PaymentsHub: undefined;
    PaymentLinks: undefined;
    NewPaymentLink: undefined;
    PaymentLink: { id: string };
  }
}

export const paymentLinksScreens = {} satisfies ScreenDefinitions;
