import type { Timeline } from './timeline';

export function scheduleTransferSamples(_timeline: Timeline): void {}
