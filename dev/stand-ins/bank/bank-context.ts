import type { Clock } from '@bekal/server/platform/clock';
import type pg from 'pg';
import type { OperatorBankAccount } from './operator-account';
import type { SnapServer } from './snap-server';

export type NoticeResponse = { responseCode: string } & Record<string, unknown>;

/** What each service of the stand-in bank is built from. */
export interface BankContext {
  clock: Clock;
  /** For the bank's own tables, in the `dev` schema. */
  pool: pg.Pool;
  snap: SnapServer;
  operatorAccount: OperatorBankAccount;
  /** Signs `body` and posts it to Bekal at `noticePath`, relative to `/bank/v1.0/`. */
  sendNotice(noticePath: string, body: object): Promise<NoticeResponse>;
}
