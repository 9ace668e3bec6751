import { employmentRoutes as routes } from '@bekal/core/employment/routes';
import { implementRoute, type Feature } from '../../feature';
import { runInTransaction } from '../../platform/database/transaction';
import { getProfile } from '../users/profile';
import { assignRole } from '../users/users';
import {
  getAdvanceDetail,
  listEmploymentAdvances,
  listOwnAdvances,
  listWaitingRequests,
} from './advance-queries';
import {
  advanceLapseSweep,
  approveAdvance,
  declineAdvance,
  requestAdvance,
  withdrawAdvance,
} from './advances';
import { getEmployee, getEmployerSummary, listEmployees } from './employer-queries';
import { changeSalary, endEmployment, leaveEmployment } from './employments';
import { acceptInvitation, inviteEmployee, resendInvitation } from './invitations';
import { advanceLedgerChecks } from './ledger-checks';
import { getEmploymentOverview } from './overview';
import { exportPayrollDeductions, listPayrollDeductions } from './payroll';

const employerRoutes = [
  implementRoute(routes.getEmployerSummary, ({ context, user }) =>
    getEmployerSummary(context, user.id),
  ),

  implementRoute(routes.listEmployees, ({ context, user, query }) =>
    listEmployees(context, user.id, query),
  ),

  implementRoute(routes.inviteEmployee, async ({ context, user, body, language }) =>
    getEmployee(context, user.id, await inviteEmployee(context, user.id, body, language)),
  ),

  implementRoute(routes.getEmployee, ({ context, user, params }) =>
    getEmployee(context, user.id, params.id),
  ),

  implementRoute(routes.resendInvitation, async ({ context, user, params, language }) => {
    await resendInvitation(context, user.id, params.id, language);
    return getEmployee(context, user.id, params.id);
  }),

  implementRoute(routes.changeSalary, ({ context, user, params, body }) =>
    runInTransaction(context, async (transaction) => {
      await changeSalary(transaction, user.id, params.id, body.monthlySalary);
      return getEmployee(transaction, user.id, params.id);
    }),
  ),

  implementRoute(routes.endEmployment, ({ context, user, params }) =>
    runInTransaction(context, async (transaction) => {
      await endEmployment(transaction, user.id, params.id);
      return getEmployee(transaction, user.id, params.id);
    }),
  ),

  implementRoute(routes.listEmployeeAdvances, async ({ context, user, params, query }) => {
    const employee = await getEmployee(context, user.id, params.id);
    return listEmploymentAdvances(context, employee.id, query);
  }),

  implementRoute(routes.listAdvanceRequests, ({ context, user, query }) =>
    listWaitingRequests(context, user.id, query),
  ),

  implementRoute(routes.approveAdvance, async ({ context, user, params }) => {
    await approveAdvance(context, user.id, params.id);
    return getAdvanceDetail(context, user.id, params.id);
  }),

  implementRoute(routes.declineAdvance, ({ context, user, params, body }) =>
    runInTransaction(context, async (transaction) => {
      await declineAdvance(transaction, user.id, params.id, body.reason);
      return getAdvanceDetail(transaction, user.id, params.id);
    }),
  ),

  implementRoute(routes.listPayrollDeductions, ({ context, user, params, query }) =>
    listPayrollDeductions(context, user.id, params.month, query),
  ),

  implementRoute(routes.downloadPayrollDeductions, ({ context, user, params, language }) =>
    exportPayrollDeductions(context, user.id, params.month, language),
  ),
];

const employeeRoutes = [
  implementRoute(routes.getEmploymentOverview, ({ context, user }) =>
    getEmploymentOverview(context, user.id),
  ),

  implementRoute(routes.joinAsEmployee, ({ context, user, params }) =>
    runInTransaction(context, async (transaction) => {
      await assignRole(transaction, user.id, 'employee');
      await acceptInvitation(transaction, user.id, params.id);
      return getProfile(transaction, user.id);
    }),
  ),

  implementRoute(routes.acceptInvitation, ({ context, user, params }) =>
    runInTransaction(context, async (transaction) => {
      await acceptInvitation(transaction, user.id, params.id);
      return {};
    }),
  ),

  implementRoute(routes.leaveEmployment, ({ context, user, params }) =>
    runInTransaction(context, async (transaction) => {
      await leaveEmployment(transaction, user.id, params.id);
      return {};
    }),
  ),

  implementRoute(routes.requestAdvance, async ({ context, user, body }) =>
    getAdvanceDetail(context, user.id, await requestAdvance(context, user.id, body)),
  ),

  implementRoute(routes.listAdvances, ({ context, user, query }) =>
    listOwnAdvances(context, user.id, query),
  ),

  implementRoute(routes.getAdvance, ({ context, user, params }) =>
    getAdvanceDetail(context, user.id, params.id),
  ),

  implementRoute(routes.withdrawAdvance, ({ context, user, params }) =>
    runInTransaction(context, async (transaction) => {
      await withdrawAdvance(transaction, user.id, params.id);
      return getAdvanceDetail(transaction, user.id, params.id);
    }),
  ),
];

export const employmentFeature: Feature = {
  ledgerChecks: advanceLedgerChecks,
  sweeps: [advanceLapseSweep],
  routes: [...employerRoutes, ...employeeRoutes],
};
