import type { BankCheck } from '@bekal/core/treasury/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';

export const CHECK_APPEARANCE = {
  agrees: { icon: 'checkmark', tone: 'good' },
  differs: { icon: 'alert', tone: 'bad' },
  unanswered: { icon: 'help', tone: 'waiting' },
} as const;

export function classifyCheck({ difference }: BankCheck): keyof typeof CHECK_APPEARANCE {
  if (difference === null) return 'unanswered';
  return difference === 0 ? 'agrees' : 'differs';
}

export function BankCheckRow({
  check,
  onPress,
}: {
  check: BankCheck;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation('transferOperations');
  const { formatDateTime } = useFormat();
  const result = classifyCheck(check);
  return (
    <ListRow
      {...CHECK_APPEARANCE[result]}
      title={t(`check.results.${result}`, { difference: check.difference })}
      subtitle={formatDateTime(check.checkedAt)}
      onPress={onPress}
    />
  );
}
