import { text } from 'node:stream/consumers';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { chooseOption, findDetail, findText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a report opens into its transactions and exports them as CSV', async ({
  environment,
  openApp,
}) => {
  const owner = await createUser(environment, { role: 'business', balance: 1_000_000 });
  const transfer = await sendTransfer(owner, { amount: 200_000, note: '-sewa' });
  const page = await openApp(owner);
  await tapButton(page, 'Reports');
  await expect(findDetail(page, 'Cash out').first()).toContainText('Rp 200,000');

  await chooseOption(page, 'Out');
  await tapButton(page, 'Transfers, 200,000');
  await expect(findText(page, transfer.accountName)).toBeVisible();
  await page.goBack();

  const download = page.waitForEvent('download');
  await tapButton(page, 'Export CSV');
  expect(await text(await (await download).createReadStream())).toContain(`"'-sewa",-200000`);
});
