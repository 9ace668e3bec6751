import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  calculateChangePercent,
  calculateSpreadPercent,
  checkGoldPriceJump,
  checkQuoteExpiry,
} from '../src/gold/prices';
import {
  applyGoldTrade,
  checkGoldOrder,
  EMPTY_GOLD_HOLDING,
  priceGoldOrder,
  valueGoldHolding,
} from '../src/gold/trades';

const PRICES = { buyPrice: 1_200_000, sellPrice: 1_164_000 };
const SMALL_HOLDING = { grams: '0.0008', cost: 960 };

describe('pricing', () => {
  test.each([
    { side: 'buy', idr: 171_000, grams: '0.1425', movedAmount: 171_000 },
    { side: 'buy', idr: 1000, grams: '0.0008', movedAmount: 960 },
    { side: 'buy', idr: 1080, grams: '0.0009', movedAmount: 1080 },
    { side: 'sell', idr: 1163, grams: '0.0009', movedAmount: 1047 },
  ])('$side $idr trades $grams g for $movedAmount', ({ side, idr, grams, movedAmount }) => {
    expect(priceGoldOrder({ side, idr }, PRICES, EMPTY_GOLD_HOLDING)).toMatchObject({
      grams,
      idr: movedAmount,
    });
  });

  test('a purchase rounds its cost up', () => {
    const prices = { buyPrice: 1_200_001, sellPrice: 1_164_000 };
    expect(priceGoldOrder({ side: 'buy', idr: 1000 }, prices, EMPTY_GOLD_HOLDING).idr).toBe(961);
  });

  test('the spread is a share of the buy price', () => {
    expect(calculateSpreadPercent(PRICES)).toBe('3.00');
  });

  test('a fall that rounds to zero has no sign', () => {
    expect(calculateChangePercent(1_200_000, 1_199_999)).toBe('0.00');
  });

  test('a sale realizes its gain against the average cost', () => {
    const holding = { grams: '2.0000', cost: 2_000_000 };
    const sale = priceGoldOrder({ side: 'sell', idr: 582_000 }, PRICES, holding);
    expect(applyGoldTrade(holding, sale)).toEqual({
      holding: { grams: '1.5000', cost: 1_500_000 },
      realizedGain: 82_000,
    });
  });
});

describe('limits', () => {
  test('999 is below the minimum', () => {
    expect(checkGoldOrder({ side: 'buy', idr: 999 }, PRICES, EMPTY_GOLD_HOLDING)).toMatchObject({
      code: 'gold_below_minimum',
      figures: { minimum: 1000 },
    });
  });

  test('the minimum rises when 1,000 would buy no gold', () => {
    const prices = { buyPrice: 12_000_000, sellPrice: 11_000_000 };
    expect(checkGoldOrder({ side: 'buy', idr: 1000 }, prices, EMPTY_GOLD_HOLDING).figures).toEqual({
      minimum: 1200,
    });
  });

  test('selling all is free of the minimum', () => {
    expect(checkGoldOrder({ side: 'sell', sellAll: true }, PRICES, SMALL_HOLDING)).toBeNull();
  });

  test('a sale cannot exceed the grams held', () => {
    expect(checkGoldOrder({ side: 'sell', idr: 1048 }, PRICES, SMALL_HOLDING).code).toBe(
      'gold_exceeds_holding',
    );
  });

  test.each([
    { now: '2027-01-07T03:01:00.000Z', code: undefined },
    { now: '2027-01-07T03:01:00.001Z', code: 'gold_quote_expired' },
  ])('a quote that expires at 03:01:00 gives $code at $now', ({ now, code }) => {
    expect(checkQuoteExpiry('2027-01-07T03:01:00.000Z', now)?.code).toBe(code);
  });

  test.each([
    { buyPrice: 1_320_000, sellPrice: 1_164_000, needsConfirmation: false },
    { buyPrice: 1_320_001, sellPrice: 1_164_000, needsConfirmation: true },
    { buyPrice: 1_200_000, sellPrice: 116_400, needsConfirmation: true },
  ])('a move to $buyPrice and $sellPrice needs confirmation: $needsConfirmation', (next) => {
    expect(checkGoldPriceJump(PRICES, next) !== null).toBe(next.needsConfirmation);
  });
});

describe('any run of trades at fixed prices', () => {
  const PARAMETERS = { seed: 20270107, numRuns: 500 };
  // A spread of 0 leaves rounding as the only protection.
  const pricesArbitrary = fc
    .tuple(fc.integer({ min: 10_000, max: 20_000_000 }), fc.constantFrom(0, 0, 1, 36_000))
    .map(([sellPrice, spread]) => ({ sellPrice, buyPrice: sellPrice + spread }));
  const amountArbitrary = fc.oneof(
    fc.integer({ min: 1000, max: 3000 }),
    fc.integer({ min: 1000, max: 2_000_000_000 }),
  );
  const ordersArbitrary = fc.array(
    fc.oneof(
      {
        weight: 9,
        arbitrary: fc.record({ side: fc.constantFrom('buy', 'sell'), idr: amountArbitrary }),
      },
      { weight: 1, arbitrary: fc.constant({ side: 'sell', sellAll: true }) },
    ),
    { maxLength: 40, size: 'max' },
  );

  function runOrders(orders, prices) {
    const totals = { holding: EMPTY_GOLD_HOLDING, cashChange: 0, realizedGain: 0 };
    for (const order of orders) {
      if (checkGoldOrder(order, prices, totals.holding)) continue;
      const trade = priceGoldOrder(order, prices, totals.holding);
      const { holding, realizedGain } = applyGoldTrade(totals.holding, trade);
      totals.holding = holding;
      totals.cashChange += trade.side === 'buy' ? -trade.idr : trade.idr;
      totals.realizedGain += realizedGain;
    }
    return totals;
  }

  test('makes no money', () => {
    fc.assert(
      fc.property(ordersArbitrary, pricesArbitrary, (orders, prices) => {
        const { holding, cashChange } = runOrders(orders, prices);
        expect(cashChange + valueGoldHolding(holding, prices.sellPrice).value).toBeLessThanOrEqual(
          0,
        );
      }),
      PARAMETERS,
    );
  });

  test('accounts for every rupiah as cost or realized gain', () => {
    fc.assert(
      fc.property(ordersArbitrary, pricesArbitrary, (orders, prices) => {
        const { holding, cashChange, realizedGain } = runOrders(orders, prices);
        expect(realizedGain - holding.cost).toBe(cashChange);
      }),
      PARAMETERS,
    );
  });

  test('never charges more than the amount ordered', () => {
    fc.assert(
      fc.property(amountArbitrary, pricesArbitrary, (idr, prices) => {
        expect(
          priceGoldOrder({ side: 'buy', idr }, prices, EMPTY_GOLD_HOLDING).idr,
        ).toBeLessThanOrEqual(idr);
      }),
      PARAMETERS,
    );
  });
});
