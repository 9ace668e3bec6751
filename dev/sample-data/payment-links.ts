import type { Timeline } from './timeline';

export function schedulePaymentLinkSamples(_timeline: Timeline): void {}
