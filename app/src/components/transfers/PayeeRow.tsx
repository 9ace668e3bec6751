import type { Payee } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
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

const styles = StyleSheet.create({ row: { marginRight: -SPACING.small } });
