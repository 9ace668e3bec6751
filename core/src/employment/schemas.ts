import { z } from 'zod';
import {
  createPageSchema,
  dateSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  rupiahSchema,
} from '../api/schemas';
import { termsSchema } from '../loans/inputs';
import { loanEventSchema } from '../loans/schemas';
import { CANCEL_CAUSES, LOAN_STATUSES } from '../loans/status';
import { ADVANCE_STATUSES, EMPLOYMENT_STATUSES } from './status';

const allowanceSchema = z.object({
  monthlySalary: rupiahSchema,
  limitAmount: rupiahSchema,
  /** The sum of the pending and unpaid advances. */
  openAmount: rupiahSchema,
  /** The largest advance that can be requested now. */
  availableAmount: rupiahSchema,
});
export type AdvanceAllowance = z.output<typeof allowanceSchema>;

const quoteSchema = z.object({
  amount: rupiahSchema,
  terms: termsSchema,
  originationFee: rupiahSchema,
  /** What the employee receives. */
  netAmount: rupiahSchema,
  /** What the employer repays, and deducts from the salary. */
  totalAmount: rupiahSchema,
  yearlyCost: decimalSchema.nullable(),
});
export type AdvanceQuote = z.output<typeof quoteSchema>;

export const advanceSchema = quoteSchema.extend({
  /** Also the id of its loan, once the employer has approved. */
  id: idSchema,
  employmentId: idSchema,
  employeeName: z.string(),
  businessName: z.string(),
  status: z.enum(ADVANCE_STATUSES),
  note: z.string().nullable(),
  requestedAt: instantSchema,
  /** When the request lapses. Null once it has been answered. */
  expiresAt: instantSchema.nullable(),
  /** Null until disbursement. The advance is on the payroll list of this date's month. */
  dueDate: dateSchema.nullable(),
});
export type Advance = z.output<typeof advanceSchema>;

export const advanceDetailSchema = advanceSchema.extend({
  approvedAt: instantSchema.nullable(),
  declineReason: z.string().nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  /** The loan's listing, funding and disbursement, as far as they have happened. */
  events: z.array(loanEventSchema),
  /** Null when the caller is the employee. */
  employerView: z
    .object({
      loanStatus: z.enum(LOAN_STATUSES).nullable(),
      /** Calculated without this advance. */
      allowance: allowanceSchema,
    })
    .nullable(),
});
export type AdvanceDetail = z.output<typeof advanceDetailSchema>;

/** An employment as the employer sees it. */
export const employeeSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Null until the employee has joined and given a name for verification. */
  name: z.string().nullable(),
  monthlySalary: rupiahSchema,
  status: z.enum(EMPLOYMENT_STATUSES),
  /** When the invitation was last sent. */
  invitedAt: instantSchema,
  joinedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
});
export type Employee = z.output<typeof employeeSchema>;

export const employeeDetailSchema = employeeSchema.extend(allowanceSchema.shape);
export type EmployeeDetail = z.output<typeof employeeDetailSchema>;

export const employerSummarySchema = z.object({
  activeCount: z.int(),
  invitedCount: z.int(),
  waitingRequestCount: z.int(),
  /** What the employer has yet to repay on disbursed advances. */
  outstandingAmount: rupiahSchema,
});
export type EmployerSummary = z.output<typeof employerSummarySchema>;

const invitationSchema = z.object({
  id: idSchema,
  businessName: z.string(),
  monthlySalary: rupiahSchema,
});
export type Invitation = z.output<typeof invitationSchema>;

export const employmentOverviewSchema = z.object({
  invitations: z.array(invitationSchema),
  employment: invitationSchema.extend(allowanceSchema.shape).nullable(),
  /** The newest advance that is not yet disbursed. */
  pendingAdvance: advanceSchema.nullable(),
});
export type EmploymentOverview = z.output<typeof employmentOverviewSchema>;

/** One employee's advances that fall due in one month. */
const payrollDeductionSchema = z.object({
  /** The employment's id. */
  id: idSchema,
  name: z.string(),
  email: z.string(),
  advanceCount: z.int(),
  advancedAmount: rupiahSchema,
  /** `advancedAmount` with its interest. */
  deductionAmount: rupiahSchema,
  repaidAmount: rupiahSchema,
  firstDueDate: dateSchema,
});
export type PayrollDeduction = z.output<typeof payrollDeductionSchema>;

/** The totals cover the whole month, not only the page. */
export const payrollPageSchema = createPageSchema(payrollDeductionSchema).extend({
  employeeCount: z.int(),
  deductionAmount: rupiahSchema,
  repaidAmount: rupiahSchema,
});
export type PayrollPage = z.output<typeof payrollPageSchema>;
