import { startTemporaryEnvironment } from '@bekal/dev/environment';
import { afterAll, expect } from 'vitest';
import { LEDGER_CHECKS } from '../../src/feature-list';
import { findLedgerViolations } from '../../src/ledger/checks';

/** Starts a server for one test file. Afterwards it asserts every ledger invariant and drops the database. */
export async function startTestEnvironment(options?) {
  const environment = await startTemporaryEnvironment(options);
  afterAll(async () => {
    const violations = await findLedgerViolations(environment.context, LEDGER_CHECKS);
    await environment.close();
    expect(violations).toEqual([]);
  });
  return environment;
}

/** Returns the sorted refusal codes of `responses`, with `ok` for each success. */
export function getOutcomes(responses) {
  return responses.map((response) => (response.status === 200 ? 'ok' : response.body.code)).sort();
}
