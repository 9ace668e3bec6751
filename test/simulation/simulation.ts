import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { startTemporaryEnvironment } from '@bekal/dev/environment';
import { createUser } from '@bekal/dev/scenarios/users';
import { LEDGER_CHECKS } from '@bekal/server/feature-list';
import { OPERATOR_ACCOUNTS, sumOperatorBalance } from '@bekal/server/ledger/accounts';
import { findLedgerViolations } from '@bekal/server/ledger/checks';
import { createLogger } from '@bekal/server/platform/logger';
import pMap from 'p-map';
import { BalanceModel } from './model/balances';
import { getLocalDate, HOUR_MS } from './model/calendar';
import { createRandom } from './random';
import { AllowedRefusal, assertAgreement } from './requests';
import { accountWorkload } from './workloads/accounts';
import { autoFundingWorkload } from './workloads/auto-funding';
import { bondWorkload } from './workloads/bonds';
import { cardWorkload } from './workloads/cards';
import { goldWorkload } from './workloads/gold';
import { loanWorkload } from './workloads/loans';
import { paymentLinkWorkload } from './workloads/payment-links';
import { transferWorkload } from './workloads/transfers';

/**
 * A workload has weighted `actions` and the optional hooks `setUp`, `startRound`, `reconcileRound`
 * and `verifyEndState`. Hooks run in this order: loans need the plans' allocations, and balances
 * are compared last.
 */
const WORKLOADS = [
  autoFundingWorkload,
  loanWorkload,
  transferWorkload,
  cardWorkload,
  paymentLinkWorkload,
  goldWorkload,
  bondWorkload,
  accountWorkload,
];
const ACTIONS = WORKLOADS.flatMap(({ actions }) =>
  Object.entries(actions).map(([name, action]) => ({ ...action, name })),
);
const WEIGHTED_ACTIONS = ACTIONS.flatMap((action) => Array(action.weight).fill(action));

/** Rounds start at five past the hour and work falls due on the hour, so none falls due in a round. */
const START_INSTANT = '2027-01-07T03:05:00.000Z';
const CLOCK_JUMP_HOURS = [1, 5, 17, 24, 31, 53, 77, 170, 410];
/** Past the end of every series and bond, then past the bank's slowest settlement. */
const WIND_DOWN_JUMP_HOURS = [2400, 170];
const CLIENT_COUNT = 16;
const MIN_ROUND_COUNT = 20;
const MAX_STEPS_PER_ROUND = 500;
const JOB_POLL_INTERVAL_MS = 100;

async function runHooks(simulation, hookName) {
  for (const workload of WORKLOADS) await workload[hookName]?.(simulation);
}

async function createSimulation(environment, seed) {
  const createUsers = (role, count) =>
    Promise.all(Array.from({ length: count }, () => createUser(environment, { role })));
  const reviewers = await createUsers('reviewer', 2);
  const businesses = await createUsers('business', 10);
  const investors = [...businesses, ...(await createUsers('investor', 10))];
  const employees = await createUsers('employee', 4);
  const eventCounts = {};
  return {
    environment,
    seed,
    reviewers,
    businesses,
    investors,
    employees,
    customers: [...investors, ...employees],
    now: START_INSTANT,
    random: createRandom(String(seed)),
    model: new BalanceModel(),
    replays: [],
    actionCounts: Object.fromEntries(
      ACTIONS.map(({ name }) => [name, { accepted: 0, refused: 0 }]),
    ),
    eventCounts,
    countEvent(name) {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    },
  };
}

function chooseAction(step) {
  const action = step.random.drawItem(WEIGHTED_ACTIONS);
  const targets = action.listTargets(step);
  return targets.length > 0
    ? { action, target: step.random.drawItem(targets) }
    : chooseAction(step);
}

/** A step sees the simulation's state, with its own `index` and random sequence. */
async function runStep(simulation, index) {
  const step = { ...simulation, index, random: createRandom(`${simulation.seed}:${index}`) };
  const { action, target } = chooseAction(step);
  try {
    await action.runStep(step, target);
    simulation.actionCounts[action.name].accepted += 1;
  } catch (error) {
    if (!(error instanceof AllowedRefusal))
      throw new Error(`step ${index} (${action.name}) failed: ${error.message}`, { cause: error });
    simulation.actionCounts[action.name].refused += 1;
  }
}

/** Runs the steps while two workers race them, and each other, for the work that is due. */
async function runConcurrently(simulation, stepIndexes) {
  const { worker } = simulation.environment;
  let areStepsRunning = true;
  async function runWorker() {
    await worker.runDueWork();
    while (areStepsRunning)
      await Promise.all([worker.drainJobs(), setTimeout(JOB_POLL_INTERVAL_MS)]);
  }
  const workers = Promise.all([runWorker(), runWorker()]);
  try {
    const options = { concurrency: CLIENT_COUNT, stopOnError: false };
    await pMap(stepIndexes, (index) => runStep(simulation, index), options);
  } finally {
    areStepsRunning = false;
    await workers;
  }
}

async function runRound(simulation, jumpHours, stepIndexes) {
  const { clock, worker } = simulation.environment;
  const now = new Date(Date.parse(simulation.now) + jumpHours * HOUR_MS).toISOString();
  const today = getLocalDate(now);
  Object.assign(simulation, { now, today, isNewDay: today !== simulation.today });
  await clock.advanceTo(now);
  await runHooks(simulation, 'startRound');
  await runConcurrently(simulation, stepIndexes);
  await worker.runDueWork();
  await runHooks(simulation, 'reconcileRound');
}

async function verifyEndState(simulation) {
  const { environment, model } = simulation;
  await runHooks(simulation, 'verifyEndState');
  for (const name of Object.keys(OPERATOR_ACCOUNTS)) {
    const balance = await sumOperatorBalance(environment.context, name);
    assertAgreement(`operator account ${name}`, balance, model.getBalance(name));
  }
  const bankBalance = await environment.bank.operatorAccount.getBalance();
  assertAgreement('cash at the bank', bankBalance, -model.getBalance('bank'));
  assert.deepEqual(await findLedgerViolations(environment.context, LEDGER_CHECKS), []);
}

async function runRounds(simulation, stepCount, onRoundEnd) {
  const roundSize = Math.min(MAX_STEPS_PER_ROUND, Math.ceil(stepCount / MIN_ROUND_COUNT));
  for (let firstIndex = 0; firstIndex < stepCount; firstIndex += roundSize) {
    const length = Math.min(roundSize, stepCount - firstIndex);
    const stepIndexes = Array.from({ length }, (_item, offset) => firstIndex + offset);
    await runRound(simulation, simulation.random.drawItem(CLOCK_JUMP_HOURS), stepIndexes);
    onRoundEnd(firstIndex + length);
  }
  simulation.isWindingDown = true;
  for (const jumpHours of WIND_DOWN_JUMP_HOURS) {
    await runRound(simulation, jumpHours, []);
    onRoundEnd(stepCount);
  }
}

/**
 * Drives a server on a temporary database, and rejects at the first difference or logged error.
 * `seed` fixes the random choices but not the interleaving of concurrent requests.
 */
export async function runSimulation({ seed, stepCount, variables = {}, onProgress = undefined }) {
  const errorLines = [];
  const logger = createLogger('error', { write: (line) => errorLines.push(line) });
  const environment = await startTemporaryEnvironment({
    startsAt: START_INSTANT,
    logger,
    variables,
  });
  // Mail moves no money, and an SMTP session per message would take most of the run.
  environment.context.gateways.mail = { sendMail: () => Promise.resolve() };
  try {
    const simulation = await createSimulation(environment, seed);
    await runHooks(simulation, 'setUp');
    await runRounds(simulation, stepCount, (completedCount) => {
      assertAgreement('errors in the server log', errorLines, []);
      onProgress?.(completedCount, simulation.today);
    });
    await verifyEndState(simulation);
    return { actionCounts: simulation.actionCounts, eventCounts: simulation.eventCounts };
  } finally {
    await environment.close();
  }
}
