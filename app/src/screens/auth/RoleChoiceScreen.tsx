import { userRoutes } from '@bekal/core/users/routes';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LegalSections, type LegalDocument } from '@/components/account/LegalSections';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { ChoiceCards } from '@/components/ui/ChoiceCards';
import { Intro } from '@/components/ui/Intro';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Checkbox } from '@/components/ui/Toggles';
import { useApiAction } from '@/hooks/use-api-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { findRefusal } from '@/services/api/problem';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';

export function RoleChoiceScreen(): ReactNode {
  const { session } = useServices();
  const { t } = useTranslation(['auth', 'legal']);
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  const { control, handleSubmit } = useSchemaForm(userRoutes.chooseRole.body, {
    defaultValues: { consent: false },
  });
  const role = useController({ control, name: 'role' });
  const consent = useController({ control, name: 'consent' });
  const registration = useApiAction(userRoutes.chooseRole, {
    onSuccess: (profile) => session.completeRegistration(profile),
    // An earlier attempt succeeded but its reply was lost, so only the token is out of date.
    onError: (error) =>
      findRefusal(error)?.code === 'role_already_chosen'
        ? void session.refreshTokens().catch(showError)
        : showError(error),
  });
  const submit = handleSubmit((body) => registration.run({ body }));

  return (
    <Screen
      title={t('role.title')}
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
      <Intro heading={t('role.heading')} />
      <ChoiceCards
        label={t('role.heading')}
        value={role.field.value}
        onChange={role.field.onChange}
        options={[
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
        ]}
      />
      {role.fieldState.error && <Notice tone="bad" message={t('role.required')} />}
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
