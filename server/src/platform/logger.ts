import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/**
 * The serializers list what is logged. URLs carry search text and pay-link tokens, and the other
 * properties of a database error carry row values, so neither is included.
 */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  const serializers = {
    req: (request: FastifyRequest): object => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
    err: (error: Error & { code?: string }): object => ({
      message: error.message,
      code: error.code,
      stack: error.stack,
    }),
    // @fastify/multipart traces these options, which include the Authorization header.
    busboyOptions: (): undefined => undefined,
  };
  return pino({ level, serializers }, destination);
}
