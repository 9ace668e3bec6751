import type { SmsSettings } from '../platform/settings';

export interface Sms {
  /** E.164, such as `+628123456789`. */
  to: string;
  text: string;
}

export interface SmsSender {
  sendSms(sms: Sms): Promise<void>;
}

const SMS_TIMEOUT_MS = 15_000;

/** Sends each message as one `POST {to, text}` with a bearer token. */
export function createHttpSmsSender({ url, token }: SmsSettings): SmsSender {
  return {
    async sendSms({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ to, text }),
        signal: AbortSignal.timeout(SMS_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS endpoint responded with status ${response.status}`);
    },
  };
}
