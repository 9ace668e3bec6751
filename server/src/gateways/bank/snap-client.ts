import { randomBytes } from 'node:crypto';
import { addMilliseconds, SECOND_MS, type Instant } from '@bekal/core/dates/calendar';
import { z } from 'zod';
import type { Clock } from '../../platform/clock';
import type { BankSettings } from '../../platform/settings';
import { addCircuitBreaker } from './circuit-breaker';
import { createCallSignature, createRsaSignature, formatSnapTimestamp } from './signatures';

export type SnapResult =
  /** `statusCode` and `caseCode` are the first three and last two digits of `responseCode`. */
  | { type: 'response'; statusCode: number; caseCode: string; body: Record<string, unknown> }
  /** A timeout, a network error or an unreadable reply: the bank may have acted on the request. */
  | { type: 'no_response'; cause: string }
  /** There is no access token or the circuit is open, so the bank has not acted on the request. */
  | { type: 'not_sent'; cause: string };

export interface SnapClient {
  /** Posts `body` to `servicePath`, relative to `/v1.0/`. It never throws. */
  callService(servicePath: string, body: object): Promise<SnapResult>;
}

/** What each group of bank services is built from. */
export interface SnapConnection {
  client: SnapClient;
  settings: BankSettings;
  clock: Clock;
}

interface AccessToken {
  value: string;
  expiresAt: Instant;
}

const TOKEN_EXPIRY_MARGIN_MS = 30 * SECOND_MS;
const responseSchema = z.looseObject({ responseCode: z.string().regex(/^\d{7}$/) });
const tokenSchema = z.object({ accessToken: z.string(), expiresIn: z.coerce.number() });

function buildServiceUrl(settings: BankSettings, servicePath: string): URL {
  return new URL(`${settings.url}/v1.0/${servicePath}`);
}

async function postJson(
  settings: BankSettings,
  url: URL,
  headers: Record<string, string>,
  body: string,
): Promise<SnapResult> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(settings.timeoutMs),
    });
    const reply = responseSchema.parse(await response.json());
    const { responseCode } = reply;
    return {
      type: 'response',
      statusCode: Number(responseCode.slice(0, 3)),
      caseCode: responseCode.slice(5),
      body: reply,
    };
  } catch (error) {
    return { type: 'no_response', cause: error instanceof Error ? error.name : 'Error' };
  }
}

async function requestAccessToken(
  settings: BankSettings,
  clock: Clock,
): Promise<AccessToken | null> {
  const now = clock.getNow();
  const timestamp = formatSnapTimestamp(now);
  const headers = {
    'x-client-key': settings.clientId,
    'x-timestamp': timestamp,
    'x-signature': createRsaSignature(settings.privateKey, `${settings.clientId}|${timestamp}`),
  };
  const body = JSON.stringify({ grantType: 'client_credentials' });
  const result = await postJson(
    settings,
    buildServiceUrl(settings, 'access-token/b2b'),
    headers,
    body,
  );
  const token = result.type === 'response' ? tokenSchema.safeParse(result.body).data : undefined;
  if (!token) return null;
  return {
    value: token.accessToken,
    expiresAt: addMilliseconds(now, token.expiresIn * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS),
  };
}

function generateExternalId(): string {
  return BigInt(`0x${randomBytes(14).toString('hex')}`).toString();
}

export function createSnapClient(settings: BankSettings, clock: Clock): SnapClient {
  let cachedToken: AccessToken | null = null;
  let pendingTokenRequest: Promise<AccessToken | null> | null = null;

  async function getAccessToken(): Promise<AccessToken | null> {
    if (cachedToken && cachedToken.expiresAt > clock.getNow()) return cachedToken;
    pendingTokenRequest ??= requestAccessToken(settings, clock);
    cachedToken = await pendingTokenRequest;
    pendingTokenRequest = null;
    return cachedToken;
  }

  async function sendSignedRequest(url: URL, body: string): Promise<SnapResult> {
    const token = await getAccessToken();
    if (!token) return { type: 'not_sent', cause: 'access token request failed' };
    const timestamp = formatSnapTimestamp(clock.getNow());
    const headers = {
      authorization: `Bearer ${token.value}`,
      'x-timestamp': timestamp,
      'x-signature': createCallSignature(settings.clientSecret, token.value, {
        path: url.pathname,
        body,
        timestamp,
      }),
      'x-partner-id': settings.partnerId,
      'channel-id': settings.channelId,
      'x-external-id': generateExternalId(),
    };
    const result = await postJson(settings, url, headers, body);
    if (isUnauthorized(result) && cachedToken === token) cachedToken = null;
    return result;
  }

  const client: SnapClient = {
    async callService(servicePath, body) {
      const url = buildServiceUrl(settings, servicePath);
      const result = await sendSignedRequest(url, JSON.stringify(body));
      // The bank does not act on a request that it rejects with 401, so one retry is safe.
      return isUnauthorized(result) ? sendSignedRequest(url, JSON.stringify(body)) : result;
    },
  };
  return addCircuitBreaker(client, clock);
}

function isUnauthorized(result: SnapResult): boolean {
  return result.type === 'response' && result.statusCode === 401;
}
