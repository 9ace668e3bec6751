import type { Installment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Disc, Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';
import { INSTALLMENT_TONES } from './appearance';

interface ScheduleSectionProps {
  installments: Installment[];
  /** Makes each paid installment pressable. */
  onOpenReceipt?: (installmentNo: number) => void;
}

export function ScheduleSection({ installments, onOpenReceipt }: ScheduleSectionProps): ReactNode {
  const { t } = useTranslation('loans');
  const { formatDate, formatRupiah } = useFormat();
  if (installments.length === 0) return null;
  const nextDueNo = installments.find((installment) => installment.status === 'due')?.no;
  return (
    <Section title={t('schedule')}>
      <RowCard>
        {installments.map(({ no, amount, dueDate, status }) => {
          const tone = no === nextDueNo ? 'waiting' : INSTALLMENT_TONES[status];
          const onPress =
            status === 'paid' && onOpenReceipt ? (): void => onOpenReceipt(no) : undefined;
          return (
            <ListRow
              key={no}
              leading={<Disc tone={tone} text={String(no)} size={36} />}
              title={formatRupiah(amount)}
              subtitle={formatDate(dueDate)}
              onPress={onPress}
              trailing={
                <Row gap="tiny">
                  <Pill tone={tone} label={t(`installmentStatuses.${status}`)} />
                  {onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />}
                </Row>
              }
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
