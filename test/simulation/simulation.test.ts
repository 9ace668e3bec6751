import { expect, test } from 'vitest';
import { runSimulation } from './simulation';

const SIMULATION_TIMEOUT_MS = 300_000;

test(
  'a short run over every money feature agrees with the model',
  { timeout: SIMULATION_TIMEOUT_MS },
  async () => {
    const { actionCounts, eventCounts } = await runSimulation({ seed: 1, stepCount: 1000 });
    const idleActions = Object.entries(actionCounts).filter(
      ([, { accepted, refused }]) => accepted + refused === 0,
    );
    expect(idleActions).toEqual([]);
    expect(Object.keys(eventCounts)).toEqual(
      expect.arrayContaining([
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
      ]),
    );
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
