import type { Route, RouteInput, RouteResponse } from '@bekal/core/api/route';
import type { Target } from '@bekal/core/api/targets';
import type { RefusalBody } from '@bekal/core/refusals/refusal';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { openScreen } from '@/navigation/actions';
import { startMoneyFlow } from '@/services/money/money-flow';
import { dismissPinPrompt } from '@/services/money/pin-prompt';
import { useServices } from '@/services/services';
import { useProfile } from './use-profile';
import { useIsScreenFocused } from './use-screen-focus';

interface MoneyActionOptions<Response> {
  onSuccess: (response: Response) => void;
  /** Return true to handle the refusal on the screen. By default the sheet shows its reason. */
  onRefusal?: (refusal: RefusalBody) => boolean;
  /** Opened if the outcome is learned after this screen is gone. A null id means the response's id. */
  target?: Target;
  /** Deleted on success, even after a restart, so that it cannot invite a second payment. */
  draftKey?: string;
}

/**
 * The one way to call a `money` or `pin` route. Call the result from a review step: it asks for the
 * PIN under `summary`, and handles the idempotency key, refusals and the "processing" state.
 */
export function useMoneyAction<R extends Route & { kind: 'money' | 'pin' }>(
  route: R,
  options: MoneyActionOptions<RouteResponse<R>>,
): (input: RouteInput<R>, summary: string) => void {
  const services = useServices();
  const profile = useProfile().data;
  const isFocused = useIsScreenFocused();
  // A browser's Back leaves the screen without closing the prompt above it.
  useEffect(
    () => (isFocused ? (): void => dismissPinPrompt(route) : undefined),
    [isFocused, route],
  );

  return (input, summary) => {
    Keyboard.dismiss();
    if (profile?.hasPin === false) {
      openScreen('PinSetup');
      return;
    }
    startMoneyFlow(services, {
      route,
      input,
      summary,
      target: options.target ?? null,
      draftKey: options.draftKey,
      onSuccess: (response) => options.onSuccess(response as RouteResponse<R>),
      onRefusal: (refusal) => options.onRefusal?.(refusal) ?? false,
    });
  };
}
