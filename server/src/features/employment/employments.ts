import type { Rupiah } from '@bekal/core/money/rupiah';
import type { TransactionContext } from '../../platform/context';
import { notifyUser, type NotificationTemplate } from '../notifications/notify';
import { getBusinessByOwner, getUser } from '../users/users';
import { lockEmployment, requireEmployer, requireInvitee } from './access';
import { cancelPendingAdvances } from './advances';
import { employeeNotifications, employerNotifications } from './notifications';
import type { EmploymentRow } from './tables';
import { transitionEmployment } from './transitions';

export function notifyEmployer(
  context: TransactionContext,
  template: NotificationTemplate,
  { id, employerId, email }: EmploymentRow,
): Promise<void> {
  return notifyUser(context, template, {
    userId: employerId,
    target: { type: 'employment', id },
    figures: { email },
  });
}

/** Does nothing if the invitation was never accepted. */
async function notifyEmployee(
  context: TransactionContext,
  template: NotificationTemplate,
  { employerId, employeeUserId, monthlySalary }: EmploymentRow,
): Promise<void> {
  if (!employeeUserId) return;
  const business = await getBusinessByOwner(context, employerId);
  await notifyUser(context, template, {
    userId: employeeUserId,
    target: { type: 'advance', id: null },
    figures: { businessName: business.name, monthlySalary },
  });
}

export async function changeSalary(
  context: TransactionContext,
  employerId: string,
  employmentId: string,
  monthlySalary: Rupiah,
): Promise<void> {
  const employment = requireEmployer(await lockEmployment(context, employmentId), employerId);
  const updatedEmployment = await transitionEmployment(context, employment, 'change_salary', {
    monthlySalary,
  });
  if (monthlySalary !== employment.monthlySalary)
    await notifyEmployee(context, employeeNotifications.salaryChanged, updatedEmployment);
}

async function closeEmployment(
  context: TransactionContext,
  employment: EmploymentRow,
): Promise<void> {
  await transitionEmployment(context, employment, 'end', { endedAt: context.clock.getNow() });
  await cancelPendingAdvances(context, employment);
}

/** The employer cancels an invitation or ends an employment. */
export async function endEmployment(
  context: TransactionContext,
  employerId: string,
  employmentId: string,
): Promise<void> {
  const employment = requireEmployer(await lockEmployment(context, employmentId), employerId);
  await closeEmployment(context, employment);
  await notifyEmployee(context, employeeNotifications.employmentEnded, employment);
}

/** The invitee declines an invitation, or the employee leaves. */
export async function leaveEmployment(
  context: TransactionContext,
  userId: string,
  employmentId: string,
): Promise<void> {
  const user = await getUser(context, userId);
  const employment = requireInvitee(await lockEmployment(context, employmentId), user);
  await closeEmployment(context, employment);
  const { invitationDeclined, employeeLeft } = employerNotifications;
  const template = employment.status === 'invited' ? invitationDeclined : employeeLeft;
  await notifyEmployer(context, template, employment);
}
