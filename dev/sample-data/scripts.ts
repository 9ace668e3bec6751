import { scheduleAccountSamples } from './accounts';
import { scheduleLoanSamples } from './loans';
import type { SampleScript } from './timeline';

export const SAMPLE_SCRIPTS: SampleScript[] = [scheduleAccountSamples, scheduleLoanSamples];
