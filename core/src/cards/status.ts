import type { TransitionTable } from '../status/transitions';

export const CARD_STATUSES = ['active', 'frozen', 'deleted'] as const;
export type CardStatus = (typeof CARD_STATUSES)[number];
export type CardAction = 'freeze' | 'unfreeze' | 'delete';

/** Repeating an action keeps its result, so a retry after a timeout succeeds. */
export const CARD_TRANSITIONS: TransitionTable<CardStatus, CardAction> = {
  active: { freeze: 'frozen', unfreeze: 'active', delete: 'deleted' },
  frozen: { freeze: 'frozen', unfreeze: 'active', delete: 'deleted' },
  deleted: { delete: 'deleted' },
};
