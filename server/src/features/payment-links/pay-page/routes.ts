import { HOUR_MS } from '@bekal/core/dates/calendar';
import { LANGUAGES } from '@bekal/core/i18n/language';
import { formatRefusal, getRefusalStatus, type Refusal } from '@bekal/core/refusals/refusal';
import formbody from '@fastify/formbody';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../feature';
import { FONTS } from '../../../platform/files/fonts';
import { sendDownload } from '../../../platform/http/file-transfer';
import { getRequestLanguage } from '../../../platform/http/language';
import { createSecurityHeaderHook } from '../../../platform/http/security-headers';
import { enforceRateLimit, type RateLimit } from '../../../platform/rate-limit';
import { RefusalError, requireFound } from '../../../platform/refusal-error';
import { PAYMENT_OPTIONS, startCheckout } from '../checkouts';
import { renderInvoice } from '../invoice';
import { findLink, type LinkRecord } from '../queries';
import { INLINE_CODE_DIRECTIVES, renderPage } from './template';
import { buildPageView, getLinkState, PAGE_STEPS, type PageRequest } from './view';

// Rendering a PDF is the most expensive thing that a caller can do without signing in.
const INVOICE_DOWNLOAD_LIMIT: RateLimit = {
  name: 'link_invoice',
  maxRequests: 60,
  windowMs: HOUR_MS,
};

const paramsSchema = z.object({ token: z.hex().toLowerCase() });
const querySchema = z.object({
  lang: z.enum(LANGUAGES).optional().catch(undefined),
  step: z.enum(PAGE_STEPS).catch('options'),
});
const choiceSchema = z.object({ option: z.enum(PAYMENT_OPTIONS) });

function readPageRequest(request: FastifyRequest): PageRequest {
  const { lang, step } = querySchema.parse(request.query);
  return { language: lang ?? getRequestLanguage(request), step };
}

async function findRequestedLink(
  context: ServerContext,
  request: FastifyRequest,
): Promise<LinkRecord | null> {
  const token = paramsSchema.safeParse(request.params).data?.token;
  return token ? findLink(context, 'token', token) : null;
}

async function sendPage(
  context: ServerContext,
  request: FastifyRequest,
  reply: FastifyReply,
  refusal?: Refusal,
): Promise<FastifyReply> {
  const link = await findRequestedLink(context, request);
  const view = await buildPageView(context, link, readPageRequest(request));
  if (refusal && link?.status === 'open')
    view.notice = { tone: 'bad', message: formatRefusal(refusal, view.language) };
  const foundStatus = refusal ? getRefusalStatus(refusal) : 200;
  return reply
    .status(link ? foundStatus : 404)
    .type('text/html; charset=utf-8')
    .send(renderPage(view));
}

/** Returns the URL at which the customer continues with the chosen option. */
async function startPayment(context: ServerContext, request: FastifyRequest): Promise<string> {
  const link = requireFound(await findRequestedLink(context, request));
  const option = choiceSchema.safeParse(request.body).data?.option;
  if (!option) throw new RefusalError('link_method_not_allowed');
  const stepQuery = `?lang=${readPageRequest(request).language}&step=`;
  if (option === 'bank_transfer') return stepQuery + option;
  const payload = await startCheckout(context, link, option, `${link.url}${stepQuery}confirmation`);
  return option === 'qris' ? stepQuery + option : payload;
}

function createPageOptions({ settings }: ServerContext): RouteShorthandOptions {
  const bankOrigins = settings.bank ? [new URL(settings.bank.url).origin] : [];
  const directives = {
    ...INLINE_CODE_DIRECTIVES,
    // Browsers apply form-action to the redirect too, and a bank's checkout may be on any HTTPS host.
    formAction: ["'self'", 'https:', ...bankOrigins],
    frameAncestors: ["'none'"],
  };
  return { schema: { hide: true }, onRequest: createSecurityHeaderHook(directives) };
}

/** Registers the customer's page. It needs no sign-in: the token in its address is the credential. */
export async function registerPayPage(
  http: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const options = createPageOptions(context);
  await http.register(async (scope) => {
    await scope.register(formbody);
    scope.get('/pay/:token', options, (request, reply) => sendPage(context, request, reply));
    scope.post('/pay/:token', options, async (request, reply) => {
      try {
        return await reply.redirect(await startPayment(context, request), 303);
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        return sendPage(context, request, reply, error.refusal);
      }
    });
    scope.get('/pay/:token/state', options, async (request) =>
      getLinkState(requireFound(await findRequestedLink(context, request))),
    );
    scope.get('/pay/:token/invoice', options, async (request, reply) => {
      const link = requireFound(await findRequestedLink(context, request));
      await enforceRateLimit(context, INVOICE_DOWNLOAD_LIMIT, link.id);
      return sendDownload(
        reply,
        await renderInvoice(context, link, readPageRequest(request).language),
      );
    });
    for (const [name, font] of Object.entries(FONTS)) {
      scope.get(`/pay/fonts/${name}.ttf`, options, (_request, reply) =>
        reply.type('font/ttf').header('cache-control', 'public, max-age=2592000').send(font),
      );
    }
  });
}
