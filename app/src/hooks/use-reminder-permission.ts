import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { i18n } from '@/i18n/i18n';
import type { ReminderPermission } from '@/services/device/device';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';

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
    device.reminders
      .requestPermission(i18n.t('inbox:reminders.channel'))
      .then((result) => queryClient.setQueryData(QUERY_KEY, result), showError);
  }, [device, queryClient]);
  return { permission, requestPermission };
}
