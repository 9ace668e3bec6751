import type { AddressInfo } from 'node:net';
import { fastify } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMessage {
  channel: 'mail' | 'sms';
  to: string;
  subject: string;
  text: string;
  attachments: { fileName: string; content: Buffer }[];
}

/** A real SMTP server and an SMS endpoint on loopback. Both only collect what they receive. */
export interface StandInInbox {
  /** Oldest first. */
  messages: ReceivedMessage[];
  variables: { SMTP_URL: string; SMS_URL: string; SMS_TOKEN: string };
  close(): Promise<void>;
}

type MessageListener = (message: ReceivedMessage) => void;

const MAX_STORED_MESSAGES = 2000;
const SMS_TOKEN = 'development-sms-token';

async function startSmtpServer(storeMessage: MessageListener): Promise<SMTPServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback): void {
      simpleParser(stream).then((mail) => {
        const attachments = mail.attachments.map(({ filename = '', content }) => ({
          fileName: filename,
          content,
        }));
        for (const { address } of session.envelope.rcptTo) {
          storeMessage({
            channel: 'mail',
            to: address,
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            attachments,
          });
        }
        callback();
      }, callback);
    },
  });
  // A client that is killed mid-delivery resets its connection, which must not end this process.
  smtpServer.on('error', () => undefined);
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return smtpServer;
}

export async function startStandInInbox(onMessage?: MessageListener): Promise<StandInInbox> {
  const messages: ReceivedMessage[] = [];
  const storeMessage: MessageListener = (message) => {
    if (messages.push(message) > MAX_STORED_MESSAGES) messages.shift();
    onMessage?.(message);
  };

  const smtpServer = await startSmtpServer(storeMessage);
  const smsServer = fastify({ forceCloseConnections: true });
  smsServer.post<{ Body: { to: string; text: string } }>('/', (request, reply) => {
    if (request.headers.authorization !== `Bearer ${SMS_TOKEN}`) return reply.status(401).send();
    storeMessage({ ...request.body, channel: 'sms', subject: '', attachments: [] });
    return reply.status(202).send();
  });

  return {
    messages,
    variables: {
      SMTP_URL: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
      SMS_URL: await smsServer.listen({ host: '127.0.0.1', port: 0 }),
      SMS_TOKEN,
    },
    async close() {
      await Promise.all([
        smsServer.close(),
        new Promise<void>((resolve) => smtpServer.close(() => resolve())),
      ]);
    },
  };
}

export function extractCode(message: ReceivedMessage): string | undefined {
  return /^\d{6}\b/.exec(message.text)?.[0];
}

export function findLatestCode(inbox: StandInInbox, recipient: string): string | undefined {
  return inbox.messages
    .filter(({ to }) => to === recipient)
    .map(extractCode)
    .findLast(Boolean);
}
