import type { Installment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';
import { INSTALLMENT_TONES } from './appearance';

export function ScheduleSection({ installments }: { installments: Installment[] }): ReactNode {
  const { t } = useTranslation('loans');
  const { formatDate, formatRupiah } = useFormat();
  if (installments.length === 0) return null;
  const nextDueNo = installments.find((installment) => installment.status === 'due')?.no;
  return (
    <Section title={t('schedule')}>
      <RowCard>
        {installments.map(({ no, amount, dueDate, status }) => {
          const tone = no === nextDueNo ? 'waiting' : INSTALLMENT_TONES[status];
          return (
            <ListRow
              key={no}
              leading={<Disc tone={tone} text={String(no)} size={36} />}
              title={formatRupiah(amount)}
              subtitle={formatDate(dueDate)}
              trailing={<Pill tone={tone} label={t(`installmentStatuses.${status}`)} />}
            />
          );
        })}
      </RowCard>
    </Section>
  );
}
