import type { Routes } from '../api/route';

export const cardRoutes = {} as const satisfies Routes;
