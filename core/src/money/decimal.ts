import { Decimal as BaseDecimal } from 'decimal.js';

/** Exact decimal arithmetic for rates, grams and two-decimal figures. Rounds half up. */
export const ExactDecimal = BaseDecimal.clone({
  precision: 40,
  rounding: BaseDecimal.ROUND_HALF_UP,
});
export type Decimal = BaseDecimal;

/** An exact decimal as the API and the database carry it, such as `"839583.33"`. */
export type DecimalString = string;
