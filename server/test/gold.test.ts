import { auditRoutes } from '@bekal/core/audit/routes';
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from '@bekal/core/dates/calendar';
import { goldRoutes } from '@bekal/core/gold/routes';
import { createDesk } from '@bekal/dev/desk/desk';
import { DEFAULT_GOLD_PRICES, setGoldPrices, tradeGold } from '@bekal/dev/scenarios/gold';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { beforeEach, describe, expect, test } from 'vitest';
import { listGoldValuesAt, sumRealizedGoldGain } from '../src/features/gold/position';
import { getOutcomes, startTestEnvironment } from './support/environment';

const BALANCE = 10_000_000;
const HIGHER_PRICES = { buyPrice: 1_300_000, sellPrice: 1_260_000 };
const BUY_ONE_GRAM = { side: 'buy', idr: 1_200_000 };
const SELL_ALL = { side: 'sell', sellAll: true };

const environment = await startTestEnvironment();
const { clock, context } = environment;
const reviewer = await getDefaultReviewer(environment);
let investor;

beforeEach(async () => {
  await setGoldPrices(environment);
  investor = await createUser(environment, { role: 'investor', balance: BALANCE });
});

function advanceBy(durationMs) {
  return clock.advanceTo(addMilliseconds(clock.getNow(), durationMs));
}

function createQuote() {
  return investor.callRoute(goldRoutes.createGoldQuote);
}

function sendTrade(quote, order) {
  return investor.sendRequest(goldRoutes.tradeGold, { body: { ...order, quoteId: quote.id } });
}

async function getHolding() {
  return (await investor.callRoute(goldRoutes.getGoldOverview)).holding;
}

describe('trades', () => {
  test('a purchase of 1,000 adds 0.0008 g and takes 960', async () => {
    await tradeGold(investor, { side: 'buy', idr: 1000 });
    expect(await getHolding()).toEqual({ grams: '0.0008', cost: 960, value: 931, gain: -29 });
    expect(await investor.getBalance()).toBe(BALANCE - 960);
  });

  test('buying 1,080 and selling 1,163 pays back 1,047', async () => {
    await tradeGold(investor, { side: 'buy', idr: 1080 });
    expect(await tradeGold(investor, { side: 'sell', idr: 1163 })).toMatchObject({
      grams: '0.0009',
      idr: 1047,
      gramsAfter: '0.0000',
    });
    expect(await investor.getBalance()).toBe(BALANCE - 33);
  });

  test('selling all empties a holding that is worth less than the minimum', async () => {
    await tradeGold(investor, { side: 'buy', idr: 1000 });
    expect((await tradeGold(investor, SELL_ALL)).idr).toBe(931);
    expect(await getHolding()).toEqual({ grams: '0.0000', cost: 0, value: 0, gain: 0 });
  });

  test.each([
    [{ side: 'buy', idr: 999 }, 'gold_below_minimum'],
    [{ side: 'buy', idr: 2 * BALANCE }, 'insufficient_balance'],
    [{ side: 'buy' }, 'field_required'],
    [{ side: 'buy', sellAll: true }, 'field_invalid'],
    [SELL_ALL, 'gold_not_held'],
  ])('the order %j is refused as %s', async (order, code) => {
    expect((await sendTrade(await createQuote(), order)).body.code).toBe(code);
  });

  test('two parallel sales cannot exceed the holding together', async () => {
    await tradeGold(investor, BUY_ONE_GRAM);
    const quotes = [await createQuote(), await createQuote()];
    const responses = await Promise.all(
      quotes.map((quote) => sendTrade(quote, { side: 'sell', idr: 800_000 })),
    );
    expect(getOutcomes(responses)).toEqual(['gold_exceeds_holding', 'ok']);
  });

  test('the block after a PIN reset stops purchases but not sales', async () => {
    await tradeGold(investor, BUY_ONE_GRAM);
    const paymentsBlockedUntil = addMilliseconds(clock.getNow(), HOUR_MS);
    await context.db
      .updateTable('users')
      .set({ paymentsBlockedUntil })
      .where('id', '=', investor.id)
      .execute();
    expect((await sendTrade(await createQuote(), BUY_ONE_GRAM)).body.code).toBe('payments_blocked');
    expect((await sendTrade(await createQuote(), SELL_ALL)).status).toBe(200);
  });

  test('the history pages from the newest trade', async () => {
    const purchase = await tradeGold(investor, BUY_ONE_GRAM);
    const sale = await tradeGold(investor, SELL_ALL);
    const firstPage = await investor.callRoute(goldRoutes.listGoldTrades, { query: { limit: 1 } });
    const secondPage = await investor.callRoute(goldRoutes.listGoldTrades, {
      query: { cursor: firstPage.nextCursor },
    });
    expect([...firstPage.items, ...secondPage.items]).toEqual([sale, purchase]);
  });

  test("another user's trade is not found", async () => {
    const { id } = await tradeGold(investor, BUY_ONE_GRAM);
    const owner = await createUser(environment, { role: 'business' });
    expect((await owner.sendRequest(goldRoutes.getGoldTrade, { params: { id } })).status).toBe(404);
  });
});

describe('quotes', () => {
  test('a quote keeps its price after a new one is published', async () => {
    const quote = await createQuote();
    await setGoldPrices(environment, HIGHER_PRICES);
    expect((await sendTrade(quote, BUY_ONE_GRAM)).body.pricePerGram).toBe(1_200_000);
  });

  test('a quote aged 61 seconds is refused', async () => {
    const quote = await createQuote();
    await advanceBy(61 * SECOND_MS);
    expect((await sendTrade(quote, BUY_ONE_GRAM)).body.code).toBe('gold_quote_expired');
  });

  test('one quote serves one of two parallel trades', async () => {
    const quote = await createQuote();
    const responses = await Promise.all([1, 2].map(() => sendTrade(quote, BUY_ONE_GRAM)));
    expect(getOutcomes(responses)).toEqual(['gold_quote_used', 'ok']);
  });

  test('a refused trade leaves its quote usable', async () => {
    const quote = await createQuote();
    await sendTrade(quote, { side: 'buy', idr: 2 * BALANCE });
    expect((await sendTrade(quote, BUY_ONE_GRAM)).status).toBe(200);
  });

  test("another user's quote is not found", async () => {
    const owner = await createUser(environment, { role: 'business' });
    const quote = await owner.callRoute(goldRoutes.createGoldQuote);
    expect((await sendTrade(quote, BUY_ONE_GRAM)).status).toBe(404);
  });

  test.each([
    [23.9, 'ok'],
    [24.1, 'gold_trading_paused'],
  ])('a price aged %d hours gives %s', async (ageHours, outcome) => {
    await advanceBy(ageHours * HOUR_MS);
    expect(getOutcomes([await investor.sendRequest(goldRoutes.createGoldQuote)])).toEqual([
      outcome,
    ]);
  });
});

describe('prices', () => {
  test.each([
    [{ buyPrice: 1_200_000, sellPrice: 1_200_001 }, 'gold_sell_price_above_buy_price'],
    [{ buyPrice: 1_400_000, sellPrice: 1_164_000 }, 'gold_price_jump_unconfirmed'],
    [{ buyPrice: 1_400_000, sellPrice: 1_164_000, confirmsJump: true }, 'ok'],
  ])('publishing %j gives %s', async (body, outcome) => {
    expect(
      getOutcomes([await reviewer.sendRequest(goldRoutes.publishGoldPrice, { body })]),
    ).toEqual([outcome]);
  });

  test('publishing is audited', async () => {
    await reviewer.callRoute(goldRoutes.publishGoldPrice, { body: HIGHER_PRICES });
    const { items } = await reviewer.callRoute(auditRoutes.listAuditEvents, {
      query: { limit: 1 },
    });
    expect(items).toMatchObject([
      { action: 'gold_price_published', actorEmail: reviewer.email, details: HIGHER_PRICES },
    ]);
  });

  test('a day without a price carries the previous one in the chart', async () => {
    await advanceBy(2 * DAY_MS);
    await setGoldPrices(environment, HIGHER_PRICES);
    const { days } = await investor.callRoute(goldRoutes.listDailyGoldPrices, {
      query: { range: 'week' },
    });
    expect(days.slice(-3)).toMatchObject([DEFAULT_GOLD_PRICES, DEFAULT_GOLD_PRICES, HIGHER_PRICES]);
  });

  test("a price set at the dev desk stays tradable after the desk's clock jumps", async () => {
    const desk = createDesk(environment, 'http://localhost');
    await desk.inject({ method: 'POST', url: '/gold-price', body: HIGHER_PRICES });
    await desk.inject({ method: 'POST', url: '/clock', body: { days: 3 } });
    expect(await createQuote()).toMatchObject(HIGHER_PRICES);
  });
});

describe('positions', () => {
  test('each instant is valued at its own grams and sell price', async () => {
    const instants = [clock.getNow()];
    await tradeGold(investor, BUY_ONE_GRAM);
    instants.push(clock.getNow());
    await advanceBy(HOUR_MS);
    await setGoldPrices(environment, HIGHER_PRICES);
    instants.push(clock.getNow());
    expect(await listGoldValuesAt(context, investor.id, instants)).toEqual([
      0, 1_164_000, 1_260_000,
    ]);
  });

  test('the realized gain counts only the sales in the interval', async () => {
    await tradeGold(investor, BUY_ONE_GRAM);
    await tradeGold(investor, { side: 'sell', idr: 582_000 });
    await setGoldPrices(environment, HIGHER_PRICES);
    const { at: start } = await tradeGold(investor, SELL_ALL);
    const interval = { start, end: addMilliseconds(start, HOUR_MS) };
    expect(await sumRealizedGoldGain(context, investor.id, interval)).toBe(30_000);
  });

  test('a purchase adds to the gold owed to customers', async () => {
    const before = await reviewer.callRoute(goldRoutes.getGoldLiability);
    await tradeGold(investor, BUY_ONE_GRAM);
    expect(await reviewer.callRoute(goldRoutes.getGoldLiability)).toMatchObject({
      value: before.value + 1_164_000,
      holderCount: before.holderCount + 1,
    });
  });
});
