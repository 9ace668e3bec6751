import type { Routes } from '../api/route';

export const employmentRoutes = {} as const satisfies Routes;
