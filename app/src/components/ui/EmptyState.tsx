import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/constants/theme';
import { Button, type ButtonProps } from './Button';
import { Disc, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" style={styles.container}>
      <Disc icon={icon} tone={tone} size={72} />
      <Column gap="tiny" style={styles.text}>
        <Text variant="section" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 28 },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 224, maxWidth: '100%', marginTop: SPACING.tiny },
});
