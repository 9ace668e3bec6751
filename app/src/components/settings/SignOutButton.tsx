import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useServices } from '@/services/services';

export function SignOutButton(): ReactNode {
  const { session } = useServices();
  const { t } = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({ mutationFn: () => session.signOut() });
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('signOut')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOutQuestion')}
        subtitle={t('signOutMessage')}
        confirmButton={{
          label: t('signOut'),
          variant: 'danger',
          needsConnection: false,
          isLoading: signOut.isPending,
          onPress: () => signOut.mutate(),
        }}
      />
    </>
  );
}
