import { checkRiskAcknowledgement } from '@bekal/core/funding/rules';
import type { DatabaseContext } from '../../platform/context';
import { throwIfRefused } from '../../platform/refusal-error';

export async function isFirstFunding(
  { db }: DatabaseContext,
  investorId: string,
): Promise<boolean> {
  const funding = await db
    .selectFrom('fundings')
    .select('id')
    .where('investorId', '=', investorId)
    .limit(1)
    .executeTakeFirst();
  return funding === undefined;
}

export async function assertRiskAcknowledged(
  context: DatabaseContext,
  investorId: string,
  acknowledgesRisk: boolean | undefined,
): Promise<void> {
  throwIfRefused(
    checkRiskAcknowledgement(await isFirstFunding(context, investorId), acknowledgesRisk),
  );
}
