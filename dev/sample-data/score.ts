import type { Timeline } from './timeline';

export function scheduleScoreSamples(_timeline: Timeline): void {}
