/** The operator's accounts against which money moved outside the app is recorded. */
export const TREASURY_ACCOUNTS = [
  'card_settlement',
  'gold',
  'bonds',
  'fees',
  'insurance',
  'tax',
] as const;
export type TreasuryAccount = (typeof TREASURY_ACCOUNTS)[number];
