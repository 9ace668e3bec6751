import type { Timeline } from './timeline';

export function scheduleFundingSamples(_timeline: Timeline): void {}
