import type { Routes } from '../api/route';

export const statementRoutes = {} as const satisfies Routes;
