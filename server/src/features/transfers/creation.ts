import type { TransferInput } from '@bekal/core/transfers/inputs';
import { checkScheduledTime } from '@bekal/core/transfers/rules';
import { createFirstOccurrence } from '@bekal/core/transfers/schedule';
import type { TransactionContext } from '../../platform/context';
import { generateId } from '../../platform/ids';
import { enqueueJobs } from '../../platform/jobs/job';
import { RefusalError, throwIfRefused } from '../../platform/refusal-error';
import { postDebit } from './journals';
import { recordPayeeUse } from './payees';
import { payoutSweep } from './payout/attempt';
import { insertTransfer } from './records';
import { scheduleOccurrence } from './scheduling/series';
import type { TransferRow } from './tables';

/** An immediate transfer takes four statements: the payee, the journal, the row and the job. */
export async function createTransfer(
  context: TransactionContext,
  accountId: string,
  input: TransferInput,
): Promise<TransferRow> {
  const { amount, note, scheduledAt } = input;
  if (!context.settings.bank) throw new RefusalError('bank_not_configured');
  throwIfRefused(checkScheduledTime(scheduledAt, context.clock.getNow()));

  const payee = await recordPayeeUse(context, accountId, input);
  const { id: payeeId, bankCode, accountNo, accountName } = payee;
  const payment = { accountId, payeeId, bankCode, accountNo, accountName, amount, note };
  if (scheduledAt) {
    return scheduleOccurrence(context, payment, createFirstOccurrence({ ...input, scheduledAt }));
  }

  const id = generateId();
  const debit = await postDebit(context, { id, ...payment });
  const transfer = await insertTransfer(context, {
    id,
    status: 'processing',
    ...payment,
    ...debit,
  });
  await enqueueJobs(context, payoutSweep.name, [id]);
  return transfer;
}
