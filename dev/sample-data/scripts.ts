import { scheduleAccountSamples } from './accounts';
import { scheduleBondSamples } from './bonds';
import { scheduleCardSamples } from './cards';
import { scheduleEmploymentSamples } from './employment';
import { scheduleFundingSamples } from './funding';
import { scheduleGoldSamples } from './gold';
import { scheduleLoanSamples } from './loans';
import { schedulePaymentLinkSamples } from './payment-links';
import { scheduleScoreSamples } from './score';
import { scheduleTransferSamples } from './transfers';
import type { SampleScript } from './timeline';

/** Each script needs only `accounts`, which supplies the owner's income. */
export const SAMPLE_SCRIPTS: Record<string, SampleScript> = {
  accounts: scheduleAccountSamples,
  loans: scheduleLoanSamples,
  score: scheduleScoreSamples,
  employment: scheduleEmploymentSamples,
  transfers: scheduleTransferSamples,
  cards: scheduleCardSamples,
  'payment-links': schedulePaymentLinkSamples,
  funding: scheduleFundingSamples,
  gold: scheduleGoldSamples,
  bonds: scheduleBondSamples,
};
