import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/i18n/errors';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  confirmButton: ButtonProps;
  /** The action's failure. It is shown here, since a toast would be behind the sheet. */
  error?: Error | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  confirmButton,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {children}
      {error && <Notice tone="bad" message={describeError(error)} />}
      <Button needsConnection {...confirmButton} />
      <Button label={t('notNow')} variant="outline" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
