import { IDEMPOTENCY_KEY_HEADER } from '@bekal/core/api/headers';
import {
  buildRoutePath,
  type Route,
  type RouteInput,
  type RouteResponse,
  type UntypedRouteInput,
} from '@bekal/core/api/route';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { DownloadedFile } from '@/services/device/device';
import { convertToApiError } from './problem';

export interface PinCredentials {
  pinHash: string;
  /** Only for a `money` route. */
  idempotencyKey?: string;
}

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  callRoute<R extends Route>(
    route: R,
    input: RouteInput<R>,
    credentials?: PinCredentials,
  ): Promise<RouteResponse<R>>;
  uploadFile<R extends Route>(
    route: R,
    input: RouteInput<R>,
    body: FormData,
    onProgress: (fraction: number) => void,
  ): Promise<RouteResponse<R>>;
  downloadFile<R extends Route>(
    route: R,
    input: RouteInput<R>,
    fileName: string,
  ): Promise<DownloadedFile>;
}

const FILE_TIMEOUT_MS = 180_000;

export function createApiClient(http: AxiosInstance): ApiClient {
  async function sendRequest<Data>(
    route: Route,
    input: UntypedRouteInput,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Data>> {
    try {
      return await http.request<Data>({
        ...config,
        method: route.method,
        url: buildRoutePath(route, input.params),
        params: input.query,
        isAuthenticated: route.access.type !== 'public',
      });
    } catch (error) {
      throw convertToApiError(error);
    }
  }

  return {
    async callRoute<R extends Route>(route: R, input: RouteInput<R>, credentials?: PinCredentials) {
      const response = await sendRequest<RouteResponse<R>>(route, input, {
        data: route.method === 'GET' ? undefined : { ...input.body, pinHash: credentials?.pinHash },
        headers: { [IDEMPOTENCY_KEY_HEADER]: credentials?.idempotencyKey },
      });
      return response.data;
    },

    async uploadFile<R extends Route>(
      route: R,
      input: RouteInput<R>,
      body: FormData,
      onProgress: (fraction: number) => void,
    ) {
      const response = await sendRequest<RouteResponse<R>>(route, input, {
        data: body,
        timeout: FILE_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      });
      return response.data;
    },

    async downloadFile(route, input, fileName) {
      const response = await sendRequest<ArrayBuffer>(route, input, {
        responseType: 'arraybuffer',
        timeout: FILE_TIMEOUT_MS,
      });
      const [mimeType = ''] = (response.headers['content-type'] as string).split(';');
      return { fileName, mimeType, content: response.data };
    },
  };
}
