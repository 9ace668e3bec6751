import {
  addDays,
  addMilliseconds,
  createJakartaInstant,
  MINUTE_MS,
  type Instant,
} from '@bekal/core/dates/calendar';
import { OPTIONAL_TOPICS, type OptionalTopic } from '@bekal/core/notifications/topics';
import { getToday, systemClock } from '@bekal/server/platform/clock';
import type { Environment } from '../environment';
import { createUser } from '../scenarios/users';
import { TEST_LOGINS } from './logins';
import { SAMPLE_SCRIPTS } from './scripts';
import { HISTORY_DAY_COUNT, type Timeline } from './timeline';

const STEP_INTERVAL_MS = 37 * MINUTE_MS;
const UNREAD_DAY_COUNT = 2;

function getMorning(daysAgo: number): Instant {
  return createJakartaInstant(addDays(getToday(systemClock), -daysAgo), '09:05');
}

/** The `startsAt` of an environment that is to be seeded. */
export function getHistoryStart(): Instant {
  return getMorning(HISTORY_DAY_COUNT);
}

function limitToPresent(instant: Instant): Instant {
  const now = systemClock.getNow();
  return instant < now ? instant : now;
}

async function setMutedTopics(
  { context }: Environment,
  mutedTopics: OptionalTopic[],
): Promise<void> {
  await context.db.updateTable('users').set({ mutedTopics }).execute();
}

/** Nobody reads the mail of the simulated past, and sending it is the slowest part of a step. */
async function runStepWithoutMail(
  environment: Environment,
  step: () => Promise<unknown>,
): Promise<void> {
  await step();
  await setMutedTopics(environment, [...OPTIONAL_TOPICS]);
  await environment.context.db.deleteFrom('outboundMessages').execute();
  await environment.worker.drainJobs();
}

/** Plays six months of every sample script through the API, and leaves the clock at the real time. */
export async function seedSampleData(
  environment: Environment,
  scriptNames = Object.keys(SAMPLE_SCRIPTS),
): Promise<Timeline['users']> {
  const { clock, context } = environment;
  const users = {
    reviewer: await createUser(environment, TEST_LOGINS.reviewer),
    secondReviewer: await createUser(environment, TEST_LOGINS.secondReviewer),
    owner: await createUser(environment, TEST_LOGINS.owner),
    investor: await createUser(environment, TEST_LOGINS.investor),
    employee: await createUser(environment, TEST_LOGINS.employee),
  };
  const steps: { daysAgo: number; step: () => Promise<unknown> }[] = [];
  for (const scriptName of scriptNames) {
    const scheduleSamples = SAMPLE_SCRIPTS[scriptName];
    if (!scheduleSamples) throw new Error(`SAMPLE_SCRIPTS has no script named ${scriptName}`);
    scheduleSamples({
      environment,
      users,
      scheduleStep: (daysAgo, step) => steps.push({ daysAgo, step }),
    });
  }

  for (let daysAgo = HISTORY_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    await environment.advanceClock(limitToPresent(getMorning(daysAgo)));
    for (const { step } of steps.filter((candidate) => candidate.daysAgo === daysAgo)) {
      await runStepWithoutMail(environment, step);
      await clock.advanceTo(limitToPresent(addMilliseconds(clock.getNow(), STEP_INTERVAL_MS)));
    }
  }
  await environment.advanceClock(systemClock.getNow());
  await context.db
    .updateTable('notifications')
    .set({ isRead: true })
    .where('createdAt', '<', getMorning(UNREAD_DAY_COUNT))
    .execute();
  await setMutedTopics(environment, []);
  environment.inbox.messages.length = 0;
  return users;
}
