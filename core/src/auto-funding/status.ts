import type { TransitionTable } from '../status/transitions';

export const PLAN_STATUSES = ['running', 'stopped'] as const;
type PlanStatus = (typeof PLAN_STATUSES)[number];

export const PLAN_TRANSITIONS: TransitionTable<PlanStatus, 'stop'> = {
  running: { stop: 'stopped' },
  stopped: {},
};
