import type { Instant } from '@bekal/core/dates/calendar';
import type { GoldPrices } from '@bekal/core/gold/prices';
import type { GoldQuote, GoldTrade } from '@bekal/core/gold/schemas';
import type { DecimalString } from '@bekal/core/money/decimal';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Generated } from 'kysely';

declare module '../../platform/database/tables' {
  interface Tables {
    goldPrices: GoldPrices & { id: string; publishedBy: string; publishedAt: Instant };
    goldQuotes: GoldQuote & { userId: string; isUsed: Generated<boolean> };
    goldHoldings: { userId: string; grams: Generated<DecimalString>; cost: Generated<Rupiah> };
    goldTrades: GoldTrade & { userId: string };
  }
}
