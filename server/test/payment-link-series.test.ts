import { createJakartaInstant } from '@bekal/core/dates/calendar';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { openCheckout } from '@bekal/dev/scenarios/payment-links';
import { expect, test } from 'vitest';
import { OWNER_MAIL_LIMIT } from '../src/features/payment-links/customer-mail';
import { enforceRateLimit } from '../src/platform/rate-limit';
import { advanceToDate } from './support/clock';
import { startTestEnvironment } from './support/environment';
import { createOwnerWithLink } from './support/payment-links';

const environment = await startTestEnvironment();
const { cancelPaymentLink, markPaymentLinkPaid } = paymentLinkRoutes;

function createSeries(dueDate, recurrence = 'monthly', endDate = '2027-12-31') {
  return createOwnerWithLink(environment, { dueDate, recurrence, endDate });
}

test('a monthly series keeps its first day and stops at its end date', async () => {
  const { link, sendLinkRequest, listSeries } = await createSeries(
    '2027-01-31',
    'monthly',
    '2027-03-31',
  );
  for (let current = link; current;)
    current = (await sendLinkRequest(markPaymentLinkPaid, current.id)).body.nextLink;
  expect(await listSeries()).toEqual(['2027-01-31 paid', '2027-02-28 paid', '2027-03-31 paid']);
});

test('the next link is emailed to the customer', async () => {
  const { sendLinkRequest, listCustomerMail } = await createSeries(
    '2027-01-14',
    'weekly',
    '2027-01-21',
  );
  await sendLinkRequest(markPaymentLinkPaid);
  expect(await listCustomerMail()).toMatchObject([
    { subject: 'Invoice INV-0002 from Toko Kenari', text: expect.stringContaining('21 Jan 2027') },
  ]);
});

test("the mail that follows marking a link paid counts against the owner's daily limit", async () => {
  const { owner, sendLinkRequest } = await createSeries('2027-01-15');
  for (let count = 1; count < OWNER_MAIL_LIMIT.maxRequests; count += 1)
    await enforceRateLimit(environment.context, OWNER_MAIL_LIMIT, owner.id);
  const { nextLink } = (await sendLinkRequest(markPaymentLinkPaid)).body;
  expect((await sendLinkRequest(markPaymentLinkPaid, nextLink.id)).body.code).toBe('rate_limited');
});

test('two concurrent copies of a paid notice make one credit and one next link', async () => {
  const { owner, link, listSeries } = await createSeries('2027-01-15');
  const reference = await openCheckout(environment, link.id, 'qris');
  await Promise.all([1, 2].map(() => environment.bank.sendCheckoutNotice(reference, 'paid')));
  expect(await owner.getBalance()).toBe(500_000);
  expect(await listSeries()).toEqual(['2027-01-15 paid', '2027-02-15 open']);
});

test('a payment after cancellation revives neither the link nor its series', async () => {
  const { link, sendLinkRequest, listSeries } = await createSeries('2027-01-15');
  const reference = await openCheckout(environment, link.id, 'credit_card');
  await sendLinkRequest(cancelPaymentLink);
  await environment.bank.sendCheckoutNotice(reference, 'paid');
  await advanceToDate(environment, '2027-01-16');
  expect(await listSeries()).toEqual(['2027-01-15 cancelled']);
});

test('downtime over the due date does not shift the series', async () => {
  const { listSeries } = await createSeries('2027-02-01');
  await advanceToDate(environment, '2027-02-03');
  expect(await listSeries()).toEqual(['2027-02-01 expired', '2027-03-01 open']);
});

test('a link paid on its due date keeps the one successor that the date created', async () => {
  const { sendLinkRequest, listSeries } = await createSeries('2027-02-10');
  await advanceToDate(environment, '2027-02-10', '23:50');
  expect(await listSeries()).toEqual(['2027-02-10 open', '2027-03-10 open']);
  await sendLinkRequest(markPaymentLinkPaid);
  expect(await listSeries()).toEqual(['2027-02-10 paid', '2027-03-10 open']);
});

test('cancelling on the due date also cancels the successor', async () => {
  const { sendLinkRequest, listSeries } = await createSeries('2027-02-15');
  await advanceToDate(environment, '2027-02-15');
  await sendLinkRequest(cancelPaymentLink);
  await advanceToDate(environment, '2027-03-16');
  expect(await listSeries()).toEqual(['2027-02-15 cancelled', '2027-03-15 cancelled']);
});

test('two concurrent sweeps catch up on weeks of downtime and mail only the payable link', async () => {
  const { listSeries, listCustomerMail } = await createSeries('2027-04-01', 'weekly');
  await Promise.all([1, 2].map(() => advanceToDate(environment, '2027-04-10')));
  expect(await listSeries()).toEqual([
    '2027-04-01 expired',
    '2027-04-08 expired',
    '2027-04-15 open',
  ]);
  expect(await listCustomerMail()).toHaveLength(1);
});

test('a link expires at midnight, before any sweep has run', async () => {
  const { link, getLink } = await createSeries('2027-04-20', 'none');
  await environment.clock.advanceTo(createJakartaInstant('2027-04-21'));
  expect((await getLink()).status).toBe('expired');
  await expect(openCheckout(environment, link.id, 'qris')).rejects.toThrow('status 409');
});

test('a payment that arrives after expiry is credited, flagged and settles the link', async () => {
  const { owner, link, getLink } = await createSeries('2027-04-25', 'none');
  const reference = await openCheckout(environment, link.id, 'qris');
  await advanceToDate(environment, '2027-04-26');
  await environment.bank.sendCheckoutNotice(reference, 'paid');
  expect(await getLink()).toMatchObject({ status: 'paid', payments: [{ flag: 'late' }] });
  expect(await owner.getBalance()).toBe(500_000);
});
