import type { CalendarDate } from '@bekal/core/dates/calendar';

declare module '../../platform/database/tables' {
  interface Tables {
    ledgerCheckRuns: { date: CalendarDate; violationCount: number };
  }
}
