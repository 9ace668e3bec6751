import type { Routes } from '../api/route';

export const autoFundingRoutes = {} as const satisfies Routes;
