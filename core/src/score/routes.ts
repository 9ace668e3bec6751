import type { Routes } from '../api/route';

export const scoreRoutes = {} as const satisfies Routes;
