import type { Routes } from '../api/route';

export const reportRoutes = {} as const satisfies Routes;
