import type { LoanSimulation } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';

/** The schedule before it has dates. Consecutive installments of one amount share a row. */
export function PlannedSchedule({ schedule }: Pick<LoanSimulation, 'schedule'>): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah } = useFormat();
  const runEnds = schedule.filter(({ amount }, index) => amount !== schedule[index + 1]?.amount);
  return (
    <Card>
      <Section title={t('schedule')} />
      {runEnds.map(({ no: lastNo, amount }, index) => {
        const firstNo = (runEnds[index - 1]?.no ?? 0) + 1;
        return firstNo === lastNo ? (
          <DetailRow
            key={lastNo}
            label={t('plan.month', { no: lastNo })}
            value={formatRupiah(amount)}
          />
        ) : (
          <DetailRow
            key={lastNo}
            label={t('plan.months', { firstNo, lastNo })}
            value={`${lastNo - firstNo + 1} × ${formatRupiah(amount)}`}
          />
        );
      })}
      <Text variant="caption" color="secondaryText">
        {t('plan.note')}
      </Text>
    </Card>
  );
}
