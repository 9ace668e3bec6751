import type { Position } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanHeading } from '@/components/funding/LoanHeading';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { CaptionedMeter } from '@/components/ui/CaptionedMeter';
import { CardButton, Inset } from '@/components/ui/Card';
import { Stats } from '@/components/ui/Stats';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';

interface PositionProps {
  position: Position;
  isOnHero?: boolean;
}

/** The installments paid and the next due date. It renders nothing unless the loan is outstanding. */
export function PositionProgress({ position, isOnHero }: PositionProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const { paidInstallmentCount, tenor, nextDueDate, daysLate } = position;
  if (!nextDueDate) return null;

  return (
    <CaptionedMeter
      label={t('position.progress', { paidInstallmentCount, tenor })}
      caption={
        daysLate > 0
          ? t('position.daysLate', { count: daysLate })
          : t('position.nextDue', { nextDueDate })
      }
      fraction={paidInstallmentCount / tenor}
      isOnHero={isOnHero}
    />
  );
}

export function PositionStats({ position, isOnHero }: PositionProps): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatRupiah } = useFormat();
  return (
    <Stats
      isOnHero={isOnHero}
      stats={[
        { label: t('position.stake'), value: formatRupiah(position.stake) },
        position.status === 'cancelled'
          ? { label: t('position.refunded'), value: formatRupiah(position.stake) }
          : { label: t('position.received'), value: formatRupiah(position.returnsPaid) },
      ]}
    />
  );
}

export function PositionCard({ position }: { position: Position }): ReactNode {
  const { t } = useTranslation('loans');
  const { formatRupiah } = useFormat();
  const { id, businessName, status, stake } = position;
  return (
    <CardButton
      label={[businessName, t(`statuses.${status}`), formatRupiah(stake)].join(', ')}
      onPress={() => openScreen('Funding', { id })}
    >
      <LoanHeading listing={position} accessory={<LoanStatusPill status={status} />} />
      <Inset>
        <PositionStats position={position} />
      </Inset>
      <PositionProgress position={position} />
    </CardButton>
  );
}
