import { amountSchema } from '@bekal/core/api/schemas';
import { formatRupiah } from '@bekal/core/money/format';
import { parseAmount } from '@bekal/core/money/parse';
import { formatRefusal } from '@bekal/core/refusals/refusal';
import { TREASURY_ACCOUNTS } from '@bekal/core/treasury/accounts';
import { sumTreasuryBalances } from '../features/treasury/balances';
import { recordOperatorMovement, type OperatorMovement } from '../features/treasury/movements';
import { runDatabaseCommand, UsageError } from '../platform/program';

const USAGE = `Usage: npm run operator -- balances
       npm run operator -- paid|received <account> <amount> <bank reference> <note>
Accounts: ${TREASURY_ACCOUNTS.join(', ')}`;

function parseMovement(commandArguments: string[]): OperatorMovement {
  const [direction, accountName, amountText = '', bankReference, ...noteWords] = commandArguments;
  const account = TREASURY_ACCOUNTS.find((name) => name === accountName?.toLowerCase());
  const note = noteWords.join(' ');
  if ((direction !== 'paid' && direction !== 'received') || !account || !bankReference || !note) {
    throw new UsageError(USAGE);
  }
  const parsed = parseAmount(amountText);
  const amount = amountSchema.safeParse(parsed.amount).data;
  if (!amount)
    throw new UsageError(formatRefusal({ code: parsed.errorCode ?? 'amount_unreadable' }, 'en'));
  return { account, amount: direction === 'paid' ? -amount : amount, bankReference, note };
}

await runDatabaseCommand(async (context) => {
  const commandArguments = process.argv.slice(2).map((argument) => argument.trim());
  if (commandArguments[0] !== 'balances') {
    const movement = parseMovement(commandArguments);
    await recordOperatorMovement(context, movement);
    console.log(`Recorded ${formatRupiah(movement.amount, 'en')} against ${movement.account}.\n`);
  }
  for (const { account, balance } of await sumTreasuryBalances(context)) {
    console.log(account.padEnd(16) + formatRupiah(balance, 'en').padStart(22));
  }
});
