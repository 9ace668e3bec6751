import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import type { ApiQuery } from '@/hooks/use-api-query';
import { resolvePendingRequest, useMoneyFlow } from '@/services/money/money-flow';
import { useServices } from '@/services/services';
import { useConnectionStore, useIsOnline } from '@/store/connection';
import { useUserData } from '@/store/user-data';

function useStatusNotice(query: ApiQuery<unknown> | undefined): ReactNode {
  const services = useServices();
  const { t } = useTranslation(['common', 'money']);
  const isOnline = useIsOnline();
  const pendingRequest = useUserData((state) => state.pendingRequest);
  const isFlowOpen = useMoneyFlow((state) => state.isOpen);

  const { serverOffsetMs } = useConnectionStore.getState();
  const dataAge =
    query?.data === undefined
      ? ''
      : t('dataAge', { updatedAt: new Date(query.updatedAtMs + serverOffsetMs).toISOString() });
  if (!isOnline)
    return (
      <Notice
        tone="waiting"
        icon="cloud-offline"
        title={t('offline.title')}
        message={`${t('offline.message')} ${dataAge}`.trim()}
      />
    );
  if (pendingRequest && !isFlowOpen) {
    const action = {
      label: t('refresh'),
      onPress: (): void => void resolvePendingRequest(services),
    };
    return (
      <Notice
        tone="info"
        icon="time"
        title={t('money:processing.title')}
        message={pendingRequest.summary}
        action={action}
      />
    );
  }
  if (!query?.error || !dataAge) return null;
  return (
    <Notice
      tone="waiting"
      title={t('notUpdated')}
      message={dataAge}
      action={{ label: t('retry'), onPress: () => void query.refetch() }}
    />
  );
}

/** Says when the device is offline, a payment is unresolved, or `query` shows old data. */
export function StatusBanner({ query }: { query?: ApiQuery<unknown> }): ReactNode {
  const notice = useStatusNotice(query);
  return (
    notice && (
      <View role="status" style={styles.banner}>
        {notice}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.small },
});
