import type { employmentRoutes } from '@bekal/core/employment/routes';
import type { loanRoutes } from '@bekal/core/loans/routes';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetProps } from '@/components/ui/Sheet';
import { useApiAction } from '@/hooks/use-api-action';

interface CancellationSheetProps extends Omit<SheetProps, 'children'> {
  route:
    | typeof loanRoutes.withdrawLoan
    | (typeof employmentRoutes)['endEmployment' | 'leaveEmployment' | 'withdrawAdvance'];
  id: string;
  confirmLabel: string;
  children?: ReactNode;
}

/** Asks for confirmation, then calls `route` on the loan, advance, invitation or employment `id`. */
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
