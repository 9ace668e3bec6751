import type { Routes } from '../api/route';

export const reviewOverviewRoutes = {} as const satisfies Routes;
