import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';

export interface WebhookRequest {
  /** The path and query string as received. */
  url: string;
  headers: IncomingHttpHeaders;
  /** The exact bytes received, which is what a signature covers. */
  rawBody: Buffer;
}

export interface WebhookResponse {
  statusCode: number;
  body: object;
  headers?: Record<string, string>;
}

/** A POST endpoint for an outside party. `handleRequest` must verify that party's signature. */
export interface Webhook {
  path: string;
  handleRequest(request: WebhookRequest): Promise<WebhookResponse>;
}

export async function registerWebhooks(http: FastifyInstance, webhooks: Webhook[]): Promise<void> {
  await http.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, callback) =>
      callback(null, body),
    );
    for (const webhook of webhooks) {
      scope.post<{ Body: Buffer | undefined }>(
        webhook.path,
        { schema: { hide: true } },
        async (request, reply) => {
          const { url, headers, body = Buffer.alloc(0) } = request;
          const response = await webhook.handleRequest({ url, headers, rawBody: body });
          return reply
            .status(response.statusCode)
            .headers(response.headers ?? {})
            .send(response.body);
        },
      );
    }
    done();
  });
}
