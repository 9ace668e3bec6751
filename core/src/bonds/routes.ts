import type { Routes } from '../api/route';

export const bondRoutes = {} as const satisfies Routes;
