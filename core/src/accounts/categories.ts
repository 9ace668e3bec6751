import type { TargetType } from '../api/targets';

/** Every reason for a ledger entry, mapped to the type of record that its journal refers to. */
export const ENTRY_TARGET_TYPES = {
  deposit: 'account',
  transfer: 'transfer',
  transfer_refund: 'transfer',
  transfer_settlement: 'transfer',
  payment_link: 'payment_link',
  loan_proceeds: 'loan',
  loan_repayment: 'loan',
  salary_advance: 'advance',
  card_top_up: 'card',
  card_withdrawal: 'card',
  card_purchase: 'card',
  card_refund: 'card',
  funding: 'funding',
  funding_refund: 'funding',
  funding_payout: 'funding',
  plan_reserve: 'auto_plan',
  plan_release: 'auto_plan',
  gold_purchase: 'gold',
  gold_sale: 'gold',
  bond_reserve: 'bond_order',
  bond_release: 'bond_order',
  bond_purchase: 'bond_order',
  bond_coupon: 'bond_order',
  bond_maturity: 'bond_order',
  operator_adjustment: 'operations',
} as const satisfies Record<string, TargetType>;

export type EntryCategory = keyof typeof ENTRY_TARGET_TYPES;
export const ENTRY_CATEGORIES = Object.keys(ENTRY_TARGET_TYPES) as EntryCategory[];
