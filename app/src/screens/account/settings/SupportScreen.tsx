import { MINUTE_MS } from '@bekal/core/dates/calendar';
import { DEFAULT_AFTER_DAYS } from '@bekal/core/loans/limits';
import { operatorRoutes } from '@bekal/core/operator/routes';
import { MAX_PIN_ATTEMPTS, PIN_LOCK_DURATION_MS } from '@bekal/core/pin/limits';
import { MAX_INSTANT_AMOUNT } from '@bekal/core/transfers/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { Card, RowCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useApiQuery } from '@/hooks/use-api-query';
import { showError } from '@/services/toast';

const ANSWER_NAMES = ['processing', 'locked', 'yearlyCost', 'late', 'fraud'] as const;
const ANSWER_FIGURES = {
  instantLimit: MAX_INSTANT_AMOUNT,
  attemptCount: MAX_PIN_ATTEMPTS,
  lockMinutes: PIN_LOCK_DURATION_MS / MINUTE_MS,
  defaultDays: DEFAULT_AFTER_DAYS,
};

function openExternalUrl(url: string): void {
  Linking.openURL(url).catch(showError);
}

export function SupportScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'help' });
  const query = useApiQuery(operatorRoutes.getOperator, {}, { savesOffline: true });
  const operator = query.data;
  return (
    <Screen title={t('title')}>
      <Section title={t('contact')}>
        {operator ? (
          <RowCard>
            <ListRow
              icon="mail"
              tone="info"
              title={t('email')}
              subtitle={operator.complaintsEmail}
              onPress={() => openExternalUrl(`mailto:${operator.complaintsEmail}`)}
            />
            <ListRow
              icon="call"
              tone="good"
              title={t('call')}
              subtitle={operator.complaintsPhone}
              onPress={() =>
                openExternalUrl(`tel:${operator.complaintsPhone.replace(/[^\d+]/g, '')}`)
              }
            />
          </RowCard>
        ) : (
          <QueryFallback query={query} skeletonHeights={[130]} />
        )}
        <Notice message={t('escalation')} />
      </Section>
      <Section title={t('questions')}>
        {ANSWER_NAMES.map((name) => (
          <Card key={name}>
            <Column gap="tiny">
              <Text variant="strong">{t(`answers.${name}.question`)}</Text>
              <Text color="secondaryText">{t(`answers.${name}.answer`, ANSWER_FIGURES)}</Text>
            </Column>
          </Card>
        ))}
      </Section>
    </Screen>
  );
}
