import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SIZES, SPACING } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { goBack } from '@/navigation/actions';

export interface HeaderProps {
  title: string;
  /** Shown only on a tab. */
  subtitle?: string;
  /** Usually one `IconButton`. */
  headerAction?: ReactNode;
  /** Replaces leaving the screen, for the arrow and for Android's Back. */
  onBack?: () => void;
}

export function TabHeader({ title, subtitle, headerAction }: HeaderProps): ReactNode {
  return (
    <Row style={styles.tabHeader}>
      <Column fills gap="none">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {headerAction}
    </Row>
  );
}

export function StackHeader({ title, headerAction, onBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(onBack);
  return (
    <Row gap="tiny" style={styles.stackHeader}>
      <IconButton label={t('back')} icon="arrow-back" onPress={onBack ?? goBack} />
      <Text
        variant="section"
        role="heading"
        align="center"
        numberOfLines={2}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <View style={styles.action}>{headerAction}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 72,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.small,
  },
  stackHeader: { minHeight: 60, paddingHorizontal: SPACING.small, paddingTop: SPACING.small },
  stackTitle: { flex: 1, marginVertical: SPACING.small },
  action: { minWidth: SIZES.touchTarget },
});
