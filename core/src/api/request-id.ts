import type { RefusalCode } from '../refusals/catalog';
import { idSchema } from './schemas';

/**
 * A client-generated UUID for a request that creates a record. Resending it with the same input
 * returns the first record. Resending it with other input is refused.
 */
export const requestIdSchema = idSchema.optional();

/** After one of these refusals, a client needs a new `requestId` to create a second record. */
export const REQUEST_ID_REUSE_CODES: readonly RefusalCode[] = [
  'application_already_submitted',
  'card_already_created',
  'link_already_created',
];

/** True if the `record` that a `requestId` created has the same `fields` as the resent `input`. */
export function isSameRequest<Field extends string>(
  record: Record<NoInfer<Field>, unknown>,
  input: Partial<Record<NoInfer<Field>, unknown>>,
  fields: readonly Field[],
): boolean {
  return fields.every((field) => JSON.stringify(record[field]) === JSON.stringify(input[field]));
}
