import { ExactDecimal, type DecimalString } from '../money/decimal';
import type { Refusal } from '../refusals/refusal';
import { MAX_TARGET_YIELD, MIN_TARGET_YIELD } from './limits';

export const YIELD_BAND_FIELDS = ['minYield', 'maxYield'] as const;

export function checkYieldBand(band: {
  minYield: DecimalString;
  maxYield: DecimalString;
}): Refusal | null {
  const field = YIELD_BAND_FIELDS.find((name) => {
    const targetYield = new ExactDecimal(band[name]);
    return targetYield.lt(MIN_TARGET_YIELD) || targetYield.gt(MAX_TARGET_YIELD);
  });
  if (field) return { code: 'target_yield_out_of_range', field };
  return new ExactDecimal(band.maxYield).lt(band.minYield)
    ? { code: 'target_yields_reversed', field: 'maxYield' }
    : null;
}
