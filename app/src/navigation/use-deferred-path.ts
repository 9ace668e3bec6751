import { getStateFromPath } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { getSession, useSessionStore } from '@/store/session';
import { buildRouteLayout, ROOT_PATH } from './route-layout';

/** Finds the path and query in both `bekal://app/…` and `https://host/app/…`. */
const PATH_PATTERN = new RegExp(`/${ROOT_PATH}/[^#]*`);

function needsSession(path: string): boolean {
  return !getStateFromPath(path, buildRouteLayout('signedOut').linking.config);
}

/**
 * Returns the path to open after the next sign-in: that of the last link opened while signed out.
 * It is null during a restored session, whose navigator reads the launch URL itself.
 */
export function useDeferredPath(): string | null {
  const [deferredPath, setDeferredPath] = useState(() => (getSession() ? null : ROOT_PATH));

  useEffect(() => {
    function deferUrl(url: string | null): void {
      const path = url?.match(PATH_PATTERN)?.[0];
      if (path && !getSession() && needsSession(path)) setDeferredPath(path);
    }
    void Linking.getInitialURL().then(deferUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => deferUrl(url));
    return (): void => subscription.remove();
  }, []);

  // Whoever signs in next must not land on the previous user's link.
  useEffect(
    () =>
      useSessionStore.subscribe((state, previous) => {
        if (previous.session && !state.session) setDeferredPath(ROOT_PATH);
      }),
    [],
  );

  return deferredPath;
}
