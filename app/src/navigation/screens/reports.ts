import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Reports: undefined;
  }
}

export const reportsScreens = {} satisfies ScreenDefinitions;
