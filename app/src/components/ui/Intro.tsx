import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** The heading and the line of explanation at the top of a form or a step. */
export function Intro({ heading, message }: { heading: string; message?: string }): ReactNode {
  return (
    <Column gap="tiny">
      <Text variant="title" role="heading" aria-level={2}>
        {heading}
      </Text>
      {message !== undefined && <Text color="secondaryText">{message}</Text>}
    </Column>
  );
}
