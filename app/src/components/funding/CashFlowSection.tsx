import type { CashFlowSummary } from '@bekal/core/statements/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CashFlowChart } from '@/components/statements/CashFlowChart';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function CashFlowSection({ cashFlow }: { cashFlow: CashFlowSummary | null }): ReactNode {
  const { t } = useTranslation('funding');
  return (
    <Section title={t('cashFlow.title')}>
      {cashFlow ? (
        <Card>
          <CashFlowChart cashFlow={cashFlow} />
          <Text variant="caption" color="secondaryText">
            {t('cashFlow.source')}
          </Text>
        </Card>
      ) : (
        <Notice message={t('cashFlow.none')} />
      )}
    </Section>
  );
}
