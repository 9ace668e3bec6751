import { once } from 'node:events';
import { createServer } from 'node:net';
import { DAY_MS, MINUTE_MS } from '@bekal/core/dates/calendar';
import { expect, test } from 'vitest';
import { enqueueMessages } from '../src/features/messages/outbox';
import { createSmtpSender } from '../src/gateways/mail';
import { runInTransaction } from '../src/platform/database/transaction';
import { advanceBy } from './support/clock';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const { context, inbox, worker } = environment;

/** Points the mail gateway at an SMTP server that refuses every connection, until `end` is called. */
async function startOutage() {
  const workingSender = context.gateways.mail;
  const outage = {
    attemptCount: 0,
    end() {
      context.gateways.mail = workingSender;
      server.close();
    },
  };
  const server = createServer((socket) => {
    outage.attemptCount += 1;
    socket.end('421 Service not available\r\n');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://127.0.0.1:${server.address().port}`;
  context.gateways.mail = createSmtpSender({ ...context.settings.mail, smtpUrl });
  return outage;
}

async function sendMail(to) {
  const message = { channel: 'mail', to, subject: 'Receipt', text: 'Thank you.' };
  await runInTransaction(context, (transaction) =>
    enqueueMessages(transaction, [message], 'normal'),
  );
  await worker.drainJobs();
}

function countDeliveries(recipient) {
  return inbox.messages.filter(({ to }) => to === recipient).length;
}

test('mail sent during an SMTP outage is delivered once after it', async () => {
  const outage = await startOutage();
  await sendMail('delayed@example.test');
  await advanceBy(environment, MINUTE_MS);
  outage.end();
  expect(countDeliveries('delayed@example.test')).toBe(0);

  await advanceBy(environment, 2 * MINUTE_MS);
  await advanceBy(environment, DAY_MS);
  expect(countDeliveries('delayed@example.test')).toBe(1);
});

test('delivery is given up after twelve attempts', async () => {
  const outage = await startOutage();
  await sendMail('undeliverable@example.test');
  for (let day = 0; day < 13; day += 1) await advanceBy(environment, DAY_MS);
  outage.end();
  expect(outage.attemptCount).toBe(12);
});
