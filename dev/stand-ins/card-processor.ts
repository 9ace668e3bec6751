import { requireCardSettings } from '@bekal/server/features/cards/issuing';
import { createProcessorSignature } from '@bekal/server/features/cards/processor/protocol';
import type { Environment } from '../environment';

/** Signs `message` as the operator's card processor would, and posts it to Bekal. */
export function postProcessorMessage(
  { apiUrl, context }: Environment,
  path: string,
  message: object,
  timestamp = context.clock.getNow(),
): Promise<Response> {
  const body = JSON.stringify(message);
  const signature = createProcessorSignature(requireCardSettings(context).processorKey, {
    timestamp,
    path,
    body: Buffer.from(body),
  });
  return fetch(apiUrl + path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-timestamp': timestamp,
      'x-signature': signature,
    },
    body,
  });
}
