import type { ScreenDefinitions } from '../params';

declare module '../params' {
  interface ScreenParams {
    Employees: undefined;
    Employee: { id: string };
    Advances: undefined;
    Advance: { id: string };
  }
}

export const employmentScreens = {} satisfies ScreenDefinitions;
