import { z } from 'zod';
import { DEFAULT_GOLD_PRICES, setGoldPrices } from '../scenarios/gold';
import { defineDeskAction, type DeskSection } from './action';

const setPricesAction = defineDeskAction({
  path: '/gold-price',
  title: 'Set the gold price',
  description: 'Rupiah per gram. It is kept fresh, so trading never pauses here.',
  fields: [
    { name: 'buyPrice', label: 'Buy price', defaultValue: String(DEFAULT_GOLD_PRICES.buyPrice) },
    { name: 'sellPrice', label: 'Sell price', defaultValue: String(DEFAULT_GOLD_PRICES.sellPrice) },
  ],
  schema: z.object({ buyPrice: z.coerce.number().int(), sellPrice: z.coerce.number().int() }),
  async runAction(environment, prices) {
    await setGoldPrices(environment, prices);
    return prices;
  },
});

export const goldSection: DeskSection = { title: 'Gold', actions: [setPricesAction] };
