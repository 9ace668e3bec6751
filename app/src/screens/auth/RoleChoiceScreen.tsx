import { employmentRoutes } from '@bekal/core/employment/routes';
import type { Invitation } from '@bekal/core/employment/schemas';
import { consentSchema, userRoutes, type Profile } from '@bekal/core/users/routes';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { LegalSections, type LegalDocument } from '@/components/account/LegalSections';
import { useEmploymentOverview } from '@/components/employment/use-employment-overview';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ChoiceCards, type ChoiceCardOption } from '@/components/ui/ChoiceCards';
import { Intro } from '@/components/ui/Intro';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Checkbox } from '@/components/ui/Toggles';
import { useApiAction, type ApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { findRefusal } from '@/services/api/problem';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';

/** `choice` is a role, or the id of the invitation to join as an employee. */
const registrationSchema = z.object({ choice: z.string(), consent: consentSchema });

function useChoiceOptions(invitations: Invitation[] = []): ChoiceCardOption<string>[] {
  const { t } = useTranslation(['auth', 'advances']);
  return [
    {
      value: 'business',
      icon: 'storefront',
      tone: 'info',
      label: t('role.business.label'),
      description: t('role.business.description'),
    },
    {
      value: 'investor',
      icon: 'trending-up',
      tone: 'good',
      label: t('role.investor.label'),
      description: t('role.investor.description'),
    },
    ...invitations.map(({ id, businessName }): ChoiceCardOption<string> => ({
      value: id,
      icon: 'people',
      tone: 'purple',
      label: t('advances:signUp.label'),
      description: t('advances:signUp.description', { businessName }),
    })),
  ];
}

function useRegistration(): Omit<ApiAction<z.output<typeof registrationSchema>>, 'error'> {
  const { session } = useServices();
  const callbacks = {
    onSuccess: (profile: Profile): Promise<void> => session.completeRegistration(profile),
    // An earlier attempt succeeded but its reply was lost, so only the token is out of date.
    onError: (error: Error): void =>
      findRefusal(error)?.code === 'role_already_chosen'
        ? void session.refreshTokens().catch(showError)
        : showError(error),
  };
  const roleChoice = useApiAction(userRoutes.chooseRole, callbacks);
  const joining = useApiAction(employmentRoutes.joinAsEmployee, callbacks);
  return {
    isPending: roleChoice.isPending || joining.isPending,
    run: ({ choice, consent }) =>
      choice === 'business' || choice === 'investor'
        ? roleChoice.run({ body: { role: choice, consent } })
        : joining.run({ params: { id: choice }, body: { consent } }),
  };
}

export function RoleChoiceScreen(): ReactNode {
  const { session } = useServices();
  const { t } = useTranslation(['auth', 'legal']);
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  const { control, handleSubmit } = useSchemaForm(registrationSchema, {
    defaultValues: { consent: false },
  });
  const choice = useController({ control, name: 'choice' });
  const consent = useController({ control, name: 'consent' });
  const overviewQuery = useEmploymentOverview();
  const options = useChoiceOptions(overviewQuery.data?.invitations);
  const registration = useRegistration();
  const submit = handleSubmit((values) => registration.run(values));

  return (
    <Screen
      title={t('role.title')}
      query={overviewQuery}
      onBack={() => void session.signOut()}
      footer={
        <Button
          label={t('role.submit')}
          needsConnection
          isLoading={registration.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Intro heading={t('role.heading')} message={t('role.message')} />
      <ChoiceCards
        label={t('role.heading')}
        value={choice.field.value}
        onChange={choice.field.onChange}
        options={options}
      />
      {choice.fieldState.error && <Notice tone="bad" message={t('role.required')} />}
      <RowCard>
        <ListRow
          icon="document-text"
          tone="info"
          title={t('legal:terms.heading')}
          onPress={() => setOpenDocument('terms')}
        />
        <ListRow
          icon="warning"
          tone="waiting"
          title={t('legal:risk.heading')}
          onPress={() => setOpenDocument('risk')}
        />
      </RowCard>
      <Checkbox
        label={t('role.consent')}
        isChecked={consent.field.value}
        onChange={consent.field.onChange}
      />
      {consent.fieldState.error?.message !== undefined && (
        <Notice tone="bad" message={consent.fieldState.error.message} />
      )}
      {(['terms', 'risk'] as const).map((document) => (
        <Sheet
          key={document}
          isOpen={openDocument === document}
          onClose={() => setOpenDocument(null)}
          title={t(`legal:${document}.heading`)}
        >
          <LegalSections document={document} />
        </Sheet>
      ))}
    </Screen>
  );
}
