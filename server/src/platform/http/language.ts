import type { Language } from '@bekal/core/i18n/language';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export function getRequestLanguage(request: FastifyRequest): Language {
  return new Negotiator(request).language(['en', 'id']) === 'id' ? 'id' : 'en';
}
