import { randomUUID, type KeyObject } from 'node:crypto';
import { addMilliseconds, SECOND_MS, type Instant } from '@bekal/core/dates/calendar';
import { createCallSignature, verifyRsaSignature } from '@bekal/server/gateways/bank/signatures';
import type { Clock } from '@bekal/server/platform/clock';
import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { BANK_VARIABLES } from './credentials';

export interface ServiceReply {
  statusCode: number;
  caseCode: string;
  message: string;
  fields?: object;
}

interface ServiceDefinition<Body> {
  /** Relative to `/v1.0/`. */
  path: string;
  serviceCode: string;
  schema: z.ZodType<Body>;
  handleCall(body: Body): Promise<ServiceReply> | ServiceReply;
}

/** The protocol side of the stand-in bank: tokens, signatures and headers. */
export interface SnapServer {
  http: FastifyInstance;
  /** Call it before `http` listens. */
  registerService<Body>(definition: ServiceDefinition<Body>): void;
  revokeTokens(): void;
}

type RawRequest = FastifyRequest<{ Body: string }>;

const TOKEN_LIFETIME_SECONDS = 900;
const UNAUTHORIZED_REPLY: ServiceReply = {
  statusCode: 401,
  caseCode: '00',
  message: 'Unauthorized',
};
const INVALID_FORMAT_REPLY: ServiceReply = {
  statusCode: 400,
  caseCode: '01',
  message: 'Invalid Field Format',
};

export function createSuccessReply(fields: object): ServiceReply {
  return { statusCode: 200, caseCode: '00', message: 'Successful', fields };
}

function hasValidHeaders({ headers }: RawRequest): boolean {
  return (
    headers['x-partner-id'] === BANK_VARIABLES.BANK_PARTNER_ID &&
    headers['channel-id'] === BANK_VARIABLES.BANK_CHANNEL_ID &&
    /^\d{1,36}$/.test(String(headers['x-external-id']))
  );
}

export function createSnapServer(clock: Clock, operatorPublicKey: KeyObject): SnapServer {
  const expiryByToken = new Map<string, Instant>();
  const http = fastify({ forceCloseConnections: true });
  http.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) =>
    done(null, body),
  );

  http.post('/v1.0/access-token/b2b', ({ headers }, reply) => {
    const signedText = `${BANK_VARIABLES.BANK_CLIENT_ID}|${String(headers['x-timestamp'])}`;
    if (!verifyRsaSignature(operatorPublicKey, signedText, String(headers['x-signature']))) {
      return reply.status(401).send({ responseCode: '4017300', responseMessage: 'Unauthorized' });
    }
    const accessToken = randomUUID();
    expiryByToken.set(
      accessToken,
      addMilliseconds(clock.getNow(), TOKEN_LIFETIME_SECONDS * SECOND_MS),
    );
    return {
      responseCode: '2007300',
      accessToken,
      tokenType: 'Bearer',
      expiresIn: String(TOKEN_LIFETIME_SECONDS),
    };
  });

  function isAuthorized({ headers, url, body }: RawRequest): boolean {
    const token = String(headers.authorization).replace('Bearer ', '');
    const message = { path: url, body, timestamp: String(headers['x-timestamp']) };
    return (
      (expiryByToken.get(token) ?? '') > clock.getNow() &&
      headers['x-signature'] ===
        createCallSignature(BANK_VARIABLES.BANK_CLIENT_SECRET, token, message)
    );
  }

  async function createReply<Body>(
    definition: ServiceDefinition<Body>,
    request: RawRequest,
  ): Promise<ServiceReply> {
    if (!isAuthorized(request)) return UNAUTHORIZED_REPLY;
    const body = definition.schema.safeParse(JSON.parse(request.body));
    return body.success && hasValidHeaders(request)
      ? definition.handleCall(body.data)
      : INVALID_FORMAT_REPLY;
  }

  return {
    http,
    revokeTokens: () => expiryByToken.clear(),
    registerService(definition) {
      http.post<{ Body: string }>(`/v1.0/${definition.path}`, async (request, reply) => {
        const { statusCode, caseCode, message, fields } = await createReply(definition, request);
        const responseCode = `${statusCode}${definition.serviceCode}${caseCode}`;
        return reply.status(statusCode).send({ responseCode, responseMessage: message, ...fields });
      });
    },
  };
}
