import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@bekal/core/api/headers';
import {
  buildRoutePath,
  type Route,
  type RouteInput,
  type RouteResponse,
  type UntypedRouteInput,
} from '@bekal/core/api/route';
import type { RefusalBody } from '@bekal/core/refusals/refusal';
import type { UploadedFile } from '@bekal/server/platform/http/file-transfer';

interface RequestOptions {
  file?: UploadedFile;
  /** Defaults to a new key. */
  idempotencyKey?: string;
  /** Defaults to the user's correct hash. */
  pinHash?: string;
  headers?: Record<string, string>;
}

type UntypedInput = UntypedRouteInput & RequestOptions;
type Input<R extends Route> = RouteInput<R> & RequestOptions;
type Output<R extends Route> = R['kind'] extends 'download' ? Buffer : RouteResponse<R>;

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or the bytes of a download. */
  body: unknown;
}

class ApiRefusalError extends Error {
  constructor(
    route: Route,
    readonly refusal: RefusalBody,
  ) {
    super(`${route.method} ${route.path} was refused: ${JSON.stringify(refusal)}`);
  }
}

/** Calls the API over HTTP. It adds the token, the PIN hash and the idempotency key. */
export interface ApiClient {
  /** Returns the response body, and throws `ApiRefusalError` unless the status is 200. */
  callRoute<R extends Route>(route: R, input?: Input<R>): Promise<Output<R>>;
  /** Returns the response whatever its status. */
  sendRequest<R extends Route>(route: R, input?: Input<R>): Promise<ApiResponse>;
}

interface Credentials {
  pinHash: string;
  getToken(): Promise<string> | string;
}

function buildUrl(apiUrl: string, route: Route, { params, query = {} }: UntypedInput): URL {
  const url = new URL(apiUrl + buildRoutePath(route, params));
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  return url;
}

function buildBody(
  route: Route,
  { file, body, pinHash }: UntypedInput,
): FormData | string | undefined {
  if (file) {
    const form = new FormData();
    form.set('file', new Blob([file.content]), file.fileName);
    return form;
  }
  return JSON.stringify(
    route.kind === 'money' || route.kind === 'pin' ? { ...body, pinHash } : body,
  );
}

export function createApiClient(apiUrl: string, credentials?: Credentials): ApiClient {
  async function sendRequest(route: Route, input: UntypedInput = {}): Promise<ApiResponse> {
    const body = buildBody(route, { pinHash: credentials?.pinHash, ...input });
    const headers = {
      ...(credentials && { authorization: `Bearer ${await credentials.getToken()}` }),
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
      ...(route.kind === 'money' && {
        [IDEMPOTENCY_KEY_HEADER]: input.idempotencyKey ?? randomUUID(),
      }),
      ...input.headers,
    };
    const response = await fetch(buildUrl(apiUrl, route, input), {
      method: route.method,
      headers,
      body,
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    sendRequest,
    async callRoute<R extends Route>(route: R, input?: Input<R>) {
      const response = await sendRequest(route, input);
      if (response.status !== 200) throw new ApiRefusalError(route, response.body as RefusalBody);
      return response.body as Output<R>;
    },
  };
}
