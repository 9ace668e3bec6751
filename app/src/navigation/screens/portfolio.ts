import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    InvestHub: undefined;
    Portfolio: undefined;
    AutoFunding: undefined;
    Funding: { id: string };
  }
}

export const portfolioScreens = {} satisfies ScreenDefinitions;
