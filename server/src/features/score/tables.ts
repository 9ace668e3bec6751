import type { CreditScore, ScoreFactor } from '@bekal/core/score/routes';
import type { Selectable } from 'kysely';
import type { JsonColumn } from '../../platform/database/tables';

interface CreditScoreTable extends Omit<CreditScore, 'factors' | 'breakdown'> {
  breakdown: JsonColumn<ScoreFactor[]>;
  /** The revision of the statements' analysis that was scored. Null if there was none. */
  cashFlowRevision: string | null;
}
export type CreditScoreRow = Selectable<CreditScoreTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    creditScores: CreditScoreTable;
  }
}
