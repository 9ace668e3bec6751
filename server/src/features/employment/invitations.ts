import { HOUR_MS } from '@bekal/core/dates/calendar';
import type { InvitationInput } from '@bekal/core/employment/routes';
import { calculateAllowance } from '@bekal/core/employment/rules';
import type { Language } from '@bekal/core/i18n/language';
import { formatMessage } from '@bekal/core/i18n/messages';
import type { DataContext, TransactionContext } from '../../platform/context';
import { isUniqueViolation } from '../../platform/database/errors';
import { runInTransaction } from '../../platform/database/transaction';
import { generateId } from '../../platform/ids';
import { enforceRateLimit, type RateLimit } from '../../platform/rate-limit';
import { RefusalError } from '../../platform/refusal-error';
import { enqueueMessages } from '../messages/outbox';
import { notifyUser } from '../notifications/notify';
import { getBusinessByOwner, getUser } from '../users/users';
import { assertNotOwner, lockEmployment, requireInvitee } from './access';
import { getEmployee } from './employer-queries';
import { notifyEmployer } from './employments';
import { employeeNotifications, employerNotifications, invitationMail } from './notifications';
import type { EmploymentRow } from './tables';
import { transitionEmployment } from './transitions';

const EMPLOYER_LIMIT: RateLimit = { name: 'invite_employer', maxRequests: 60, windowMs: HOUR_MS };
const RECIPIENT_LIMIT: RateLimit = { name: 'invite_recipient', maxRequests: 3, windowMs: HOUR_MS };

async function enforceInvitationLimits(
  context: DataContext,
  employerId: string,
  email: string,
): Promise<void> {
  // Counted per employer, so that one business cannot use up another's invitations to an address.
  await enforceRateLimit(context, RECIPIENT_LIMIT, `${employerId}:${email}`);
  await enforceRateLimit(context, EMPLOYER_LIMIT, employerId);
}

/** The mail is in the recipient's language if they have an account, and otherwise in the sender's. */
async function sendInvitation(
  context: TransactionContext,
  { employerId, email, monthlySalary }: EmploymentRow,
  senderLanguage: Language,
): Promise<void> {
  const recipient = await context.db
    .selectFrom('users')
    .select(['id', 'role', 'language'])
    .where('email', '=', email)
    .executeTakeFirst();
  const figures = {
    ...calculateAllowance(monthlySalary, 0),
    email,
    businessName: (await getBusinessByOwner(context, employerId)).name,
    appUrl: `${context.settings.publicUrl}/app/`,
    operatorName: context.settings.operator.name,
  };
  const language = recipient?.language ?? senderLanguage;
  const subject = formatMessage(invitationMail.subject, figures, language);
  const text = formatMessage(invitationMail.text, figures, language);
  await enqueueMessages(context, [{ channel: 'mail', to: email, subject, text }], 'normal');

  if (!recipient || recipient.role === 'reviewer') return;
  await notifyUser(context, employeeNotifications.invited, {
    userId: recipient.id,
    target: { type: 'advance', id: null },
    figures,
  });
}

/** Returns the employment's id. Nothing in the result reveals whether `input.email` has an account. */
export async function inviteEmployee(
  context: DataContext,
  employerId: string,
  input: InvitationInput,
  language: Language,
): Promise<string> {
  const employer = await getUser(context, employerId);
  if (employer.email === input.email) throw new RefusalError('self_employment', {}, 'email');
  await enforceInvitationLimits(context, employerId, input.email);

  return runInTransaction(context, async (transaction) => {
    const invitedAt = transaction.clock.getNow();
    const employment = await transaction.db
      .insertInto('employments')
      .values({ ...input, id: generateId(), employerId, status: 'invited', invitedAt })
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch((error: unknown) => {
        throw isUniqueViolation(error, 'employments_open_email')
          ? new RefusalError('employee_already_invited', {}, 'email')
          : error;
      });
    await sendInvitation(transaction, employment, language);
    return employment.id;
  });
}

export async function resendInvitation(
  context: DataContext,
  employerId: string,
  employmentId: string,
  language: Language,
): Promise<void> {
  const { email } = await getEmployee(context, employerId, employmentId);
  await enforceInvitationLimits(context, employerId, email);
  await runInTransaction(context, async (transaction) => {
    const employment = await lockEmployment(transaction, employmentId);
    const invitedAt = transaction.clock.getNow();
    await transitionEmployment(transaction, employment, 'resend', { invitedAt });
    await sendInvitation(transaction, employment, language);
  });
}

export async function acceptInvitation(
  context: TransactionContext,
  userId: string,
  employmentId: string,
): Promise<void> {
  const user = await getUser(context, userId);
  const employment = requireInvitee(await lockEmployment(context, employmentId), user);
  await assertNotOwner(context, employment, userId);
  const changes = { employeeUserId: userId, joinedAt: context.clock.getNow() };
  await transitionEmployment(context, employment, 'accept', changes).catch((error: unknown) => {
    throw isUniqueViolation(error, 'employments_active_employee')
      ? new RefusalError('already_employed')
      : error;
  });
  await notifyEmployer(context, employerNotifications.invitationAccepted, employment);
}
