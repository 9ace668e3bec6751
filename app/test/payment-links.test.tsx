import { paymentLinkRoutes } from '@bekal/core/payment-links/routes';
import { SAMPLE_ID } from '@bekal/dev/fake-api/fake-route';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fillField, setOnline, showScreen, startApp, tapButton } from './support/app';

async function openSampleLink() {
  const fixture = await startApp();
  await showScreen('PaymentLink', { id: SAMPLE_ID });
  return fixture;
}

test('sharing opens the share sheet with the amount and the address', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSampleLink();
  await tapButton('Share link');
  expect(share.mock.calls[0][0].message).toMatch(
    /Rp.50,000,000.*https:\/\/api\.bekal\.test\/pay\//,
  );
});

test("the server's PDF goes to the share sheet", async () => {
  const { device } = await openSampleLink();
  await tapButton('Invoice PDF');
  expect(device.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'INV-0001.pdf' }),
  );
  expect(device.files.printHtml).not.toHaveBeenCalled();
});

test("offline, the device prints the invoice and escapes users' text", async () => {
  const fixture = await openSampleLink();
  await tapButton('Bill this customer again');
  await fillField('Customer name', '<b>Toko</b> & "Co"');
  await tapButton('Create link');
  await screen.findByText('INV-0002');
  await setOnline(fixture, false);
  await tapButton('Invoice PDF');
  expect(fixture.device.files.printHtml).toHaveBeenCalledWith(
    expect.stringContaining('&#60;b&#62;Toko&#60;/b&#62; &#38; "Co"'),
  );
});

test('an amount below 10,000 is refused at its field', async () => {
  const { api } = await openSampleLink();
  await tapButton('Bill this customer again');
  await fillField('Amount', '9999');
  await tapButton('Create link');
  expect(screen.getByText(/^A payment link must be for at least Rp.10,000/)).toBeOnTheScreen();
  expect(api.listRequests(paymentLinkRoutes.createPaymentLink)).toEqual([]);
});
