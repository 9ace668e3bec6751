import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePalette } from '@/hooks/use-palette';
import { TextLink } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  waiting: 'warning',
  bad: 'alert-circle',
  info: 'information-circle',
  purple: 'information-circle',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted message: an explanation, a warning or an error. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactNode {
  useAnnouncement(tone === 'bad' ? message : undefined);
  return (
    <Row
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette()[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} />
      <Column fills gap="none">
        {title !== undefined && (
          <Text variant="strong" color={tone === 'neutral' ? 'text' : tone}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </Column>
      {action && <TextLink {...action} color={tone === 'neutral' ? 'good' : tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 10,
    padding: SPACING.medium,
    borderRadius: RADII.control,
  },
});
