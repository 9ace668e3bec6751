import { employmentRoutes } from '@bekal/core/employment/routes';
import type { Employee } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useApiAction } from '@/hooks/use-api-action';
import { openScreen } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';
import { saveDraft } from '@/store/user-data';

export const INVITATION_DRAFT_KEY = 'employee-invitation';

/** Opens the invitation form, filled in if `formerEmployee` is given. */
export function InviteButton({ formerEmployee }: { formerEmployee?: Employee }): ReactNode {
  const { t } = useTranslation('employment');

  function openForm(): void {
    if (formerEmployee) {
      const { email, monthlySalary } = formerEmployee;
      saveDraft(INVITATION_DRAFT_KEY, { email, monthlySalary });
    }
    openScreen('EmployeeInvite');
  }

  return (
    <Button
      icon="person-add"
      label={t(formerEmployee ? 'invite.again' : 'invite.title')}
      onPress={openForm}
    />
  );
}

export function ResendButton({ employee: { id, email } }: { employee: Employee }): ReactNode {
  const { t } = useTranslation('employment');
  const resending = useApiAction(employmentRoutes.resendInvitation, {
    onSuccess: () => showConfirmation(t('invite.sent', { email })),
  });
  return (
    <Button
      icon="mail"
      label={t('employee.resend')}
      needsConnection
      isLoading={resending.isPending}
      onPress={() => resending.run({ params: { id } })}
    />
  );
}
