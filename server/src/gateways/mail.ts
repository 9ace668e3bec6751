import { createTransport } from 'nodemailer';
import type { Settings } from '../platform/settings';

export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text only, so users' text can never become markup. */
  text: string;
  attachments?: { fileName: string; contentBase64: string }[];
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 15_000;

export function createSmtpSender({ smtpUrl, from }: Settings['mail']): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, attachments = [] }) {
      const files = attachments.map(({ fileName, contentBase64 }) => ({
        filename: fileName,
        content: contentBase64,
        encoding: 'base64',
      }));
      await transport.sendMail({ from, to, subject, text, attachments: files });
    },
  };
}
