import { z } from 'zod';
import { ACCESS } from '../api/access';
import type { Routes } from '../api/route';
import {
  amountSchema,
  createOptionalTextSchema,
  createPageSchema,
  emailSchema,
  emptySchema,
  idParamsSchema,
  monthParamsSchema,
  pageQuerySchema,
  reasonSchema,
  searchQuerySchema,
} from '../api/schemas';
import { refuseWith } from '../refusals/schema-issues';
import { consentSchema, profileSchema } from '../users/routes';
import { MIN_MONTHLY_SALARY } from './limits';
import {
  advanceDetailSchema,
  advanceSchema,
  employeeDetailSchema,
  employeeSchema,
  employerSummarySchema,
  employmentOverviewSchema,
  payrollPageSchema,
} from './schemas';
import { EMPLOYMENT_STATUSES } from './status';

const salarySchema = amountSchema.min(MIN_MONTHLY_SALARY, refuseWith('salary_too_small'));
const advancePageSchema = createPageSchema(advanceSchema);

const invitationInputSchema = z.object({ email: emailSchema, monthlySalary: salarySchema });
export type InvitationInput = z.output<typeof invitationInputSchema>;

const advanceInputSchema = z.object({
  amount: amountSchema,
  note: createOptionalTextSchema(140).optional(),
});
export type AdvanceInput = z.output<typeof advanceInputSchema>;

const employeeListQuerySchema = searchQuerySchema.extend({
  status: z.enum(EMPLOYMENT_STATUSES).optional(),
});
export type EmployeeListQuery = z.output<typeof employeeListQuerySchema>;

const employerRoutes = {
  getEmployerSummary: {
    method: 'GET',
    path: '/employer-summary',
    summary: 'Count employees and waiting requests, and sum what is owed on advances',
    access: ACCESS.verifiedBusiness,
    response: employerSummarySchema,
  },
  listEmployees: {
    method: 'GET',
    path: '/employees',
    summary: "List the business's employees and invitations, newest first",
    access: ACCESS.verifiedBusiness,
    query: employeeListQuerySchema,
    response: createPageSchema(employeeSchema),
  },
  inviteEmployee: {
    method: 'POST',
    path: '/employees',
    summary: 'Invite an employee by email, with the monthly salary',
    access: ACCESS.verifiedBusiness,
    body: invitationInputSchema,
    response: employeeDetailSchema,
  },
  getEmployee: {
    method: 'GET',
    path: '/employees/:id',
    summary: 'Get an employment, with what the employee owes and can request',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: employeeDetailSchema,
  },
  resendInvitation: {
    method: 'POST',
    path: '/employees/:id/resend',
    summary: 'Send an open invitation again',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: employeeDetailSchema,
  },
  changeSalary: {
    method: 'PUT',
    path: '/employees/:id/salary',
    summary: 'Change the monthly salary',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    body: z.object({ monthlySalary: salarySchema }),
    response: employeeDetailSchema,
  },
  endEmployment: {
    method: 'POST',
    path: '/employees/:id/end',
    summary: 'Cancel an invitation, or end an employment and cancel its undisbursed advances',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    response: employeeDetailSchema,
  },
  listEmployeeAdvances: {
    method: 'GET',
    path: '/employees/:id/advances',
    summary: "List an employment's advances, newest first",
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: advancePageSchema,
  },
  listAdvanceRequests: {
    method: 'GET',
    path: '/advance-requests',
    summary: 'List the requests that wait for the employer, oldest first',
    access: ACCESS.verifiedBusiness,
    query: pageQuerySchema,
    response: advancePageSchema,
  },
  approveAdvance: {
    method: 'POST',
    path: '/advances/:id/approve',
    summary: 'Approve a request, which submits a salary loan with the employer as its borrower',
    access: ACCESS.verifiedBusiness,
    kind: 'money',
    params: idParamsSchema,
    response: advanceDetailSchema,
  },
  declineAdvance: {
    method: 'POST',
    path: '/advances/:id/decline',
    summary: 'Reject a request, with a reason that the employee sees',
    access: ACCESS.verifiedBusiness,
    params: idParamsSchema,
    body: reasonSchema,
    response: advanceDetailSchema,
  },
  listPayrollDeductions: {
    method: 'GET',
    path: '/payroll/:month',
    summary: 'List, by employee, the advances that fall due in a month',
    access: ACCESS.verifiedBusiness,
    params: monthParamsSchema,
    query: pageQuerySchema,
    response: payrollPageSchema,
  },
  downloadPayrollDeductions: {
    method: 'GET',
    path: '/payroll/:month/csv',
    summary: "Download a month's payroll deductions as CSV",
    access: ACCESS.verifiedBusiness,
    kind: 'download',
    params: monthParamsSchema,
  },
} as const satisfies Routes;

const employeeRoutes = {
  getEmploymentOverview: {
    method: 'GET',
    path: '/me/employment',
    summary: "Get the caller's open invitations, employment and available amount",
    access: ACCESS.signedIn,
    response: employmentOverviewSchema,
  },
  joinAsEmployee: {
    method: 'POST',
    path: '/employments/:id/join',
    summary: 'Accept an invitation at sign-up, which takes the employee role',
    access: ACCESS.signedIn,
    params: idParamsSchema,
    body: z.object({ consent: consentSchema }),
    response: profileSchema,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/employments/:id/accept',
    summary: 'Accept an invitation from an existing account, which keeps its role',
    access: ACCESS.customer,
    params: idParamsSchema,
    response: emptySchema,
  },
  leaveEmployment: {
    method: 'POST',
    path: '/employments/:id/leave',
    summary: 'Decline an invitation, or leave an employment and cancel its undisbursed advances',
    access: ACCESS.customer,
    params: idParamsSchema,
    response: emptySchema,
  },
  requestAdvance: {
    method: 'POST',
    path: '/advances',
    summary: 'Request a salary advance and consent to its deduction from the salary',
    access: ACCESS.verifiedCustomer,
    kind: 'money',
    isAllowedAfterPinReset: true,
    body: advanceInputSchema,
    response: advanceDetailSchema,
  },
  listAdvances: {
    method: 'GET',
    path: '/advances',
    summary: "List the caller's own advances, newest first",
    access: ACCESS.verifiedCustomer,
    query: pageQuerySchema,
    response: advancePageSchema,
  },
  getAdvance: {
    method: 'GET',
    path: '/advances/:id',
    summary: 'Get an advance, as its employee or its employer',
    access: ACCESS.verifiedCustomer,
    params: idParamsSchema,
    response: advanceDetailSchema,
  },
  withdrawAdvance: {
    method: 'POST',
    path: '/advances/:id/withdraw',
    summary: 'Withdraw an advance before disbursement; investors are refunded',
    access: ACCESS.verifiedCustomer,
    params: idParamsSchema,
    response: advanceDetailSchema,
  },
} as const satisfies Routes;

export const employmentRoutes = { ...employerRoutes, ...employeeRoutes } as const;
