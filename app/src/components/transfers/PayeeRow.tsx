import { transferRoutes } from '@bekal/core/transfers/routes';
import type { Payee } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useApiAction } from '@/hooks/use-api-action';
import { formatBankAccount } from './appearance';

interface PayeeRowProps {
  payee: Payee;
  onSelect?: () => void;
  onShowOptions: () => void;
}

export function PayeeRow({ payee, onSelect, onShowOptions }: PayeeRowProps): ReactNode {
  const { t } = useTranslation('transfers');
  return (
    <Row gap="none" style={styles.row}>
      <Column fills>
        <ListRow
          icon={payee.isSaved ? 'star' : 'time'}
          tone={payee.isSaved ? 'waiting' : 'neutral'}
          title={payee.accountName}
          subtitle={formatBankAccount(payee)}
          trailing={false}
          onPress={onSelect}
        />
      </Column>
      <IconButton
        label={t('payees.options', { accountName: payee.accountName })}
        icon="ellipsis-horizontal"
        onPress={onShowOptions}
      />
    </Row>
  );
}

export function PayeeOptionsSheet({
  payee,
  isOpen,
  onClose,
}: {
  payee: Payee;
  isOpen: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('transfers');
  const update = useApiAction(transferRoutes.updatePayee, { onSuccess: onClose, onError: null });
  const removal = useApiAction(transferRoutes.removePayee, { onSuccess: onClose, onError: null });
  const params = { id: payee.id };
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={payee.accountName}
      subtitle={formatBankAccount(payee)}
      error={update.error ?? removal.error}
      confirmButton={{
        label: t('payees.remove'),
        variant: 'danger',
        isLoading: removal.isPending,
        onPress: () => removal.run({ params }),
      }}
    >
      <Button
        label={payee.isSaved ? t('payees.unsave') : t('payees.save')}
        icon={payee.isSaved ? 'star-outline' : 'star'}
        needsConnection
        isLoading={update.isPending}
        onPress={() => update.run({ params, body: { isSaved: !payee.isSaved } })}
      />
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -SPACING.small } });
