import type { ParsedRouteInput, Route, RouteResponse } from '@bekal/core/api/route';
import type { Language } from '@bekal/core/i18n/language';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Gateways } from './gateways/gateways';
import type { LedgerCheck } from './ledger/checks';
import type { DataContext, TransactionContext } from './platform/context';
import type { FileDownload, UploadedFile } from './platform/http/file-transfer';
import type { SessionUser } from './platform/http/session-user';
import type { Webhook } from './platform/http/webhooks';
import type { Sweep } from './platform/jobs/sweep';

/** What a handler, job or sweep has outside a transaction. */
export interface ServerContext extends DataContext {
  gateways: Gateways;
}

type HandlerRequest<R extends Route> = ParsedRouteInput<R> & {
  /** A `money` or `pin` handler already runs inside the transaction that checked the PIN. */
  context: R['kind'] extends 'money' | 'pin' ? TransactionContext : ServerContext;
  user: R['access'] extends { type: 'public' } ? null : SessionUser;
  file: R['kind'] extends 'upload' ? UploadedFile : null;
  language: Language;
  clientAddress: string;
};

type HandlerResult<R extends Route> = R['kind'] extends 'download'
  ? FileDownload
  : RouteResponse<R>;

interface RouteOptions {
  /** For a busy `money` route that touches only its caller's rows: see `runInSharedTransaction`. */
  sharesTransaction?: boolean;
}

export interface RouteImplementation extends RouteOptions {
  route: Route;
  handleRequest(request: object): Promise<unknown>;
}

/**
 * Binds a handler to an entry of the route table, which types its input and its result.
 * The result is parsed before a `money` route commits: undeclared fields are neither stored nor
 * sent, and a movement whose response is invalid rolls back.
 */
export function implementRoute<R extends Route>(
  route: R,
  handleRequest: (request: HandlerRequest<R>) => Promise<HandlerResult<R>> | HandlerResult<R>,
  options: RouteOptions = {},
): RouteImplementation {
  let responseSchema: Route['response'];
  return {
    ...options,
    route,
    async handleRequest(request: HandlerRequest<R>) {
      const result = await handleRequest(request);
      responseSchema ??= route.response && z.compile(route.response);
      return responseSchema ? responseSchema.parse(result) : result;
    },
  };
}

/** Everything that one folder of `features/` adds to the server. */
export interface Feature {
  routes?: RouteImplementation[];
  sweeps?: Sweep<ServerContext>[];
  ledgerChecks?: LedgerCheck[];
  createWebhooks?(context: ServerContext): Webhook[];
  /** Registers HTML pages, which are outside the route table. */
  registerPages?(http: FastifyInstance, context: ServerContext): Promise<void>;
}
