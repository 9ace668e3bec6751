import type { Installment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { Disc, Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { INSTALLMENT_TONES } from './appearance';

interface ScheduleSectionProps {
  installments: Installment[];
  /** Makes each paid installment pressable. */
  onOpenReceipt?: (installmentNo: number) => void;
}

interface InstallmentRowProps extends Pick<ScheduleSectionProps, 'onOpenReceipt'> {
  installment: Installment;
  isNextDue: boolean;
}

/** The pill moves under the amount when both do not fit, so that an amount never breaks. */
function InstallmentRow({
  installment: { no, amount, dueDate, status },
  isNextDue,
  onOpenReceipt,
}: InstallmentRowProps): ReactNode {
  const { t } = useTranslation('loans');
  const { formatDate, formatRupiah } = useFormat();
  const tone = isNextDue ? 'waiting' : INSTALLMENT_TONES[status];
  const hasReceipt = status === 'paid' && onOpenReceipt !== undefined;
  const content = (
    <Row style={styles.row}>
      <Disc tone={tone} text={String(no)} size={36} />
      <Row fills wraps gap="tiny" justify="space-between">
        <Column gap="none">
          <Text variant="strong">{formatRupiah(amount)}</Text>
          <Text variant="caption" color="secondaryText">
            {formatDate(dueDate)}
          </Text>
        </Column>
        <Row gap="small">
          {hasReceipt && <Icon name="receipt-outline" size={18} color="secondaryText" />}
          <Pill tone={tone} label={t(`installmentStatuses.${status}`)} />
        </Row>
      </Row>
    </Row>
  );
  if (!hasReceipt) return content;
  return (
    <Touchable label={t('openReceipt', { no, amount })} onPress={() => onOpenReceipt(no)}>
      {content}
    </Touchable>
  );
}

export function ScheduleSection({ installments, onOpenReceipt }: ScheduleSectionProps): ReactNode {
  const { t } = useTranslation('loans');
  if (installments.length === 0) return null;
  const nextDue = installments.find(({ status }) => status === 'due');
  return (
    <Section title={t('schedule')}>
      <RowCard>
        {installments.map((installment) => (
          <InstallmentRow
            key={installment.no}
            installment={installment}
            isNextDue={installment === nextDue}
            onOpenReceipt={onOpenReceipt}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.medium } });
