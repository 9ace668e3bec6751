import type { z } from 'zod';
import type { Clock } from '../../platform/clock';
import type { Webhook, WebhookRequest } from '../../platform/http/webhooks';
import type { BankSettings } from '../../platform/settings';
import { buildNoticeSigningText, formatSnapTimestamp, verifyRsaSignature } from './signatures';

/** The parts of a SNAP response. `responseCode` is `statusCode`, the service code and `caseCode`. */
export interface NoticeReply {
  statusCode: number;
  caseCode: string;
  message: string;
  fields?: object;
}

interface NoticeDefinition<Notice> {
  /** Relative to `/bank/v1.0/`. */
  path: string;
  serviceCode: string;
  schema: z.ZodType<Notice>;
  handleNotice(notice: Notice): Promise<NoticeReply>;
}

export const SUCCESS_REPLY: NoticeReply = {
  statusCode: 200,
  caseCode: '00',
  message: 'Successful',
};
const UNAUTHORIZED_REPLY: NoticeReply = {
  statusCode: 401,
  caseCode: '00',
  message: 'Unauthorized. [Signature]',
};
const INVALID_FORMAT_REPLY: NoticeReply = {
  statusCode: 400,
  caseCode: '01',
  message: 'Invalid Field Format',
};

function isSignedByBank(
  settings: BankSettings,
  { url, headers, rawBody }: WebhookRequest,
): boolean {
  const text = buildNoticeSigningText({
    path: url,
    body: rawBody,
    timestamp: String(headers['x-timestamp']),
  });
  return verifyRsaSignature(settings.bankPublicKey, text, String(headers['x-signature']));
}

function parseNotice<Notice>(schema: z.ZodType<Notice>, rawBody: Buffer): Notice | null {
  try {
    return schema.parse(JSON.parse(rawBody.toString()));
  } catch {
    return null;
  }
}

/** Creates the endpoint for one kind of notice. Banks resend notices, so handlers must be idempotent. */
export function createNoticeWebhook<Notice>(
  settings: BankSettings,
  clock: Clock,
  definition: NoticeDefinition<Notice>,
): Webhook {
  async function createReply(request: WebhookRequest): Promise<NoticeReply> {
    if (!isSignedByBank(settings, request)) return UNAUTHORIZED_REPLY;
    const notice = parseNotice(definition.schema, request.rawBody);
    return notice === null ? INVALID_FORMAT_REPLY : definition.handleNotice(notice);
  }

  return {
    path: `/bank/v1.0/${definition.path}`,
    async handleRequest(request) {
      const { statusCode, caseCode, message, fields } = await createReply(request);
      return {
        statusCode,
        headers: { 'x-timestamp': formatSnapTimestamp(clock.getNow()) },
        body: {
          responseCode: `${statusCode}${definition.serviceCode}${caseCode}`,
          responseMessage: message,
          ...fields,
        },
      };
    },
  };
}
