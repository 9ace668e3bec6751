import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/i18n/errors';
import { useIsConsole } from './console/use-console';

interface DecisionBarProps {
  /** Leads to a decision. It is opposite `buttons`, so a double click cannot also decide. */
  leadingButton?: ButtonProps;
  buttons: ButtonProps[];
  /** The failure of the last action, such as a colleague's earlier decision. */
  error: Error | null;
}

export function DecisionBar({ leadingButton, buttons, error }: DecisionBarProps): ReactNode {
  const isConsole = useIsConsole();

  function renderButton(button: ButtonProps): ReactNode {
    return (
      <View key={button.label} style={isConsole ? styles.consoleButton : styles.phoneButton}>
        <Button needsConnection {...button} />
      </View>
    );
  }

  return (
    <>
      {error && <Notice tone="bad" message={describeError(error)} />}
      <Row wraps justify="flex-end">
        {leadingButton && renderButton(leadingButton)}
        {isConsole && <View style={styles.spacer} />}
        {buttons.map(renderButton)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  consoleButton: { minWidth: 190, maxWidth: '100%' },
  spacer: { flexGrow: 1 },
  phoneButton: { flexGrow: 1, maxWidth: '100%' },
});
