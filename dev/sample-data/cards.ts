import type { Timeline } from './timeline';

export function scheduleCardSamples(_timeline: Timeline): void {}
