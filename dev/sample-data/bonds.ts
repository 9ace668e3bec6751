import type { BondOffering, BondOfferingInput } from '@bekal/core/bonds/schemas';
import { addDays } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { getToday } from '@bekal/server/platform/clock';
import { allotBondOffering, placeBondOrder, publishBondOffering } from '../scenarios/bonds';
import type { Timeline } from './timeline';

interface SampleOffering {
  terms: Pick<BondOfferingInput, 'type' | 'series' | 'coupon' | 'tenorMonths'>;
  /** Negative for a window that is still ahead. */
  opensDaysAgo: number;
  /** The investor orders this on the first day. */
  orderAmount?: Rupiah;
}

const WINDOW_DAY_COUNT = 21;
const ALLOTMENT_DELAY_DAYS = 4;

/** "Contoh" means "example": none of these is a real government series. */
const OFFERINGS: SampleOffering[] = [
  {
    terms: { type: 'retail', series: 'CONTOH-R01', coupon: '6.35', tenorMonths: 36 },
    opensDaysAgo: 180,
    orderAmount: 20_000_000,
  },
  {
    terms: { type: 'sukuk', series: 'CONTOH-S01', coupon: '6.45', tenorMonths: 36 },
    opensDaysAgo: 128,
    orderAmount: 10_000_000,
  },
  {
    terms: { type: 'savings', series: 'CONTOH-T01', coupon: '6.15', tenorMonths: 24 },
    opensDaysAgo: 74,
    orderAmount: 7_000_000,
  },
  {
    terms: { type: 'savings', series: 'CONTOH-T02', coupon: '6.20', tenorMonths: 24 },
    opensDaysAgo: 23,
    orderAmount: 3_000_000,
  },
  {
    terms: { type: 'retail', series: 'CONTOH-R02', coupon: '6.40', tenorMonths: 36 },
    opensDaysAgo: 12,
  },
  {
    terms: { type: 'sukuk', series: 'CONTOH-S02', coupon: '6.55', tenorMonths: 60 },
    opensDaysAgo: 4,
    orderAmount: 2_000_000,
  },
  {
    terms: { type: 'savings', series: 'CONTOH-T03', coupon: '6.25', tenorMonths: 24 },
    opensDaysAgo: -19,
  },
];

function scheduleOffering(
  { environment, users, scheduleStep }: Timeline,
  { terms, opensDaysAgo, orderAmount }: SampleOffering,
): void {
  let offering: BondOffering;
  const publishedDaysAgo = Math.max(opensDaysAgo, 1);
  scheduleStep(publishedDaysAgo, async () => {
    const opens = addDays(getToday(environment.clock), publishedDaysAgo - opensDaysAgo);
    const closes = addDays(opens, WINDOW_DAY_COUNT);
    offering = await publishBondOffering(environment, { ...terms, opens, closes });
    if (orderAmount) await placeBondOrder(users.investor, offering, orderAmount);
  });
  const allottedDaysAgo = opensDaysAgo - WINDOW_DAY_COUNT - ALLOTMENT_DELAY_DAYS;
  if (allottedDaysAgo >= 0)
    scheduleStep(allottedDaysAgo, () => allotBondOffering(environment, offering));
}

export function scheduleBondSamples(timeline: Timeline): void {
  for (const offering of OFFERINGS) scheduleOffering(timeline, offering);
}
