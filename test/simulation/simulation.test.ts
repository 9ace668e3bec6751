import { expect, test } from 'vitest';
import { runSimulation } from './simulation';

const SIMULATION_TIMEOUT_MS = 300_000;
const SEEDS = [1, 2, 3];
const REQUIRED_EVENTS = [
  'transfer paid',
  'transfer refunded',
  'scheduled transfer started',
  'cash loan disbursed',
  'invoice loan disbursed',
  'salary loan disbursed',
  'loan auto-funded',
  'installment auto-paid',
  'link checkout paid',
  'bond coupon paid',
];

test(
  'a short run over every money feature agrees with the model',
  { timeout: SEEDS.length * SIMULATION_TIMEOUT_MS },
  async () => {
    // A rare event depends on the interleaving, so a run that misses one is followed by another.
    // Any difference from the model rejects at once.
    let missingNames;
    for (const seed of SEEDS) {
      const { actionCounts, eventCounts } = await runSimulation({ seed, stepCount: 1000 });
      missingNames ??= [...Object.keys(actionCounts), ...REQUIRED_EVENTS];
      missingNames = missingNames.filter(
        (name) =>
          !(eventCounts[name] || actionCounts[name]?.accepted || actionCounts[name]?.refused),
      );
      if (missingNames.length === 0) break;
    }
    expect(missingNames).toEqual([]);
  },
);

test(
  'a server that withholds too much tax fails the run',
  { timeout: SIMULATION_TIMEOUT_MS },
  async () => {
    const run = runSimulation({ seed: 1, stepCount: 500, variables: { LOAN_TAX_RATE: '16' } });
    await expect(run).rejects.toThrow(/balance of \S+: expected \d+, found \d+/);
  },
);
