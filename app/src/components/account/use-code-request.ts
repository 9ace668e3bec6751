import type { Route, RouteInput } from '@bekal/core/api/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useApiAction, type ApiAction } from '@/hooks/use-api-action';
import { showConfirmation, showError } from '@/services/toast';

type CodeRoute = Route & { response: z.ZodType<{ sentTo: string }> };

interface CodeRequest<Input> extends ApiAction<Input> {
  /** Null until a code has been sent. */
  sentTo: string | null;
  clearRecipient: () => void;
}

/** Sends a one-time code. A resend reports its outcome in a toast, so `onError` is for the first send. */
export function useCodeRequest<R extends CodeRoute>(
  route: R,
  { onError = showError }: { onError?: ((error: Error) => void) | null } = {},
): CodeRequest<RouteInput<R>> {
  const { t } = useTranslation('auth');
  const [sentTo, setSentTo] = useState<string | null>(null);
  const action = useApiAction(route, {
    onSuccess: (response) =>
      sentTo ? showConfirmation(t('code.resent')) : setSentTo(response.sentTo),
    onError: sentTo ? showError : onError,
  });
  return { ...action, sentTo, clearRecipient: () => setSentTo(null) };
}
