import {
  buildNoticeSigningText,
  createRsaSignature,
  formatSnapTimestamp,
} from '@bekal/server/gateways/bank/signatures';
import type { Clock } from '@bekal/server/platform/clock';
import type pg from 'pg';
import type { BankContext, NoticeResponse } from './bank-context';
import { startCollectionService, type CollectionService } from './collections';
import { BANK_VARIABLES, generateBankCredentials } from './credentials';
import { openOperatorBankAccount } from './operator-account';
import { startPayoutService, type PayoutService } from './payouts';
import { createSnapServer } from './snap-server';
import { createVirtualAccountService, type VirtualAccountService } from './virtual-accounts';

/** A SNAP server on loopback, so that development and tests run the real client. */
export interface StandInBank
  extends BankContext, VirtualAccountService, PayoutService, CollectionService {
  /** The `BANK_…` settings that point a server at this bank. */
  variables: Record<string, string>;
  close(): Promise<void>;
}

export async function startStandInBank(
  pool: pg.Pool,
  clock: Clock,
  getApiUrl: () => string,
): Promise<StandInBank> {
  const credentials = generateBankCredentials();

  async function sendNotice(noticePath: string, notice: object): Promise<NoticeResponse> {
    const message = {
      path: `/bank/v1.0/${noticePath}`,
      body: JSON.stringify(notice),
      timestamp: formatSnapTimestamp(clock.getNow()),
    };
    const response = await fetch(getApiUrl() + message.path, {
      method: 'POST',
      body: message.body,
      headers: {
        'content-type': 'application/json',
        'x-timestamp': message.timestamp,
        'x-signature': createRsaSignature(
          credentials.bankPrivateKey,
          buildNoticeSigningText(message),
        ),
      },
    });
    return (await response.json()) as NoticeResponse;
  }

  const snap = createSnapServer(clock, credentials.operatorPublicKey);
  const context: BankContext = {
    clock,
    pool,
    snap,
    sendNotice,
    operatorAccount: await openOperatorBankAccount(pool),
  };
  const services = {
    ...createVirtualAccountService(context),
    ...(await startPayoutService(context)),
    ...(await startCollectionService(context)),
  };
  const bankUrl = await snap.http.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...context,
    ...services,
    variables: { ...BANK_VARIABLES, ...credentials.keyFileVariables, BANK_URL: bankUrl },
    async close() {
      await snap.http.close();
      credentials.deleteKeyFiles();
    },
  };
}
