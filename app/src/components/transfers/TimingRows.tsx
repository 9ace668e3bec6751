import { getJakartaDate, type Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { chooseRail, getRtgsArrivalDate } from '@bekal/core/transfers/schedule';
import type { Transfer } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { getServerToday } from '@/store/connection';

export function ArrivalRow({ amount, sendsAt }: { amount: Rupiah; sendsAt: Instant }): ReactNode {
  const { t } = useTranslation('transfers');
  const isRtgs = chooseRail(amount) === 'rtgs';
  const date = isRtgs ? getRtgsArrivalDate(sendsAt) : getJakartaDate(sendsAt);
  const isLater = isRtgs || date > getServerToday();
  return (
    <DetailRow
      label={t('fields.arrival')}
      value={isLater ? t('arrival.later', { date }) : t('arrival.immediate')}
    />
  );
}

export function RepeatRow({
  recurrence = 'none',
  endDate,
}: Partial<Pick<Transfer, 'recurrence' | 'endDate'>>): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  if (recurrence === 'none' || !endDate) return null;
  return (
    <DetailRow
      label={t('fields.repeat')}
      value={t('repeatsUntil', { recurrence: t(`common:recurrences.${recurrence}`), endDate })}
    />
  );
}
