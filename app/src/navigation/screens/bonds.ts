import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Bonds: undefined;
    BondOrder: { id: string };
    BondOperations: undefined;
  }
}

export const bondsScreens = {} satisfies ScreenDefinitions;
