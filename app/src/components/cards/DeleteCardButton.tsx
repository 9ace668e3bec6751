import { cardRoutes } from '@bekal/core/cards/routes';
import { checkCardDeletion } from '@bekal/core/cards/rules';
import type { VirtualCard } from '@bekal/core/cards/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormat } from '@/hooks/use-format';
import { openScreen, returnToScreen } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

/** Asks before deleting. A card that still holds money is offered "Move back" instead. */
export function DeleteCardButton({ card }: { card: VirtualCard }): ReactNode {
  const { t } = useTranslation('cards');
  const { formatRefusal } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const params = { id: card.id };
  const refusal = checkCardDeletion(card);
  const deletion = useApiAction(cardRoutes.deleteCard, {
    onError: null,
    onSuccess() {
      setIsOpen(false);
      showConfirmation(t('deletion.done'));
      returnToScreen('Cards');
    },
  });

  function openWithdrawal(): void {
    setIsOpen(false);
    openScreen('CardWithdrawal', params);
  }

  const confirmButton: ButtonProps = refusal
    ? { label: t('withdrawal.title'), onPress: openWithdrawal }
    : {
        label: t('deletion.confirm'),
        variant: 'danger',
        isLoading: deletion.isPending,
        onPress: () => deletion.run({ params }),
      };
  return (
    <>
      <IconButton label={t('deletion.open')} icon="trash-outline" onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('deletion.title', { label: card.label })}
        subtitle={refusal ? formatRefusal(refusal) : t('deletion.message')}
        confirmButton={confirmButton}
        error={deletion.error}
      />
    </>
  );
}
