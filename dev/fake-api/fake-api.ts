import { IDEMPOTENCY_KEY_HEADER, SERVER_TIME_HEADER } from '@bekal/core/api/headers';
import type { Route, UntypedRouteInput } from '@bekal/core/api/route';
import { pinRoutes } from '@bekal/core/pin/routes';
import { createRefusalBody, getRefusalStatus, type Refusal } from '@bekal/core/refusals/refusal';
import { validateInput } from '@bekal/core/refusals/schema-issues';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { FakeRefusalError, fakeRoute, type FakeRoute, type FakeState } from './fake-route';
import { FAKE_MODULES } from './modules';
import { DEFAULT_PROFILE } from './session';

/** The fake accepts this as `pinHash`, so a test device's `hashPin` returns the PIN unchanged. */
export const FAKE_PIN = '147258';

type Fault =
  | { type: 'delay'; until: Promise<unknown> }
  /** `isProcessed` says whether the request took effect before its response was lost. */
  | { type: 'timeout'; isProcessed: boolean }
  | { type: 'refusal'; refusal: Refusal };

interface Outcome {
  statusCode: number;
  body: unknown;
}

/** An in-memory API behind an axios adapter, for the app's tests. */
export interface FakeApi {
  adapter: AxiosAdapter;
  state: FakeState;
  /** `offline` fails every request with a network error, and `unavailable` answers 503. */
  availability: 'available' | 'offline' | 'unavailable';
  /** Applies `fault` to the next request to `route`. */
  injectFault(route: Route, fault: Fault): void;
  /** Replaces the built-in handler of a route. */
  overrideRoute(replacement: FakeRoute): void;
  listRequests(route: Route): UntypedRouteInput[];
}

function matchPath(
  route: Route,
  { method = '', url = '' }: InternalAxiosRequestConfig,
): RegExpExecArray | null {
  const pattern = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  return route.method === method.toUpperCase() ? pattern.exec(url) : null;
}

function findHandler(handlers: FakeRoute[], config: InternalAxiosRequestConfig): FakeRoute {
  const candidates = handlers.filter(({ route }) => matchPath(route, config));
  const handler = candidates.find(({ route }) => route.path === config.url) ?? candidates[0];
  if (!handler) throw new Error(`the fake API has no route for ${config.method} ${config.url}`);
  return handler;
}

function createRefusalOutcome(refusal: Refusal): Outcome {
  return { statusCode: getRefusalStatus(refusal), body: createRefusalBody(refusal, 'en') };
}

function checkPin({ body }: UntypedRouteInput): Refusal | null {
  return body && 'pinHash' in body && body.pinHash !== FAKE_PIN
    ? { code: 'pin_incorrect', figures: { remainingAttempts: 2 } }
    : null;
}

function runHandler(handler: FakeRoute, input: UntypedRouteInput): Outcome {
  const parsedInput: UntypedRouteInput = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const schema = handler.route[part];
    const result = schema && validateInput(schema, input[part] ?? {});
    if (result && !result.isValid)
      return createRefusalOutcome(result.refusals[0] ?? { code: 'invalid_request' });
    parsedInput[part] = result?.value;
  }
  try {
    const body = handler.handleRequest(parsedInput);
    return {
      statusCode: 200,
      body: handler.route.kind === 'download' ? body : JSON.parse(JSON.stringify(body)),
    };
  } catch (error) {
    if (error instanceof FakeRefusalError) return createRefusalOutcome(error.refusal);
    throw error;
  }
}

function readInput(route: Route, config: InternalAxiosRequestConfig): UntypedRouteInput {
  const queryEntries = Object.entries((config.params ?? {}) as object).filter(
    ([, value]) => value !== null,
  );
  const body = typeof config.data === 'string' ? (JSON.parse(config.data) as object) : undefined;
  return {
    params: { ...matchPath(route, config)?.groups },
    query: Object.fromEntries(queryEntries),
    body,
  };
}

export function createFakeApi(initialState: Partial<FakeState> = {}): FakeApi {
  const state: FakeState = {
    profile: DEFAULT_PROFILE,
    balance: 1_000_000,
    getNow: () => new Date().toISOString(),
    ...initialState,
  };
  const requests: { route: Route; input: UntypedRouteInput }[] = [];
  const faultsByRoute = new Map<Route, Fault>();
  const outcomesByKey = new Map<unknown, Outcome>();
  const handlers = [
    ...FAKE_MODULES.flatMap((createRoutes) => createRoutes(state)),
    fakeRoute(pinRoutes.resolveMoneyRequest, ({ params }) =>
      runOncePerKey(params.key, () => createRefusalOutcome({ code: 'request_abandoned' })),
    ),
  ];

  function runOncePerKey(idempotencyKey: unknown, createOutcome: () => Outcome): Outcome {
    const outcome = outcomesByKey.get(idempotencyKey) ?? createOutcome();
    if (idempotencyKey) outcomesByKey.set(idempotencyKey, outcome);
    return outcome;
  }

  async function processRequest(config: InternalAxiosRequestConfig): Promise<Outcome> {
    if (api.availability === 'offline')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (api.availability === 'unavailable') return { statusCode: 503, body: 'Service Unavailable' };
    const handler = findHandler(handlers, config);
    const input = readInput(handler.route, config);
    const fault = faultsByRoute.get(handler.route);
    faultsByRoute.delete(handler.route);
    requests.push({ route: handler.route, input });

    const timeoutError = new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    if (fault?.type === 'refusal') return createRefusalOutcome(fault.refusal);
    if (fault?.type === 'timeout' && !fault.isProcessed) throw timeoutError;
    // As on the server, a wrong PIN does not use up the key.
    const pinRefusal = checkPin(input);
    const outcome = pinRefusal
      ? createRefusalOutcome(pinRefusal)
      : runOncePerKey(config.headers.get(IDEMPOTENCY_KEY_HEADER), () => runHandler(handler, input));
    if (fault?.type === 'timeout') throw timeoutError;
    await fault?.until;
    return outcome;
  }

  const api: FakeApi = {
    state,
    availability: 'available',
    injectFault: (route, fault) => void faultsByRoute.set(route, fault),
    overrideRoute: (replacement) => void handlers.unshift(replacement),
    listRequests: (route) =>
      requests.filter((request) => request.route === route).map((request) => request.input),
    async adapter(config) {
      const { statusCode, body } = await processRequest(config);
      const headers = {
        [SERVER_TIME_HEADER]: state.getNow(),
        'content-type': 'application/octet-stream',
      };
      const response = { status: statusCode, statusText: '', data: body, headers, config };
      if (statusCode !== 200)
        throw new AxiosError(
          `status ${statusCode}`,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      return response;
    },
  };
  return api;
}
