import type { Advance } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useFormat } from '@/hooks/use-format';
import { openScreen } from '@/navigation/actions';
import { ADVANCE_APPEARANCE } from './appearance';

export function AdvanceStatusPill({ status }: Pick<Advance, 'status'>): ReactNode {
  const { t } = useTranslation('advances');
  return <Pill label={t(`statuses.${status}`)} tone={ADVANCE_APPEARANCE[status].tone} />;
}

/** One advance in an employee's history. */
export function AdvanceHistoryRow({ advance }: { advance: Advance }): ReactNode {
  const { formatDate, formatRupiah } = useFormat();
  return (
    <ListRow
      {...ADVANCE_APPEARANCE[advance.status]}
      title={formatRupiah(advance.amount)}
      subtitle={formatDate(advance.requestedAt)}
      trailing={<AdvanceStatusPill status={advance.status} />}
      onPress={() => openScreen('Advance', { id: advance.id })}
    />
  );
}

/** One request that waits for the employer. */
export function WaitingRequestRow({ advance }: { advance: Advance }): ReactNode {
  const { t } = useTranslation('employment');
  const { formatRupiah, formatShortDate } = useFormat();
  const { id, employeeName, amount, expiresAt } = advance;
  return (
    <ListRow
      leading={<Avatar name={employeeName} />}
      title={employeeName}
      subtitle={expiresAt && t('requests.answerBy', { date: formatShortDate(expiresAt) })}
      value={formatRupiah(amount)}
      valueColor="waiting"
      onPress={() => openScreen('Advance', { id })}
    />
  );
}
