import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Cards: undefined;
    NewCard: undefined;
    Card: { id: string };
  }
}

export const cardsScreens = {} satisfies ScreenDefinitions;
