import type { employmentRoutes } from '@bekal/core/employment/routes';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import { useApiAction } from '@/hooks/use-api-action';

interface CancellationSheetProps extends Omit<SheetProps, 'children'> {
  route: (typeof employmentRoutes)['endEmployment' | 'leaveEmployment' | 'withdrawAdvance'];
  id: string;
  confirmLabel: string;
}

/** Asks for confirmation, then calls `route` on the invitation, employment or advance `id`. */
export function CancellationSheet({
  route,
  id,
  confirmLabel,
  ...sheetProps
}: CancellationSheetProps): ReactNode {
  const cancellation = useApiAction(route, { onSuccess: sheetProps.onClose, onError: null });
  return (
    <ConfirmSheet
      {...sheetProps}
      error={cancellation.error}
      confirmButton={{
        label: confirmLabel,
        variant: 'danger',
        isLoading: cancellation.isPending,
        onPress: () => cancellation.run({ params: { id } }),
      }}
    />
  );
}
