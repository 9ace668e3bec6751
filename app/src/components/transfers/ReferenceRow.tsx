import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/theme';
import { copyToClipboard } from '@/services/toast';

export function ReferenceRow({ reference }: { reference: string }): ReactNode {
  const { t } = useTranslation('transfers');
  const copyButton = (
    <Touchable
      label={t('receipt.copyReference')}
      onPress={() => void copyToClipboard(reference)}
      style={styles.copyButton}
    >
      <Icon name="copy-outline" size={16} />
    </Touchable>
  );
  return <DetailRow label={t('fields.reference')} value={reference} accessory={copyButton} />;
}

const styles = StyleSheet.create({
  // The negative margins keep a full touch target from making the row taller than its neighbours.
  copyButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -SPACING.medium,
    marginLeft: -SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
