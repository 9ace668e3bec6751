import type { Instant } from '@bekal/core/dates/calendar';
import type { AdvanceRequestStatus, EmploymentStatus } from '@bekal/core/employment/status';
import type { LoanTerms } from '@bekal/core/loans/simulation';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Selectable } from 'kysely';
import type { JsonColumn } from '../../platform/database/tables';

export interface EmploymentRow {
  id: string;
  employerId: string;
  /** Null until the invitation is accepted. */
  employeeUserId: string | null;
  email: string;
  monthlySalary: Rupiah;
  status: EmploymentStatus;
  /** When the invitation was last sent. */
  invitedAt: Instant;
  joinedAt: Instant | null;
  endedAt: Instant | null;
}

interface AdvanceTable {
  /** Also the id of the loan that the employer's approval creates. */
  id: string;
  employmentId: string;
  employerId: string;
  employeeUserId: string;
  employeeName: string;
  amount: Rupiah;
  terms: JsonColumn<LoanTerms>;
  note: string | null;
  status: AdvanceRequestStatus;
  declineReason: string | null;
  requestedAt: Instant;
  expiresAt: Instant | null;
}
export type AdvanceRow = Selectable<AdvanceTable>;

declare module '../../platform/database/tables' {
  interface Tables {
    employments: EmploymentRow;
    advances: AdvanceTable;
  }
}
