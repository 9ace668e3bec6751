import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    CreditScore: undefined;
  }
}

export const scoreScreens = {} satisfies ScreenDefinitions;
