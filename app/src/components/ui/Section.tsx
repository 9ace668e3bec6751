import type { ReactNode } from 'react';
import { TextLink } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column>
      <Row justify="space-between">
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {action && <TextLink {...action} />}
      </Row>
      {children}
    </Column>
  );
}
