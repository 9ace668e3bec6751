import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { ADVANCE_REQUEST_TIMEOUT_DAYS } from '@bekal/core/employment/limits';
import { employmentRoutes as routes, type AdvanceInput } from '@bekal/core/employment/routes';
import { calculateAllowance, checkAdvanceAmount, quoteAdvance } from '@bekal/core/employment/rules';
import type {
  AdvanceAllowance,
  AdvanceDetail,
  EmployeeDetail,
} from '@bekal/core/employment/schemas';
import { sumRupiah } from '@bekal/core/money/rupiah';
import {
  createPage,
  enforceRule,
  fakeRoute,
  requireRecord,
  SAMPLE_ID,
  type FakeRoute,
  type FakeState,
} from './fake-route';

const EMPLOYEE = { id: SAMPLE_ID, name: 'Dewi Lestari', email: 'dewi@example.test' };
const EMPLOYMENT = { id: SAMPLE_ID, businessName: 'Toko Kenari', monthlySalary: 6_000_000 };

/** A business user sees the advance as its employer, and any other user as its employee. */
function createAdvance(
  state: FakeState,
  id: string,
  { amount, note }: AdvanceInput,
): AdvanceDetail {
  const allowance = calculateAllowance(EMPLOYMENT.monthlySalary, 0);
  return {
    ...quoteAdvance(amount),
    id,
    employmentId: EMPLOYMENT.id,
    employeeName: EMPLOYEE.name,
    businessName: EMPLOYMENT.businessName,
    status: 'requested',
    note: note || null,
    requestedAt: state.getNow(),
    expiresAt: addMilliseconds(state.getNow(), ADVANCE_REQUEST_TIMEOUT_DAYS * DAY_MS),
    dueDate: null,
    approvedAt: null,
    declineReason: null,
    cancelCause: null,
    events: [],
    employerView: state.profile.role === 'business' ? { loanStatus: null, allowance } : null,
  };
}

function listRequests(advances: AdvanceDetail[]): AdvanceDetail[] {
  return advances.filter(({ status }) => status === 'requested');
}

function getAllowance(advances: AdvanceDetail[]): AdvanceAllowance {
  const openAmount = sumRupiah(listRequests(advances).map(({ amount }) => amount));
  return calculateAllowance(EMPLOYMENT.monthlySalary, openAmount);
}

function createEmployerRoutes(state: FakeState, advances: AdvanceDetail[]): FakeRoute[] {
  const joinedAt = state.getNow();
  const getEmployee = (): EmployeeDetail => ({
    ...EMPLOYEE,
    ...getAllowance(advances),
    status: 'active',
    invitedAt: joinedAt,
    joinedAt,
    endedAt: null,
  });
  return [
    fakeRoute(routes.getEmployerSummary, () => ({
      activeCount: 1,
      invitedCount: 0,
      waitingRequestCount: listRequests(advances).length,
      outstandingAmount: 0,
    })),
    fakeRoute(routes.listEmployees, () => createPage([getEmployee()])),
    fakeRoute(routes.getEmployee, getEmployee),
    fakeRoute(routes.listEmployeeAdvances, () => createPage(advances)),
    fakeRoute(routes.listAdvanceRequests, () => createPage(listRequests(advances))),
    fakeRoute(routes.declineAdvance, ({ params, body }) =>
      Object.assign(requireRecord(advances, params.id), {
        status: 'declined',
        declineReason: body.reason,
      }),
    ),
    fakeRoute(routes.listPayrollDeductions, ({ params }) => {
      const { amount, totalAmount } = quoteAdvance(1_000_000);
      const totals = { deductionAmount: totalAmount, repaidAmount: totalAmount };
      const deduction = {
        advanceCount: 1,
        advancedAmount: amount,
        firstDueDate: `${params.month}-01`,
      };
      return {
        ...createPage([{ ...EMPLOYEE, ...totals, ...deduction }]),
        ...totals,
        employeeCount: 1,
      };
    }),
  ];
}

function createEmployeeRoutes(state: FakeState, advances: AdvanceDetail[]): FakeRoute[] {
  return [
    fakeRoute(routes.getEmploymentOverview, () => ({
      invitations: [],
      employment: { ...EMPLOYMENT, ...getAllowance(advances) },
      pendingAdvance: listRequests(advances)[0] ?? null,
    })),
    fakeRoute(routes.listAdvances, () => createPage(advances)),
    fakeRoute(routes.getAdvance, ({ params }) => requireRecord(advances, params.id)),
    fakeRoute(routes.requestAdvance, ({ body }) => {
      enforceRule(checkAdvanceAmount(body.amount, getAllowance(advances).availableAmount));
      const advance = createAdvance(state, randomUUID(), body);
      advances.unshift(advance);
      return advance;
    }),
    fakeRoute(routes.withdrawAdvance, ({ params }) =>
      Object.assign(requireRecord(advances, params.id), { status: 'withdrawn' }),
    ),
  ];
}

export function createEmploymentRoutes(state: FakeState): FakeRoute[] {
  const advances = [createAdvance(state, SAMPLE_ID, { amount: 2_000_000, note: 'School fees' })];
  return [...createEmployerRoutes(state, advances), ...createEmployeeRoutes(state, advances)];
}
