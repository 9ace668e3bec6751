import { IDEMPOTENCY_KEY_HEADER } from '@bekal/core/api/headers';
import type { Route } from '@bekal/core/api/route';
import { emptySchema, idSchema } from '@bekal/core/api/schemas';
import { pinHashSchema } from '@bekal/core/pin/routes';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { RouteImplementation, ServerContext } from './feature';
import { authenticateRequest } from './features/auth/sessions';
import { runMoneyRequest } from './features/pin/money-request';
import { runWithPin } from './features/pin/pin-check';
import type { TransactionContext } from './platform/context';
import { computeSha256 } from './platform/crypto';
import { readUploadedFile, sendDownload, type FileDownload } from './platform/http/file-transfer';
import { getRequestLanguage } from './platform/http/language';
import { assertAccess } from './platform/http/session-user';
import { RefusalError } from './platform/refusal-error';

function requiresPin(route: Route): boolean {
  return route.kind === 'money' || route.kind === 'pin';
}

function buildSchema(operationId: string, route: Route): FastifySchema {
  const body = requiresPin(route)
    ? (route.body ?? emptySchema).safeExtend({ pinHash: pinHashSchema })
    : route.body;
  return {
    operationId,
    summary: route.summary,
    ...(route.kind === 'money' && { description: 'Needs a UUID in the `Idempotency-Key` header.' }),
    ...(route.access.type !== 'public' && { security: [{ bearer: [] }] }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(body && { body }),
    ...(route.response && { response: { 200: route.response } }),
  };
}

function readIdempotencyKey(request: FastifyRequest): string {
  const { data: key } = idSchema.safeParse(request.headers[IDEMPOTENCY_KEY_HEADER]);
  if (!key) throw new RefusalError('idempotency_key_required');
  return key;
}

async function runHandler(
  context: ServerContext,
  implementation: RouteImplementation,
  request: FastifyRequest,
): Promise<unknown> {
  const { route } = implementation;
  const { params, query, user } = request;
  const { pinHash = '', ...body } = (request.body ?? {}) as { pinHash?: string };
  const file = route.kind === 'upload' ? await readUploadedFile(request) : null;
  const language = getRequestLanguage(request);
  const execute = (handlerContext: ServerContext | TransactionContext): Promise<unknown> =>
    implementation.handleRequest({
      context: handlerContext,
      user,
      params,
      query,
      body,
      file,
      language,
      clientAddress: request.ip,
    });
  if (!requiresPin(route)) return execute(context);

  if (!user) throw new Error(`route ${route.path} requires a PIN but has public access`);
  if (route.kind === 'pin') return runWithPin(context, { userId: user.id, pinHash }, execute);

  return runMoneyRequest(context, {
    user,
    pinHash,
    idempotencyKey: readIdempotencyKey(request),
    fingerprint: computeSha256(JSON.stringify([route.method, route.path, params, body])),
    isAllowedAfterPinReset: route.isAllowedAfterPinReset ?? false,
    sharesTransaction: implementation.sharesTransaction ?? false,
    execute,
  });
}

/** Registers one entry of the route table. Access is checked before the body is read. */
export function registerRoute(
  http: FastifyInstance,
  context: ServerContext,
  operationId: string,
  implementation: RouteImplementation,
): void {
  const { route } = implementation;
  http.route({
    method: route.method,
    url: route.path,
    schema: buildSchema(operationId, route),
    async onRequest(request) {
      if (route.access.type === 'public') return;
      const user = await authenticateRequest(context, request.headers.authorization);
      assertAccess(route.access, user);
      request.user = user;
    },
    async handler(request, reply) {
      const result = await runHandler(context, implementation, request);
      return route.kind === 'download' ? sendDownload(reply, result as FileDownload) : result;
    },
  });
}
