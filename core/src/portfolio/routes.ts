import { z } from 'zod';
import type { Routes } from '../api/route';
import { rupiahSchema } from '../api/schemas';

export const PRINCIPAL_STATES = ['undisbursed', 'current', 'late', 'defaulted'] as const;

/** An investor's outstanding principal, by the state of the loan. */
const loanPrincipalSchema = z.record(z.enum(PRINCIPAL_STATES), rupiahSchema);
export type LoanPrincipal = z.output<typeof loanPrincipalSchema>;

export const portfolioRoutes = {} as const satisfies Routes;
