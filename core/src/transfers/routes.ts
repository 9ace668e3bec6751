import type { Routes } from '../api/route';

export const transferRoutes = {} as const satisfies Routes;
