import { LEDGER_CHECKS } from '../feature-list';
import { findLedgerViolations } from '../ledger/checks';
import { runDatabaseCommand } from '../platform/program';

await runDatabaseCommand(async (context) => {
  const violations = await findLedgerViolations(context, LEDGER_CHECKS);
  for (const { checkName, id, expected, actual } of violations) {
    console.log(`FAILED ${checkName}: ${id} expected ${expected}, found ${actual}`);
  }
  console.log(`${LEDGER_CHECKS.length} checks, ${violations.length} violations.`);
  if (violations.length > 0) process.exitCode = 1;
});
