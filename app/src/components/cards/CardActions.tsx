import { cardRoutes } from '@bekal/core/cards/routes';
import { getRemainingCapacity } from '@bekal/core/cards/rules';
import type { CardCredentials, VirtualCard } from '@bekal/core/cards/schemas';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutGrid, type Shortcut } from '@/components/ui/Tiles';
import { useApiAction } from '@/hooks/use-api-action';
import { useMoneyAction } from '@/hooks/use-money-action';
import { openScreen } from '@/navigation/actions';
import { useIsOnline } from '@/store/connection';
import { CredentialsSheet } from './CredentialsSheet';

export function CardActions({ card }: { card: VirtualCard }): ReactNode {
  const { t } = useTranslation('cards');
  const isOffline = !useIsOnline();
  const params = { id: card.id };
  const isFrozen = card.status === 'frozen';
  const [credentials, setCredentials] = useState<CardCredentials | null>(null);
  const hideCredentials = useCallback(() => setCredentials(null), []);
  const revealCard = useMoneyAction(cardRoutes.revealCard, { onSuccess: setCredentials });
  const freezeToggle = useApiAction(isFrozen ? cardRoutes.unfreezeCard : cardRoutes.freezeCard);

  const shortcuts: Shortcut[] = [
    {
      label: t('actions.topUp'),
      icon: 'add',
      tone: 'good',
      isDisabled: isOffline || card.isExpired || getRemainingCapacity(card) === 0,
      onPress: () => openScreen('CardTopUp', params),
    },
    {
      label: t('actions.withdraw'),
      icon: 'arrow-undo',
      tone: 'info',
      isDisabled: isOffline || card.balance === 0,
      onPress: () => openScreen('CardWithdrawal', params),
    },
    {
      label: t('actions.reveal'),
      icon: 'eye',
      tone: 'purple',
      isDisabled: isOffline || card.isExpired,
      onPress: () => revealCard({ params }, t('credentials.summary', { label: card.label })),
    },
    {
      label: t(isFrozen ? 'actions.unfreeze' : 'actions.freeze'),
      icon: isFrozen ? 'sunny' : 'snow',
      tone: 'waiting',
      isDisabled: isOffline || card.isExpired || freezeToggle.isPending,
      onPress: () => freezeToggle.run({ params }),
    },
  ];
  return (
    <>
      <ShortcutGrid shortcuts={shortcuts} />
      <CredentialsSheet credentials={credentials} onClose={hideCredentials} />
    </>
  );
}
