import { createJakartaInstant } from '@bekal/core/dates/calendar';
import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { expect, test, vi } from 'vitest';
import { startTestEnvironment } from './support/environment';
import { createOwnerWithLink } from './support/payment-links';

const environment = await startTestEnvironment();

async function fetchHtml(url, options?) {
  return (await fetch(url, options)).text();
}

async function listOptions(url) {
  return [...(await fetchHtml(url)).matchAll(/name="option" value="(\w+)"/g)].map(
    (match) => match[1],
  );
}

function chooseOption(url, option) {
  return fetch(url, { method: 'POST', body: new URLSearchParams({ option }), redirect: 'manual' });
}

test("the page escapes users' text", async () => {
  const { link } = await createOwnerWithLink(environment, {
    businessName: '<b>Toko</b> & "Co"',
    description: '<i>Beras</i>',
    customerName: '<u>Tini</u>',
  });
  const html = await fetchHtml(link.url);
  expect(html).toContain('<h1>&lt;b&gt;Toko&lt;/b&gt; &amp; &quot;Co&quot;</h1>');
  expect(html).not.toMatch(/<b>Toko|<i>|<u>/);
});

test("the page omits the customer's email address", async () => {
  const { link } = await createOwnerWithLink(environment);
  expect(await fetchHtml(link.url)).not.toContain(link.customerEmail);
});

test.each([
  [{ methods: ['debit_card', 'bank_transfer'] }, ['bank_transfer', 'debit_card']],
  [{ methods: ['e_wallet'], amount: 10_000_000 }, ['qris', 'e_wallet']],
  [{ methods: ['e_wallet'], amount: 10_000_001 }, ['e_wallet']],
])('a link with %j offers %j', async (values, expectedOptions) => {
  const { link } = await createOwnerWithLink(environment, values);
  expect(await listOptions(link.url)).toEqual(expectedOptions);
});

test('a method that the link does not allow is refused', async () => {
  const { link } = await createOwnerWithLink(environment, { methods: ['bank_transfer'] });
  expect(await (await chooseOption(link.url, 'credit_card')).text()).toContain(
    'cannot be paid that way',
  );
});

test('the virtual account is hidden unless the link allows bank transfer', async () => {
  const { link } = await createOwnerWithLink(environment, { methods: ['credit_card'] });
  expect(await fetchHtml(`${link.url}?step=bank_transfer`)).not.toContain('Virtual account');
});

test.each([
  ['markPaymentLinkPaid', 'This invoice is paid'],
  ['cancelPaymentLink', 'This link was cancelled'],
])('after %s the page says "%s" and offers no method', async (routeName, heading) => {
  const { link, sendLinkRequest } = await createOwnerWithLink(environment);
  await sendLinkRequest(paymentLinkRoutes[routeName]);
  expect(await fetchHtml(link.url)).toContain(heading);
  expect(await listOptions(link.url)).toEqual([]);
});

test("returning from the bank's page without paying leaves the link open", async () => {
  const { link, getLink } = await createOwnerWithLink(environment);
  const checkoutUrl = (await chooseOption(link.url, 'credit_card')).headers.get('location');
  const html = await fetchHtml(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'pending' }),
  });
  expect(html).toContain('no confirmation from the bank yet');
  expect((await getLink()).status).toBe('open');
});

test('the page says so when the bank does not answer', async () => {
  const { link } = await createOwnerWithLink(environment);
  vi.spyOn(environment.context.gateways.bank, 'createCheckout').mockResolvedValueOnce(null);
  expect(await (await chooseOption(link.url, 'qris')).text()).toContain(
    'The bank is not answering',
  );
});

test("the page follows the browser's language unless its address names one", async () => {
  const { link } = await createOwnerWithLink(environment);
  const headers = { 'accept-language': 'id-ID' };
  expect(await fetchHtml(link.url, { headers })).toContain('Rp\u00a0500.000');
  expect(await fetchHtml(`${link.url}?lang=en`, { headers })).toContain('Rp\u00a0500,000');
});

test.each(['0'.repeat(32), 'x%00y'])(
  'the unknown token %s gets a page with status 404',
  async (token) => {
    const response = await fetch(`${environment.apiUrl}/pay/${token}`);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain('We could not find this link');
  },
);

test('after the due date the page says that the link has expired', async () => {
  const { link } = await createOwnerWithLink(environment, { dueDate: '2027-01-14' });
  await environment.clock.advanceTo(createJakartaInstant('2027-01-15'));
  expect(await fetchHtml(link.url)).toContain('This link has expired');
});

test("the page has its own content security policy in place of the API's", async () => {
  const { link } = await createOwnerWithLink(environment);
  const fetchPolicy = async (url) => (await fetch(url)).headers.get('content-security-policy');
  expect(await fetchPolicy(link.url)).toContain("frame-ancestors 'none'");
  expect(await fetchPolicy(`${environment.apiUrl}/health`)).toContain("frame-ancestors 'self'");
});
