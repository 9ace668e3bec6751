import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/layout/QueryFallback';
import { Button } from '@/components/ui/Button';
import { Disc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/use-profile';
import { openScreen } from '@/navigation/actions';
import {
  closeMoneyFlow,
  resolvePendingRequest,
  submitPin,
  useMoneyFlow,
} from '@/services/money/money-flow';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/store/connection';
import { PinPad } from './PinPad';

function leaveForScreen(name: 'AddMoney' | 'PinReset'): void {
  closeMoneyFlow();
  openScreen(name);
}

function FlowStepContent(): ReactNode {
  const services = useServices();
  const { t } = useTranslation(['money', 'common']);
  const { step, isBusy } = useMoneyFlow();
  const profileQuery = useProfile();
  const profile = profileQuery.data;

  if (step.name === 'processing') {
    return (
      <>
        <Row>
          <Disc icon="time" tone="info" size={48} />
          <Text>{t('processing.message')}</Text>
        </Row>
        {step.errorMessage !== undefined && <Notice tone="bad" message={step.errorMessage} />}
        <Button
          label={t('common:refresh')}
          icon="refresh"
          isLoading={isBusy}
          needsConnection
          onPress={() => void resolvePendingRequest(services)}
        />
      </>
    );
  }
  if (step.name === 'refused') {
    return (
      <>
        <Row>
          <Disc icon="alert-circle" tone="bad" size={48} />
          <Text variant="strong" role="alert">
            {step.refusal.message}
          </Text>
        </Row>
        {step.refusal.code === 'insufficient_balance' && (
          <Button label={t('addMoney')} icon="add" onPress={() => leaveForScreen('AddMoney')} />
        )}
        <Button label={t('common:ok')} variant="outline" onPress={closeMoneyFlow} />
      </>
    );
  }
  if (!profile) return <QueryFallback query={profileQuery} skeletonHeights={[320]} />;
  return (
    <PinPad
      isBusy={isBusy}
      errorMessage={step.errorMessage}
      onComplete={(pin) => void submitPin(services, pin, profile.pinSalt)}
      onForgot={profile.role === 'reviewer' ? undefined : (): void => leaveForScreen('PinReset')}
    />
  );
}

/** The PIN prompt and the outcome of every money action. It is mounted once per session. */
export function MoneyFlowSheet(): ReactNode {
  const services = useServices();
  const { t } = useTranslation('money');
  const { isOpen, step, summary } = useMoneyFlow();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) void resolvePendingRequest(services);
  }, [services, isOnline]);
  useEffect(() => (): void => useMoneyFlow.setState(useMoneyFlow.getInitialState()), []);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeMoneyFlow}
      title={t(`${step.name}.title`)}
      subtitle={summary}
    >
      <FlowStepContent />
    </Sheet>
  );
}
