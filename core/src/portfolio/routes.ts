import type { Routes } from '../api/route';

export const portfolioRoutes = {} as const satisfies Routes;
