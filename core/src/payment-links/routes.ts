import type { Routes } from '../api/route';

export const paymentLinkRoutes = {} as const satisfies Routes;
