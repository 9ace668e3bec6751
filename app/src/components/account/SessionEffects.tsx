import { loanRoutes } from '@bekal/core/loans/routes';
import { userRoutes, type Profile } from '@bekal/core/users/routes';
import { useEffect, type ReactNode } from 'react';
import { useApiQuery } from '@/hooks/use-api-query';
import { useLanguage } from '@/hooks/use-format';
import { useProfile } from '@/hooks/use-profile';
import { useReminderPermission } from '@/hooks/use-reminder-permission';
import { openTarget } from '@/navigation/targets';
import { buildReminders } from '@/services/reminders';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';
import { useIsOnline } from '@/store/connection';
import { usePreferences } from '@/store/preferences';

/** Tells the server the app's language, for mail, and refetches text that the server translates. */
function useLanguageSync(profile: Profile | undefined): void {
  const { api, queryClient } = useServices();
  const language = useLanguage();
  const needsUpdate = useIsOnline() && profile !== undefined && profile.language !== language;
  useEffect(() => {
    if (!needsUpdate) return;
    // A failure needs no message: the update runs again on the next start or reconnection.
    api.callRoute(userRoutes.updatePreferences, { body: { language } }).then(
      () => queryClient.invalidateQueries(),
      () => undefined,
    );
  }, [api, queryClient, language, needsUpdate]);
}

/** Keeps the device's reminders equal to the unpaid installments. Permission is asked for with the first loan. */
function useReminderSync(profile: Profile | undefined): void {
  const { reminders } = useServices().device;
  const language = useLanguage();
  const { permission, requestPermission } = useReminderPermission();
  const isBorrower = profile?.role === 'business' && profile.verifyStatus === 'verified';
  const isMuted = profile?.mutedTopics.includes('reminders') === true;
  const installments = useApiQuery(
    loanRoutes.listUpcomingInstallments,
    {},
    { savesOffline: true, isEnabled: isBorrower },
  ).data?.items;
  const hasRequestedPermission = usePreferences((state) => state.hasRequestedReminders);
  const needsPermission =
    permission === 'undetermined' &&
    !hasRequestedPermission &&
    !isMuted &&
    Boolean(installments?.length);

  useEffect(() => {
    if (needsPermission) requestPermission();
  }, [needsPermission, requestPermission]);

  useEffect(() => {
    if (!installments || permission !== 'granted') return;
    reminders
      .replaceReminders(isMuted ? [] : buildReminders(installments, language))
      .catch(showError);
  }, [reminders, installments, permission, isMuted, language]);

  useEffect(() => reminders.watchOpenedReminders(openTarget), [reminders]);
}

/** Background work for as long as a user is signed in. It renders nothing. */
export function SessionEffects(): ReactNode {
  const profile = useProfile().data;
  useLanguageSync(profile);
  useReminderSync(profile);
  return null;
}
