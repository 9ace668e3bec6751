import { z } from 'zod';

/** The kinds of record that a notification or an activity row opens. */
const TARGET_TYPES = [
  'account',
  'verification',
  'security',
  'loan',
  /** An investor's position in a loan. Its id is the loan's id. */
  'funding',
  'employment',
  'advance',
  'transfer',
  'card',
  'payment_link',
  'auto_plan',
  'gold',
  'bond_order',
  'operations',
] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const targetSchema = z.object({ type: z.enum(TARGET_TYPES), id: z.string().nullable() });
export type Target = z.output<typeof targetSchema>;
