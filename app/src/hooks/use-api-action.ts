import type { Route, RouteInput, RouteResponse } from '@bekal/core/api/route';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/services/services';
import { showError } from '@/services/toast';

interface ActionOptions<Response> {
  onSuccess?: (response: Response) => unknown;
  /** Defaults to a toast. Inside a sheet pass null and render `error`: a toast would be behind it. */
  onError?: ((error: Error) => void) | null;
}

export interface ApiAction<Input> {
  run: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

/** Calls a route that needs no PIN, then refetches what is on screen. */
export function useApiAction<R extends Route>(
  route: R,
  { onSuccess, onError = showError }: ActionOptions<RouteResponse<R>> = {},
): ApiAction<RouteInput<R>> {
  const { api, queryClient } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: RouteInput<R>) => api.callRoute(route, input),
    onSuccess: (response) => onSuccess?.(response),
    onError: (failure) => onError?.(failure),
    // A refusal or a timeout can also mean that the data on screen is out of date.
    onSettled: () => void queryClient.invalidateQueries(),
  });
  return { run: (input) => mutate(input), isPending, error };
}

/** Downloads a file route, then opens the share sheet on a phone or saves it in a browser. */
export function useFileShare<R extends Route & { kind: 'download' }>(
  route: R,
  onError: (error: Error) => void = showError,
): ApiAction<RouteInput<R> & { fileName: string }> {
  const { api, device } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (input: RouteInput<R> & { fileName: string }) =>
      device.files.shareFile(await api.downloadFile<R>(route, input, input.fileName)),
    onError: (failure) => onError(failure),
  });
  return { run: (input) => mutate(input), isPending, error };
}
