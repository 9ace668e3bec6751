import { pinRoutes } from '@bekal/core/pin/routes';
import { userRoutes, type Profile } from '@bekal/core/users/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { NewPinPad } from '@/components/money/NewPinPad';
import { useProfile } from '@/hooks/use-profile';
import { goBack } from '@/navigation/actions';
import { storeResponse } from '@/services/api/query-cache';
import { useServices } from '@/services/services';
import { showConfirmation } from '@/services/toast';

export function PinSetupScreen(): ReactNode {
  const { api, queryClient } = useServices();
  const { t } = useTranslation('money');
  const query = useProfile();
  const profile = query.data;

  async function savePin(currentProfile: Profile, newPinHash: string): Promise<void> {
    await api.callRoute(pinRoutes.createPin, { body: { newPinHash } });
    storeResponse(queryClient, userRoutes.getProfile, {}, { ...currentProfile, hasPin: true });
    showConfirmation(t('newPin.saved'));
    goBack();
  }

  return (
    <Screen title={t('newPin.screenTitle')} query={query}>
      {profile && (
        <NewPinPad
          pinSalt={profile.pinSalt}
          onSubmit={(newPinHash) => savePin(profile, newPinHash)}
        />
      )}
    </Screen>
  );
}
