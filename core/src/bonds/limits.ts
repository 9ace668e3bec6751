export const BOND_TYPES = ['retail', 'savings', 'sukuk'] as const;
export type BondType = (typeof BOND_TYPES)[number];

/** The face value of one unit. Coupons are rounded per unit. */
export const BOND_UNIT = 1_000_000;
export const MAX_BOND_TENOR_MONTHS = 120;
/** Far above any real coupon. It catches a misplaced decimal point. */
export const MAX_COUPON_PERCENT = 25;
/** Orders are refunded if no allotment comes within this many days after the window closes. */
export const ALLOTMENT_TIMEOUT_DAYS = 14;
