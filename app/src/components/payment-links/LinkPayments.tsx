import { PAYMENT_METHOD_NAMES } from '@bekal/core/payment-links/methods';
import type { LinkPayment } from '@bekal/core/payment-links/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/theme';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { METHOD_APPEARANCE } from './appearance';

export function LinkPayments({ payments }: { payments: LinkPayment[] }): ReactNode {
  const { t } = useTranslation('paymentLinks');
  const language = useLanguage();
  const { formatDateTime, formatSignedNumber } = useFormat();
  if (payments.length === 0) return null;
  return (
    <Section title={t('payments')}>
      <RowCard>
        {payments.map(({ id, method, amount, flag, receivedAt }) => (
          <View key={id} style={flag && styles.flagged}>
            <ListRow
              {...METHOD_APPEARANCE[method]}
              title={PAYMENT_METHOD_NAMES[method][language]}
              subtitle={formatDateTime(receivedAt)}
              value={formatSignedNumber(amount)}
              valueColor="good"
            />
            {flag && <Notice tone="waiting" message={t(`flags.${flag}`)} />}
          </View>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ flagged: { paddingBottom: SPACING.medium } });
