import { addDays, createJakartaInstant } from '@bekal/core/dates/calendar';
import { notificationRoutes } from '@bekal/core/notifications/routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser } from '@bekal/dev/scenarios/users';
import { afterEach } from 'vitest';
import { getToday } from '../../src/platform/clock';
import { advanceBy } from './clock';
import { startTestEnvironment } from './environment';

export function reloadTransfer(user, { id }) {
  return user.callRoute(transferRoutes.getTransfer, { params: { id } });
}

export async function listTransfers(user, query = {}) {
  return (await user.callRoute(transferRoutes.listTransfers, { query })).items;
}

export async function listInboxTitles(user) {
  const { items } = await user.callRoute(notificationRoutes.listInbox, {
    query: {},
    headers: { 'accept-language': 'en' },
  });
  return items.map((item) => item.title.replaceAll('\u00a0', ' '));
}

/** Starts a test environment whose bank faults are cleared after each test. */
export async function startTransferTests(options?) {
  const environment = await startTestEnvironment(options);
  const { bank, clock, worker } = environment;
  let lastAccountNo = 5_000_000_000;

  afterEach(() => {
    bank.payoutFaults.byAccountNo.clear();
    bank.payoutFaults.unavailableServices.clear();
  });

  function createFaultyAccountNo(fault) {
    lastAccountNo += 1;
    bank.payoutFaults.byAccountNo.set(String(lastAccountNo), fault);
    return String(lastAccountNo);
  }

  const createSender = (balance = 1_000_000) =>
    createUser(environment, { role: 'business', balance });

  return {
    environment,
    createSender,
    createFaultyAccountNo,
    advanceBy: (durationMs) => advanceBy(environment, durationMs),
    getFutureInstant: (dayCount, time = '09:00') =>
      createJakartaInstant(addDays(getToday(clock), dayCount), time),
    /** Sends 200,000 of a new sender's 1,000,000 and runs the first attempt. */
    async attemptTransfer(fault?) {
      const sender = await createSender();
      const transfer = await sendTransfer(
        sender,
        fault && { accountNo: createFaultyAccountNo(fault) },
      );
      await worker.drainJobs();
      return { sender, transfer };
    },
  };
}
