import type { Routes } from '../api/route';

export const homeRoutes = {} as const satisfies Routes;
