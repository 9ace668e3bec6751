import { addMilliseconds, MINUTE_MS } from '@bekal/core/dates/calendar';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { startServerProcess } from '@bekal/dev/server-process/server-process';
import { expect, onTestFinished, test, vi } from 'vitest';
import { reloadTransfer, startTransferTests } from './support/transfers';

const { environment, createSender } = await startTransferTests({
  variables: { BANK_TIMEOUT_MS: '30000' },
});
const { bank, clock } = environment;

async function startWorker() {
  const worker = await startServerProcess(environment, 'worker');
  onTestFinished(() => worker.kill());
  return worker;
}

test("a worker killed between the bank's payment and its record pays once after a restart", async () => {
  const sender = await createSender();
  const firstWorker = await startWorker();
  bank.payoutFaults.nextCall = 'time_out_after_paying';
  const transfer = await sendTransfer(sender);
  await vi.waitUntil(() => bank.findPayout(transfer.reference), { timeout: 20_000 });
  await firstWorker.kill();
  expect((await reloadTransfer(sender, transfer)).status).toBe('processing');

  await clock.advanceTo(addMilliseconds(clock.getNow(), 3 * MINUTE_MS));
  const secondWorker = await startWorker();
  await secondWorker.runDueWork();

  await expect
    .poll(() => reloadTransfer(sender, transfer), { timeout: 10_000 })
    .toMatchObject({ status: 'done' });
  expect(await bank.listPayouts()).toMatchObject([
    { status: 'paid', amount: 200_000, requestCount: 1 },
  ]);
  expect(await sender.getBalance()).toBe(800_000);
});
