import type { Timeline } from './timeline';

export function scheduleEmploymentSamples(_timeline: Timeline): void {}
