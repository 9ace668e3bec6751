import type { Figures } from '@bekal/core/i18n/language';
import type { RefusalCode } from '@bekal/core/refusals/catalog';
import type { Refusal } from '@bekal/core/refusals/refusal';

/** Rolls back the current transaction and becomes a `{code, message}` response. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor(code: RefusalCode, figures?: Figures, field?: string) {
    super(`request refused with code ${code}`);
    this.refusal = { code, figures, field };
  }
}

export function isRefusalError(error: unknown, code: RefusalCode): error is RefusalError {
  return error instanceof RefusalError && error.refusal.code === code;
}

/** Enforces the result of a `check…` rule from core. */
export function throwIfRefused(refusal: Refusal | null): void {
  if (refusal) throw new RefusalError(refusal.code, refusal.figures, refusal.field);
}

/** Refuses with 404. A query that filters by owner thereby hides other users' records. */
export function requireFound<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new RefusalError('not_found');
  return row;
}
