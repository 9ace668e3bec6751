import type { ReactNode } from 'react';
import { CardButton } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';

export interface QueueCardProps {
  title: string;
  facts: string[];
  pill: { label: string; tone: Tone };
  isSelected: boolean;
  onPress: () => void;
}

export function QueueCard({ title, facts, pill, ...buttonProps }: QueueCardProps): ReactNode {
  const label = [title, pill.label, ...facts].join(', ');
  return (
    <CardButton label={label} {...buttonProps}>
      <Column gap="tiny">
        <Row gap="small" justify="space-between">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Pill {...pill} />
        </Row>
        <Text variant="caption" color="secondaryText">
          {facts.join(' · ')}
        </Text>
      </Column>
    </CardButton>
  );
}
