import type { Band } from '../score/bands';

export const RISK_PREFERENCES = ['low', 'medium', 'high'] as const;
export type RiskPreference = (typeof RISK_PREFERENCES)[number];

/** A plan takes the grades from A to this one. */
export const LOWEST_GRADES: Record<RiskPreference, Band> = { low: 'B', medium: 'C', high: 'E' };

/** The bounds of a plan's target band, as true yields in percent a year. */
export const MIN_TARGET_YIELD = '4';
export const MAX_TARGET_YIELD = '14';

/** The most that one loan receives, as a percentage of the plan's amount. */
export const MAX_LOAN_SHARE = '10';
