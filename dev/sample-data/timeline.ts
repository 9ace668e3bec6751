import type { Environment } from '../environment';
import type { TestUser } from '../scenarios/users';
import type { TEST_LOGINS } from './logins';

export const HISTORY_DAY_COUNT = 183;

/** What a sample-data script uses to place its API calls in the simulated past. */
export interface Timeline {
  environment: Environment;
  users: Record<keyof typeof TEST_LOGINS, TestUser>;
  /** Runs `step` when the clock reaches `daysAgo` days before today. One day's steps keep their order. */
  scheduleStep: (daysAgo: number, step: () => Promise<unknown>) => void;
}

export type SampleScript = (timeline: Timeline) => void;
