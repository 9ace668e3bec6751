import {
  ADVANCE_TRANSITIONS,
  EMPLOYMENT_TRANSITIONS,
  type AdvanceAction,
  type EmploymentAction,
} from '@bekal/core/employment/status';
import { findNextStatus } from '@bekal/core/status/transitions';
import type { TransactionContext } from '../../platform/context';
import { RefusalError } from '../../platform/refusal-error';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import { employeeNotifications, employerNotifications } from './notifications';
import type { AdvanceRow, EmploymentRow } from './tables';

const TEMPLATES_BY_ACTION: Record<
  AdvanceAction,
  { employee?: NotificationTemplate; employer?: NotificationTemplate }
> = {
  approve: { employee: employeeNotifications.requestApproved },
  decline: { employee: employeeNotifications.requestDeclined },
  withdraw: { employer: employerNotifications.requestWithdrawn },
  lapse: {
    employee: employeeNotifications.requestLapsed,
    employer: employerNotifications.requestLapsed,
  },
  // The end of the employment has its own notification.
  cancel: {},
};

/** Applies `action` to a locked employment. */
export async function transitionEmployment(
  { db }: TransactionContext,
  employment: EmploymentRow,
  action: EmploymentAction,
  changes: Partial<Omit<EmploymentRow, 'status'>>,
): Promise<EmploymentRow> {
  const status = findNextStatus(EMPLOYMENT_TRANSITIONS, employment.status, action);
  if (!status) throw new RefusalError('employment_status_conflict');
  return db
    .updateTable('employments')
    .set({ ...changes, status })
    .where('id', '=', employment.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function notifyOfAdvance(
  context: TransactionContext,
  template: NotificationTemplate,
  userId: string,
  { id, amount, employeeName, declineReason, expiresAt }: AdvanceRow,
): Promise<void> {
  return notifyUser(context, template, {
    userId,
    target: { type: 'advance', id },
    figures: { amount, employeeName, reason: declineReason ?? '', expiresAt: expiresAt ?? '' },
  });
}

/** Applies `action` to a locked advance and notifies whom it concerns. An expired request cannot be approved. */
export async function transitionAdvance(
  context: TransactionContext,
  advance: AdvanceRow,
  action: AdvanceAction,
  declineReason?: string,
): Promise<void> {
  const status = findNextStatus(ADVANCE_TRANSITIONS, advance.status, action);
  const hasExpired = advance.expiresAt !== null && advance.expiresAt <= context.clock.getNow();
  if (!status || (action === 'approve' && hasExpired))
    throw new RefusalError('advance_status_conflict');
  const updatedAdvance = await context.db
    .updateTable('advances')
    .set({ status, declineReason, expiresAt: null })
    .where('id', '=', advance.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const { employee, employer } = TEMPLATES_BY_ACTION[action];
  if (employee) await notifyOfAdvance(context, employee, advance.employeeUserId, updatedAdvance);
  if (employer) await notifyOfAdvance(context, employer, advance.employerId, updatedAdvance);
}
