import type { Timeline } from './timeline';

export function scheduleBondSamples(_timeline: Timeline): void {}
