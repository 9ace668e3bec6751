import { randomUUID } from 'node:crypto';
import { buildFinancingRequest } from '@bekal/core/payment-links/financing';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { createPaymentLink, payLink } from '@bekal/dev/scenarios/payment-links';
import { createUser } from '@bekal/dev/scenarios/users';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { getOutcomes, startTestEnvironment } from './support/environment';
import { createOwnerWithLink } from './support/payment-links';

const environment = await startTestEnvironment();
const { cancelPaymentLink, downloadInvoice, emailPaymentLink, markPaymentLinkPaid } =
  paymentLinkRoutes;
const MARKUP_NAME = '<b>Toko</b> & "Co"';
const sharedOwner = await createUser(environment, { role: 'business' });

async function readLastInvoicePage(values) {
  const { sendLinkRequest } = await createOwnerWithLink(environment, values);
  const { body } = await sendLinkRequest(downloadInvoice);
  const pdf = await getDocument({ data: new Uint8Array(body) }).promise;
  const { items } = await (await pdf.getPage(pdf.numPages)).getTextContent();
  return { pageCount: pdf.numPages, text: items.map((item) => item.str).join('') };
}

test.each([
  [{ amount: 9_999 }, 'link_amount_too_small', 'amount'],
  [{ methods: [] }, 'link_method_required', 'methods'],
  [{ customerEmail: 'tini' }, 'email_invalid', 'customerEmail'],
  [{ dueDate: '2027-01-06' }, 'link_due_date_past', 'dueDate'],
  [{ recurrence: 'weekly' }, 'field_required', 'endDate'],
  [{ recurrence: 'weekly', endDate: '2027-01-08' }, 'link_end_before_due', 'endDate'],
])('a link with %j is refused with %s', async (values, code, field) => {
  await expect(createPaymentLink(environment, sharedOwner, values)).rejects.toMatchObject({
    refusal: { code, field },
  });
});

test('a link for the minimum amount, due today, is open', async () => {
  const link = await createPaymentLink(environment, sharedOwner, {
    amount: 10_000,
    dueDate: '2027-01-07',
  });
  expect(link.status).toBe('open');
});

test('concurrent requests with one requestId create one link', async () => {
  const requestId = randomUUID();
  const [first, second] = await Promise.all(
    [1, 2].map(() => createPaymentLink(environment, sharedOwner, { requestId })),
  );
  expect(second.id).toBe(first.id);
});

test('a requestId resent with another amount is refused', async () => {
  const requestId = randomUUID();
  await createPaymentLink(environment, sharedOwner, { requestId, amount: 500_000 });
  await expect(
    createPaymentLink(environment, sharedOwner, { requestId, amount: 600_000 }),
  ).rejects.toThrow('link_already_created');
});

test("concurrently created links get a business's consecutive invoice numbers", async () => {
  const owner = await createUser(environment, { role: 'business' });
  const links = await Promise.all([1, 2, 3].map(() => createPaymentLink(environment, owner)));
  expect(links.map((link) => link.invoiceNo).sort()).toEqual(['INV-0001', 'INV-0002', 'INV-0003']);
});

test('marking a link as paid credits nothing', async () => {
  const { owner, sendLinkRequest } = await createOwnerWithLink(environment);
  const { body } = await sendLinkRequest(markPaymentLinkPaid);
  expect(body).toMatchObject({ status: 'paid', isMarkedPaid: true, receivedAmount: 0 });
  expect(await owner.getBalance()).toBe(0);
});

test.each(['markPaymentLinkPaid', 'emailPaymentLink', 'storeInvoiceDocument'])(
  '%s refuses a cancelled link',
  async (routeName) => {
    const { sendLinkRequest } = await createOwnerWithLink(environment);
    await sendLinkRequest(cancelPaymentLink);
    expect((await sendLinkRequest(paymentLinkRoutes[routeName])).body.code).toBe('link_not_open');
  },
);

test('a paid link cannot be cancelled', async () => {
  const { sendLinkRequest } = await createOwnerWithLink(environment);
  await sendLinkRequest(markPaymentLinkPaid);
  expect((await sendLinkRequest(cancelPaymentLink)).body.code).toBe('link_not_open');
});

test('the list filters by status', async () => {
  const { owner, link, sendLinkRequest } = await createOwnerWithLink(environment);
  await createPaymentLink(environment, owner);
  await sendLinkRequest(cancelPaymentLink);
  const { items } = await owner.callRoute(paymentLinkRoutes.listPaymentLinks, {
    query: { status: 'cancelled' },
  });
  expect(items.map(({ id }) => id)).toEqual([link.id]);
});

test('a part payment moves from the outstanding total to the collected total', async () => {
  const { owner, link } = await createOwnerWithLink(environment);
  await createPaymentLink(environment, owner, { amount: 200_000 });
  await payLink(environment, link.id, 'bank_transfer', 150_000);
  expect(await owner.callRoute(paymentLinkRoutes.getPaymentLinkTotals)).toMatchObject({
    openCount: 2,
    outstandingAmount: 550_000,
    collectedAmount: 150_000,
  });
});

test("every route answers 404 for another owner's link", async () => {
  const { link } = await createOwnerWithLink(environment);
  const routes = Object.values(paymentLinkRoutes).filter((route) => route.params);
  const responses = await Promise.all(
    routes.map((route) => sharedOwner.sendRequest(route, { params: { id: link.id } })),
  );
  expect(getOutcomes(responses)).toEqual(routes.map(() => 'not_found'));
});

test('the mail to the customer has the business name as typed, the link and the PDF', async () => {
  const { link, sendLinkRequest, listCustomerMail } = await createOwnerWithLink(environment, {
    businessName: MARKUP_NAME,
  });
  await sendLinkRequest(emailPaymentLink);
  expect(await listCustomerMail()).toMatchObject([
    {
      subject: `Invoice INV-0001 from ${MARKUP_NAME}`,
      text: expect.stringContaining(link.url),
      attachments: [{ fileName: 'INV-0001.pdf' }],
    },
  ]);
});

test('a fourth mail for one link within an hour is refused', async () => {
  const { sendLinkRequest } = await createOwnerWithLink(environment);
  const responses = await Promise.all([1, 2, 3, 4].map(() => sendLinkRequest(emailPaymentLink)));
  expect(getOutcomes(responses)).toEqual(['ok', 'ok', 'ok', 'rate_limited']);
});

test('the PDF shows markup and accents as typed', async () => {
  const { text } = await readLastInvoicePage({
    businessName: MARKUP_NAME,
    customerName: 'José Nguyễn',
  });
  expect(text).toContain(MARKUP_NAME);
  expect(text).toContain('José Nguyễn');
});

test('with the longest allowed text, the total and the link move to a second page', async () => {
  const { pageCount, text } = await readLastInvoicePage({
    businessName: 'W'.repeat(100),
    customerName: 'W'.repeat(100),
    customerEmail: `${'w'.repeat(60)}@${'w'.repeat(60)}.${'w'.repeat(60)}.${'w'.repeat(60)}.test`,
    description: 'W\n'.repeat(20) + 'W'.repeat(260),
    amount: 1_000_000_000_000,
  });
  expect(pageCount).toBe(2);
  expect(text).toMatch(/Amount due.*\/pay\//);
});

test('the PDF is stored as an invoice document for financing', async () => {
  const { sendLinkRequest } = await createOwnerWithLink(environment);
  const { body } = await sendLinkRequest(paymentLinkRoutes.storeInvoiceDocument);
  expect(body).toMatchObject({
    kind: 'invoice',
    fileName: 'INV-0001.pdf',
    mimeType: 'application/pdf',
  });
});

test('a financing request is for 80% in funding units, over a tenor that covers the due date', async () => {
  const link = await createPaymentLink(environment, sharedOwner, {
    amount: 50_100_000,
    dueDate: '2027-02-20',
  });
  expect(buildFinancingRequest(link, '2027-01-07')).toMatchObject({
    amount: 40_000_000,
    tenor: 2,
    invoiceValue: 50_100_000,
  });
});

test.each([{ amount: 150_000 }, { amount: 50_000_000, dueDate: '2027-01-07' }])(
  'a link with %j cannot be financed',
  async (values) => {
    const link = await createPaymentLink(environment, sharedOwner, values);
    expect(buildFinancingRequest(link, '2027-01-07')).toBeNull();
  },
);
