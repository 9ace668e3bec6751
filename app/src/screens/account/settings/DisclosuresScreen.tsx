import { operatorRoutes } from '@bekal/core/operator/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DisclosureNotice, LegalSections } from '@/components/account/LegalSections';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Screen } from '@/components/layout/Screen';
import { Card, RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/use-api-query';

export function DisclosuresScreen(): ReactNode {
  const { t } = useTranslation('legal');
  const query = useApiQuery(operatorRoutes.getOperator, {}, { savesOffline: true });
  const operator = query.data;
  return (
    <Screen title={t('title')}>
      <Section title={t('supervision')}>
        {operator ? (
          <RowCard>
            <ListRow icon="business" tone="info" title={t('operator')} subtitle={operator.name} />
            <ListRow
              icon="shield-checkmark"
              tone="good"
              title={t('registration')}
              subtitle={operator.registrations.join('\n')}
            />
            <ListRow
              icon="chatbubbles"
              tone="purple"
              title={t('complaints')}
              subtitle={`${operator.complaintsEmail}\n${operator.complaintsPhone}`}
            />
          </RowCard>
        ) : (
          <QueryFallback query={query} skeletonHeights={[220]} />
        )}
      </Section>
      <Section title={t('disclosures.heading')}>
        <DisclosureNotice name="notBank" />
        <DisclosureNotice name="notStocks" />
        <DisclosureNotice name="notDeposit" />
      </Section>
      {(['risk', 'terms'] as const).map((document) => (
        <Section key={document} title={t(`${document}.heading`)}>
          <Card>
            <LegalSections document={document} />
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
