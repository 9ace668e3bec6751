import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Gold: undefined;
    GoldOperations: undefined;
  }
}

export const goldScreens = {} satisfies ScreenDefinitions;
