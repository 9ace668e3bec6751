import { countDaysBetween } from '@bekal/core/dates/calendar';
import type { AttentionItem } from '@bekal/core/home/routes';
import type { UpcomingInstallment } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { openScreen } from '@/navigation/actions';
import { getServerToday } from '@/store/connection';

type Item = AttentionItem | { type: 'pin' };

const APPEARANCE: Record<Item['type'], { icon: IconName; tone: Tone }> = {
  pin: { icon: 'keypad', tone: 'good' },
  installment: { icon: 'calendar', tone: 'waiting' },
  offer: { icon: 'mail-open', tone: 'purple' },
  advance_requests: { icon: 'people', tone: 'purple' },
  invitation: { icon: 'mail-open', tone: 'purple' },
  shortfall: { icon: 'warning', tone: 'waiting' },
  pending_advance: { icon: 'time', tone: 'info' },
  late_fundings: { icon: 'warning', tone: 'waiting' },
};

function openItem(item: Item): void {
  switch (item.type) {
    case 'pin':
      return openScreen('PinSetup');
    case 'installment':
      return openScreen('Repayment', { id: item.loanId });
    case 'offer':
      return openScreen('Loan', { id: item.loanId });
    case 'advance_requests':
      return openScreen('Employees');
    case 'invitation':
      return openScreen('Advances');
    case 'shortfall':
      return openScreen('Outlook');
    case 'pending_advance':
      return openScreen('Advance', { id: item.id });
    case 'late_fundings':
      return openScreen('Portfolio');
  }
}

export function AttentionCard({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation(['home', 'loans']);

  function describeInstallment({ amount, dueDate, product, no, tenor }: UpcomingInstallment): {
    title: string;
    subtitle: string;
    tone?: Tone;
  } {
    const subtitle = t('attention.installment.detail', {
      product: t(`loans:products.${product}`),
      no,
      tenor,
    });
    const count = countDaysBetween(getServerToday(), dueDate);
    if (count < 0)
      return { subtitle, title: t('attention.installment.overdue', { amount }), tone: 'bad' };
    return {
      subtitle,
      title: t(count === 0 ? 'attention.installment.dueToday' : 'attention.installment.dueIn', {
        amount,
        count,
      }),
    };
  }

  const text =
    item.type === 'installment'
      ? describeInstallment(item)
      : {
          title: t(`attention.${item.type}.title`, { ...item }),
          subtitle: t(`attention.${item.type}.detail`, { ...item }),
        };
  return (
    <RowCard>
      <ListRow
        {...APPEARANCE[item.type]}
        {...text}
        trailing={
          <Text variant="strong" color="good">
            {t(`attention.${item.type}.action`)}
          </Text>
        }
        onPress={() => openItem(item)}
      />
    </RowCard>
  );
}
