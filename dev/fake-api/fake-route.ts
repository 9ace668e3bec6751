import type { ParsedRouteInput, Route, RouteResponse } from '@bekal/core/api/route';
import type { Page } from '@bekal/core/api/schemas';
import type { Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Refusal } from '@bekal/core/refusals/refusal';
import type { Profile } from '@bekal/core/users/routes';

/** What every part of the fake shares: one user and that user's balance. */
export interface FakeState {
  profile: Profile;
  balance: Rupiah;
  getNow(): Instant;
}

export class FakeRefusalError extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(`request refused with code ${refusal.code}`);
    this.refusal = refusal;
  }
}

export interface FakeRoute {
  route: Route;
  handleRequest(input: object): unknown;
}

/** Creates one feature's routes. It keeps that feature's records in its own closure. */
export type FakeModule = (state: FakeState) => FakeRoute[];

export function fakeRoute<R extends Route>(
  route: R,
  handleRequest: (
    input: ParsedRouteInput<R>,
  ) => R['kind'] extends 'download' ? ArrayBuffer : RouteResponse<R>,
): FakeRoute {
  return { route, handleRequest };
}

/** Enforces the result of a `check…` rule from core. */
export function enforceRule(refusal: Refusal | null): void {
  if (refusal) throw new FakeRefusalError(refusal);
}

/** The fake returns every list as a single page. */
export function createPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function requireRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new FakeRefusalError({ code: 'not_found' });
  return record;
}

export function debitBalance(state: FakeState, amount: Rupiah): void {
  if (amount > state.balance)
    throw new FakeRefusalError({
      code: 'insufficient_balance',
      figures: { missingAmount: amount - state.balance },
    });
  state.balance -= amount;
}

/** The id of the first record of every kind, so that any `:id` screen can be opened with it. */
export const SAMPLE_ID = '00000000-0000-4000-8000-000000000001';
