import { employmentRoutes } from '@bekal/core/employment/routes';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSalaryHint } from '@/components/employment/use-salary-hint';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormTextField } from '@/components/form/FormTextField';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { replaceScreen } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

const EXPLANATION_STEPS = [
  { name: 'join', icon: 'mail', tone: 'purple' },
  { name: 'approve', icon: 'checkmark', tone: 'good' },
  { name: 'repay', icon: 'calendar', tone: 'waiting' },
] as const;

export function EmployeeInviteScreen(): ReactNode {
  const { t } = useTranslation('employment');
  const { control, handleSubmit, clearDraft, showServerError } = useSchemaForm(
    employmentRoutes.inviteEmployee.body,
    { defaultValues: { email: '' }, draftKey: 'employee-invitation' },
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
      <Section title={t('invite.explanation')}>
        <RowCard>
          {EXPLANATION_STEPS.map(({ name, ...appearance }) => (
            <ListRow
              key={name}
              {...appearance}
              title={t(`invite.steps.${name}.title`)}
              subtitle={t(`invite.steps.${name}.message`)}
            />
          ))}
        </RowCard>
      </Section>
    </Screen>
  );
}
