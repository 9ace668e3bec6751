import type { Page, PageQuery } from '@bekal/core/api/schemas';
import type { Language } from '@bekal/core/i18n/language';
import { formatSignedNumber } from '@bekal/core/money/format';
import { describeFinding } from '@bekal/core/score/findings';
import type { CreditScore, ScoreStatus } from '@bekal/core/score/routes';
import { getNextRefreshDate } from '@bekal/core/score/rules';
import { getToday } from '../../platform/clock';
import type { DatabaseContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { requireFound } from '../../platform/refusal-error';
import type { CreditScoreRow } from './tables';

function deriveScoreFields(row: CreditScoreRow, language: Language): CreditScore {
  const factors = row.breakdown.map((factor) => {
    const { title, detail } = describeFinding(factor, language);
    return `${title} (${formatSignedNumber(factor.points, language)}). ${detail}.`;
  });
  return { ...row, factors };
}

export async function getScoreStatus(
  { db, clock }: DatabaseContext,
  businessId: string,
  language: Language,
): Promise<ScoreStatus> {
  const scores = db.selectFrom('creditScores').where('businessId', '=', businessId).limit(1);
  const current = await scores.selectAll().orderBy('id', 'desc').executeTakeFirst();
  const lastRefresh = await scores
    .select('checkedAt')
    .where('source', '=', 'refresh')
    .orderBy('checkedAt', 'desc')
    .executeTakeFirst();
  const cashFlow = await db
    .selectFrom('cashFlows')
    .select('revision')
    .where('businessId', '=', businessId)
    .executeTakeFirst();
  return {
    current: current ? deriveScoreFields(current, language) : null,
    nextRefreshDate: getNextRefreshDate(lastRefresh?.checkedAt, getToday(clock)),
    hasNewStatements:
      current !== undefined && current.cashFlowRevision !== (cashFlow?.revision ?? null),
  };
}

export async function listScores(
  { db }: DatabaseContext,
  businessId: string,
  query: PageQuery,
  language: Language,
): Promise<Page<CreditScore>> {
  const page = await fetchPage(
    db.selectFrom('creditScores').selectAll().where('businessId', '=', businessId),
    query,
    { columns: ['id'], direction: 'desc' },
  );
  return mapPage(page, (row) => deriveScoreFields(row, language));
}

export async function getApplicationScore(
  { db }: DatabaseContext,
  loanId: string,
  language: Language,
): Promise<CreditScore> {
  const row = await db
    .selectFrom('loans')
    .innerJoin('creditScores', 'creditScores.id', 'loans.scoreId')
    .selectAll('creditScores')
    .where('loans.id', '=', loanId)
    .executeTakeFirst();
  return deriveScoreFields(requireFound(row), language);
}
