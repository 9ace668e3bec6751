import { MINUTE_MS } from '@bekal/core/dates/calendar';
import type { z } from 'zod';
import type { DataContext, TransactionContext } from '../../../platform/context';
import { areSecretsEqual } from '../../../platform/crypto';
import { runInTransaction } from '../../../platform/database/transaction';
import type { Webhook, WebhookRequest } from '../../../platform/http/webhooks';
import { requireCardSettings } from '../issuing';
import {
  createProcessorSignature,
  PURCHASE_PATH,
  purchaseSchema,
  REFUND_PATH,
  refundSchema,
  type ProcessorDecision,
} from './protocol';
import { authorizePurchase } from './purchases';
import { acceptRefund } from './refunds';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

function isSignedByProcessor(
  context: DataContext,
  { url, headers, rawBody }: WebhookRequest,
): boolean {
  const timestamp = String(headers['x-timestamp']);
  const clockSkewMs = Math.abs(Date.parse(timestamp) - Date.parse(context.clock.getNow()));
  const expectedSignature = createProcessorSignature(requireCardSettings(context).processorKey, {
    timestamp,
    path: url,
    body: rawBody,
  });
  return (
    clockSkewMs <= MAX_CLOCK_SKEW_MS &&
    areSecretsEqual(String(headers['x-signature']), expectedSignature)
  );
}

/** A `SyntaxError` quotes its input, which holds a card number, so it must not reach the log. */
function parseJson(rawBody: Buffer): unknown {
  try {
    return JSON.parse(rawBody.toString());
  } catch {
    return null;
  }
}

function createWebhook<Request>(
  context: DataContext,
  path: string,
  schema: z.ZodType<Request>,
  decideRequest: (context: TransactionContext, request: Request) => Promise<ProcessorDecision>,
): Webhook {
  return {
    path,
    async handleRequest(request) {
      if (!isSignedByProcessor(context, request))
        return { statusCode: 401, body: { error: 'invalid_signature' } };
      const parsed = schema.safeParse(parseJson(request.rawBody));
      if (!parsed.success) {
        const fields = parsed.error.issues.flatMap((issue) => issue.path);
        return { statusCode: 400, body: { error: 'invalid_request', fields } };
      }
      const decision = await runInTransaction(context, (transaction) =>
        decideRequest(transaction, parsed.data),
      );
      return { statusCode: 200, body: decision };
    },
  };
}

export function createProcessorWebhooks(context: DataContext): Webhook[] {
  if (!context.settings.cards) return [];
  return [
    createWebhook(context, PURCHASE_PATH, purchaseSchema, authorizePurchase),
    createWebhook(context, REFUND_PATH, refundSchema, acceptRefund),
  ];
}
