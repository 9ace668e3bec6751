import { employmentRoutes } from '@bekal/core/employment/routes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AdvanceExplanation } from '@/components/employment/AdvanceExplanation';
import { INVITATION_DRAFT_KEY } from '@/components/employment/InviteButtons';
import { useSalaryHint } from '@/components/employment/use-salary-hint';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

export function EmployeeInviteScreen(): ReactNode {
  const { t } = useTranslation('employment');
  const { control, handleSubmit, clearDraft, showServerError } = useSchemaForm(
    employmentRoutes.inviteEmployee.body,
    { defaultValues: { email: '' }, draftKey: INVITATION_DRAFT_KEY },
  );
  const salaryHint = useSalaryHint(useWatch({ control, name: 'monthlySalary' }));
  const invitation = useApiAction(employmentRoutes.inviteEmployee, {
    onError: showServerError,
    onSuccess({ id, email }) {
      clearDraft();
      showConfirmation(t('invite.sent', { email }));
      replaceScreen('Employee', { id });
    },
  });
  const submit = handleSubmit((body) => invitation.run({ body }));
  return (
    <Screen
      title={t('invite.title')}
      footer={
        <Button
          label={t('invite.submit')}
          needsConnection
          isLoading={invitation.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="email"
          label={t('invite.email')}
          hint={t('invite.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormAmountField
          control={control}
          name="monthlySalary"
          label={t('monthlySalary')}
          hint={salaryHint}
        />
      </Card>
      <AdvanceExplanation />
    </Screen>
  );
}
