import { cardRoutes, type NewCardInput } from '@bekal/core/cards/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { PurchaseRequest } from '@bekal/server/features/cards/processor/protocol';
import { chargeCard, createCard, refundPurchase } from '../scenarios/cards';
import type { Timeline } from './timeline';

type SamplePurchase = Partial<PurchaseRequest> & {
  /** Days after the month's top-up. */
  dayOffset: number;
  amount: Rupiah;
  monthlyIncrease?: Rupiah;
};

interface SampleCard extends NewCardInput {
  openingBalance: Rupiah;
  monthlyTopUp: Rupiah;
  monthlyPurchases: SamplePurchase[];
}

const FIRST_DAYS_AGO = 173;
const MONTH_COUNT = 6;
const DAYS_PER_MONTH = 30;

const MARKETING_CARD: SampleCard = {
  label: 'Ads',
  purpose: 'marketing',
  openingBalance: 6_000_000,
  monthlyTopUp: 4_500_000,
  monthlyPurchases: [
    {
      dayOffset: 3,
      merchant: 'Iklan Lapak',
      merchantCategory: '7311',
      amount: 1_540_000,
      monthlyIncrease: 85_000,
    },
    {
      dayOffset: 15,
      merchant: 'Sketchly',
      merchantCategory: '5734',
      amount: 349_800,
      country: 'AU',
      foreignAmount: '33.00',
      foreignCurrency: 'AUD',
    },
    {
      dayOffset: 22,
      merchant: 'Findr Ads',
      merchantCategory: '7311',
      amount: 1_250_000,
      monthlyIncrease: 62_500,
      country: 'SG',
    },
  ],
};

const OPERATIONS_CARD: SampleCard = {
  label: 'Operasional toko',
  purpose: 'operations',
  openingBalance: 3_500_000,
  monthlyTopUp: 3_000_000,
  monthlyPurchases: [
    { dayOffset: 1, merchant: 'Internet Lancar', merchantCategory: '4814', amount: 444_000 },
    { dayOffset: 9, merchant: 'Grosir Kemasan', amount: 1_085_000, monthlyIncrease: 27_500 },
    {
      dayOffset: 19,
      merchant: 'Kurir Kilat',
      merchantCategory: '4215',
      amount: 812_000,
      monthlyIncrease: 41_000,
    },
  ],
};

const BENEFIT_CARD: SampleCard = {
  label: 'Makan tim',
  purpose: 'employee_benefit',
  openingBalance: 1_500_000,
  monthlyTopUp: 1_200_000,
  monthlyPurchases: [
    {
      dayOffset: 6,
      merchant: 'Antar Makan',
      merchantCategory: '5812',
      amount: 685_000,
      monthlyIncrease: 12_000,
    },
    {
      dayOffset: 17,
      merchant: 'Ojek Kita',
      merchantCategory: '4121',
      amount: 264_000,
      monthlyIncrease: 9_500,
    },
  ],
};

/** Returns the card's route parameters. Its id is set when the first step has run. */
function scheduleCardHistory(
  { environment, users, scheduleStep }: Timeline,
  sample: SampleCard,
): { id: string } {
  const { openingBalance, monthlyTopUp, monthlyPurchases, ...input } = sample;
  const params = { id: '' };
  scheduleStep(FIRST_DAYS_AGO, async () => {
    params.id = (await createCard(users.owner, { ...input, balance: openingBalance })).id;
  });
  for (let monthIndex = 0; monthIndex < MONTH_COUNT; monthIndex += 1) {
    const daysAgo = FIRST_DAYS_AGO - monthIndex * DAYS_PER_MONTH;
    if (monthIndex > 0) {
      scheduleStep(daysAgo, () =>
        users.owner.callRoute(cardRoutes.topUpCard, { params, body: { amount: monthlyTopUp } }),
      );
    }
    for (const { dayOffset, monthlyIncrease = 0, ...purchase } of monthlyPurchases) {
      const amount = purchase.amount + monthIndex * monthlyIncrease;
      scheduleStep(daysAgo - dayOffset, () =>
        chargeCard(environment, params.id, { ...purchase, amount }),
      );
    }
  }
  return params;
}

export function scheduleCardSamples(timeline: Timeline): void {
  const { environment, users, scheduleStep } = timeline;
  const params = scheduleCardHistory(timeline, MARKETING_CARD);
  scheduleCardHistory(timeline, OPERATIONS_CARD);
  scheduleCardHistory(timeline, BENEFIT_CARD);

  const printOrder = {
    reference: 'sample-print-order',
    merchant: 'Percetakan Cahaya',
    amount: 640_000,
  };
  scheduleStep(14, () => chargeCard(environment, params.id, printOrder));
  scheduleStep(11, () => refundPurchase(environment, printOrder.reference, 160_000));
  scheduleStep(6, () => users.owner.callRoute(cardRoutes.freezeCard, { params }));
  scheduleStep(5, () =>
    chargeCard(environment, params.id, { merchant: 'Fotostok', country: 'US', amount: 475_000 }),
  );
  scheduleStep(4, () => users.owner.callRoute(cardRoutes.unfreezeCard, { params }));
}
