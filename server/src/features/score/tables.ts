import type { Instant } from '@bekal/core/dates/calendar';
import type { Band } from '@bekal/core/score/bands';

declare module '../../platform/database/tables' {
  interface Tables {
    creditScores: {
      id: string;
      businessId: string;
      score: number;
      band: Band;
      factors: JsonColumn<Record<string, number>>;
      checkedAt: Instant;
    };
  }
}
