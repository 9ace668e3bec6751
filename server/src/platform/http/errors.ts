import { createRefusalBody, getRefusalStatus, type Refusal } from '@bekal/core/refusals/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RefusalError } from '../refusal-error';
import { getRequestLanguage } from './language';

function convertErrorToRefusal(error: FastifyError): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return { code: 'file_too_large' };
  if (error.statusCode === 413) return { code: 'request_too_large' };
  if (error.statusCode !== undefined && error.statusCode < 500) return { code: 'invalid_request' };
  return { code: 'internal_error' };
}

export function sendRefusal(request: FastifyRequest, reply: FastifyReply, refusal: Refusal): void {
  void reply
    .status(getRefusalStatus(refusal))
    .send(createRefusalBody(refusal, getRequestLanguage(request)));
}

export function handleRequestError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = convertErrorToRefusal(error);
  if (refusal.code === 'internal_error')
    request.log.error({ err: error, req: request }, 'request failed');
  sendRefusal(request, reply, refusal);
}
