import type { Routes } from '../api/route';

export const treasuryRoutes = {} as const satisfies Routes;
