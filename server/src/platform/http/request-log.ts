import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs each request once, when it completes. Fastify's default is two lines. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, statusCode: reply.statusCode, durationMs: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}
