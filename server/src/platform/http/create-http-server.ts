import { SERVER_TIME_HEADER } from '@bekal/core/api/headers';
import { MAX_FILE_BYTES } from '@bekal/core/documents/limits';
import { validateInput } from '@bekal/core/refusals/schema-issues';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import {
  fastify,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifySchemaCompiler,
} from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { DataContext } from '../context';
import { RefusalError } from '../refusal-error';
import { handleRequestError, sendRefusal } from './errors';
import { RequestLogController } from './request-log';
import { createSecurityHeaderHook } from './security-headers';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 180_000;

const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const result = validateInput(schema, input ?? {});
    if (result.isValid) return { value: result.value };
    const { code, figures, field } = result.refusals[0] ?? { code: 'invalid_request' };
    return { error: new RefusalError(code, figures, field) };
  };

async function registerSecurityHeaders(
  http: FastifyInstance,
  corsOrigins: string[],
): Promise<void> {
  // The reviewer console shows downloaded documents from blob: and data: URLs.
  const directives = {
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    frameSrc: ["'self'", 'blob:'],
  };
  http.addHook('onRequest', createSecurityHeaderHook(directives));
  await http.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'content-disposition'],
  });
}

/** Creates the Fastify instance with its plugins, validation and error handling, and no features. */
export async function createHttpServer({
  settings,
  clock,
  logger,
}: DataContext): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = logger;
  const http = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: handleRequestError,
  });
  http.decorateRequest('user', null);
  http.setValidatorCompiler(compileValidator);
  // `implementRoute` has already parsed the response with its schema.
  http.setSerializerCompiler(() => JSON.stringify);
  http.setErrorHandler(handleRequestError);
  http.setNotFoundHandler((request, reply) => sendRefusal(request, reply, { code: 'not_found' }));
  http.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store').header(SERVER_TIME_HEADER, clock.getNow());
    done();
  });

  await registerSecurityHeaders(http, settings.corsOrigins);
  await http.register(multipart, { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } });
  await http.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bekal API', version: '1.0.0' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
  });
  http.get('/openapi.json', { schema: { hide: true } }, () => http.swagger());
  return http;
}
