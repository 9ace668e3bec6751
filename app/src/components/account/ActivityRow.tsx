import type { EntryCategory } from '@bekal/core/accounts/categories';
import type { ActivityEntry } from '@bekal/core/accounts/routes';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';
import { openTarget } from '@/navigation/targets';

/** These have no page of their own. */
const UNLINKED_CATEGORIES: EntryCategory[] = ['deposit', 'operator_adjustment'];

export const ActivityRow = memo(function ActivityRow({
  entry,
}: {
  entry: ActivityEntry;
}): ReactNode {
  const { t } = useTranslation('account');
  const { formatRecentInstant, formatSignedNumber } = useFormat();
  const isIncoming = entry.amount > 0;
  const categoryLabel = t(`categories.${entry.category}`);
  const time = formatRecentInstant(entry.at);
  // These journals name this user for the other side: the investors, or the employer.
  const isOwnName =
    entry.category === 'loan_repayment' || (entry.category === 'salary_advance' && isIncoming);
  const counterparty = isOwnName ? null : entry.counterparty;
  return (
    <ListRow
      icon={isIncoming ? 'arrow-down' : 'arrow-up'}
      tone={isIncoming ? 'good' : 'neutral'}
      title={counterparty ?? categoryLabel}
      subtitle={counterparty ? `${categoryLabel} · ${time}` : time}
      value={formatSignedNumber(entry.amount)}
      valueColor={isIncoming ? 'good' : 'text'}
      onPress={
        UNLINKED_CATEGORIES.includes(entry.category)
          ? undefined
          : (): void => openTarget(entry.target)
      }
    />
  );
});
