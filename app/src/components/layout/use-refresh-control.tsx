import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { useServices } from '@/services/services';
import { useIsOnline } from '@/store/connection';

/** Pull to refresh: it refetches every query of the focused screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { queryClient } = useServices();
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshQueries(): void {
    setIsRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={palette.secondaryText}
    />
  );
}
