import { pinRoutes } from '@bekal/core/pin/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { NewPinPad } from '@/components/money/NewPinPad';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useProfile } from '@/hooks/use-profile';
import { goBack } from '@/navigation/actions';
import { showConfirmation } from '@/services/toast';

export function PinChangeScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useProfile();
  const changePin = useMoneyAction(pinRoutes.changePin, {
    onSuccess() {
      showConfirmation(t('pin.changed'));
      goBack();
    },
  });
  return (
    <Screen title={t('pin.change')} query={query}>
      {query.data && (
        <NewPinPad
          pinSalt={query.data.pinSalt}
          onSubmit={(newPinHash) => changePin({ body: { newPinHash } }, t('pin.confirmChange'))}
        />
      )}
    </Screen>
  );
}
