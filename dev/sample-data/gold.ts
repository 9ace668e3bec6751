import type { Timeline } from './timeline';

export function scheduleGoldSamples(_timeline: Timeline): void {}
