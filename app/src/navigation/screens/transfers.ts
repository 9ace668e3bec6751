import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    SendMoney: { payeeId?: string } | undefined;
    Transfers: undefined;
    ScheduledTransfers: undefined;
    Transfer: { id: string };
    TransferOperations: undefined;
  }
}

export const transfersScreens = {} satisfies ScreenDefinitions;
