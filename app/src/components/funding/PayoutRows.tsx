import { getNetPayout, type PayoutShare } from '@bekal/core/funding/payout-shares';
import type { ExpectedPayout, PositionDetail } from '@bekal/core/funding/schemas';
import { countDaysLate } from '@bekal/core/loans/arrears';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING, type ColorName } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getServerToday } from '@/store/connection';

interface PayoutRowProps {
  share: PayoutShare;
  title: string;
  leading: ReactNode;
  amountColor: ColorName;
}

const DISC_SIZE = 36;

function PayoutRow({ share, title, leading, amountColor }: PayoutRowProps): ReactNode {
  const { t } = useTranslation('funding');
  const { formatRupiah } = useFormat();
  const { principal, interest, tax } = share;
  return (
    <Row style={styles.row}>
      {leading}
      <Column fills gap="none">
        <Row wraps gap="tiny" justify="space-between">
          <Text variant="strong">{title}</Text>
          <Text variant="strong" color={amountColor} isTabular>
            {formatRupiah(getNetPayout(share))}
          </Text>
        </Row>
        <Text variant="caption" color="secondaryText">
          {t('payouts.parts', { principal, interest, tax })}
        </Text>
      </Column>
    </Row>
  );
}

export function ExpectedPayoutRows({ payouts }: { payouts: ExpectedPayout[] }): ReactNode {
  const { t } = useTranslation('funding');
  const { formatDate } = useFormat();
  return (
    <RowCard>
      {payouts.map(({ no, dueDate, ...share }) => {
        const isLate = countDaysLate(dueDate, getServerToday()) > 0;
        return (
          <PayoutRow
            key={no}
            share={share}
            title={isLate ? t('payouts.late', { dueDate }) : formatDate(dueDate)}
            leading={<Disc tone={isLate ? 'bad' : 'neutral'} text={String(no)} size={DISC_SIZE} />}
            amountColor={isLate ? 'bad' : 'text'}
          />
        );
      })}
    </RowCard>
  );
}

export function ReceivedPayoutRows({ payouts }: Pick<PositionDetail, 'payouts'>): ReactNode {
  const { formatDate } = useFormat();
  return (
    <RowCard>
      {payouts.map(({ repaymentId, paidAt, ...share }) => (
        <PayoutRow
          key={repaymentId}
          share={share}
          title={formatDate(paidAt)}
          leading={<Disc tone="good" icon="arrow-down" size={DISC_SIZE} />}
          amountColor="good"
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.medium } });
