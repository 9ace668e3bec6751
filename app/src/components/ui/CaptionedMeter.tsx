import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Meter } from './Meter';
import { Text } from './Text';

interface CaptionedMeterProps {
  /** Describes the progress, such as "3 of 12 paid". */
  label: string;
  /** Shown opposite `label`. */
  caption?: string;
  /** From 0 to 1. */
  fraction: number;
  isOnHero?: boolean;
}

export function CaptionedMeter({ caption, ...meterProps }: CaptionedMeterProps): ReactNode {
  const color = meterProps.isOnHero ? 'heroLabel' : 'secondaryText';
  return (
    <Column gap="small">
      <Meter {...meterProps} />
      <Row wraps gap="tiny" justify="space-between">
        <Text variant="caption" color={color}>
          {meterProps.label}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" color={color}>
            {caption}
          </Text>
        )}
      </Row>
    </Column>
  );
}
