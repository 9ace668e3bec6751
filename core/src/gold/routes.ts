import type { Routes } from '../api/route';

export const goldRoutes = {} as const satisfies Routes;
