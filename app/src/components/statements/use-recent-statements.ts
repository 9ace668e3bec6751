import { addMonths } from '@bekal/core/dates/calendar';
import { EXPECTED_MONTH_COUNT } from '@bekal/core/statements/limits';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { Statement, StatementSummary } from '@bekal/core/statements/schemas';
import { useApiQuery } from '@/hooks/use-api-query';
import { getServerToday } from '@/store/connection';

/** Returns the newest uploads that were read and reach into the months that a review needs. */
export function useRecentStatements(): Statement[] {
  const { data } = useApiQuery(
    statementRoutes.listStatements,
    { query: { limit: EXPECTED_MONTH_COUNT } },
    { savesOffline: true },
  );
  const earliestDate = addMonths(getServerToday(), -EXPECTED_MONTH_COUNT);
  return data?.items.filter(({ summary }) => summary && summary.lastDate >= earliestDate) ?? [];
}

/** Returns the dates that `statements` span together, or null if none of them was read. */
export function findCoveredPeriod(
  statements: Statement[],
): Pick<StatementSummary, 'firstDate' | 'lastDate'> | null {
  const dates = statements
    .flatMap(({ summary }) => (summary ? [summary.firstDate, summary.lastDate] : []))
    .sort();
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  return firstDate && lastDate ? { firstDate, lastDate } : null;
}
