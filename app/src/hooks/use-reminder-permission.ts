import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ReminderPermission } from '@/services/device/device';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';
import { updatePreferences } from '@/store/preferences';

const QUERY_KEY = ['reminderPermission'];

/** The permission is read again whenever the app returns to the foreground. */
export function useReminderPermission(): {
  permission: ReminderPermission | undefined;
  requestPermission: () => void;
} {
  const { device, queryClient } = useServices();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => device.reminders.getPermission(),
    networkMode: 'always',
  });
  const requestPermission = useCallback(() => {
    updatePreferences({ hasRequestedReminders: true });
    device.reminders
      .requestPermission()
      .then((result) => queryClient.setQueryData(QUERY_KEY, result), showError);
  }, [device, queryClient]);
  return { permission, requestPermission };
}
