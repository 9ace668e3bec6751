import type { Instant } from '@bekal/core/dates/calendar';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { BankContext } from './bank-context';

/** The operator's account is debited while a payout is `pending` or `paid`. */
export type PayoutStatus = 'pending' | 'paid' | 'failed' | 'returned';

interface NewPayout {
  /** Bekal's `partnerReferenceNo`. */
  reference: string;
  serviceCode: string;
  accountNo: string;
  amount: Rupiah;
  status: PayoutStatus;
}

export interface PayoutRecord extends NewPayout {
  bankReference: string;
  /** 1, plus the number of repeated requests that were refused as duplicates. */
  requestCount: number;
}

/** The bank's own record of the payouts that it accepted. */
export interface PayoutStore {
  /** A known reference only raises `requestCount`. A pending payout becomes paid at `settlesAt`. */
  acceptPayout: (payout: NewPayout, settlesAt: Instant | null) => Promise<PayoutRecord>;
  findPayout: (reference: string) => Promise<PayoutRecord | undefined>;
  /** In the order in which they were accepted. */
  listPayouts: () => Promise<PayoutRecord[]>;
  /** Ends a pending payout or returns a paid one. A failure or a return credits the operator's account. */
  concludePayout: (
    reference: string,
    status: Exclude<PayoutStatus, 'pending'>,
  ) => Promise<PayoutRecord>;
}

const CREATE_TABLE = `
  CREATE TABLE IF NOT EXISTS dev.bank_payouts (
    id bigint GENERATED ALWAYS AS IDENTITY (START 70000001),
    reference text PRIMARY KEY,
    service_code text NOT NULL,
    account_no text NOT NULL,
    amount integer NOT NULL,
    status text NOT NULL,
    settles_at timestamptz,
    request_count integer NOT NULL DEFAULT 1
  )`;

/** `$1` is the current time. */
const RECORD_COLUMNS = `reference, service_code AS "serviceCode", account_no AS "accountNo", amount,
  CASE WHEN settles_at <= $1 THEN 'paid' ELSE status END AS status,
  'BC' || id AS "bankReference", request_count AS "requestCount"`;

export async function openPayoutStore({
  pool,
  clock,
  operatorAccount,
}: BankContext): Promise<PayoutStore> {
  await pool.query(CREATE_TABLE);
  const queryRecords = async (statement: string, ...values: unknown[]): Promise<PayoutRecord[]> =>
    (await pool.query<PayoutRecord>(statement, [clock.getNow(), ...values])).rows;

  return {
    async acceptPayout({ reference, serviceCode, accountNo, amount, status }, settlesAt) {
      const values = [reference, serviceCode, accountNo, amount, status, settlesAt];
      const [record] = await queryRecords(
        `INSERT INTO dev.bank_payouts (reference, service_code, account_no, amount, status, settles_at)
        VALUES ($2, $3, $4, $5, $6, $7)
        ON CONFLICT (reference) DO UPDATE SET request_count = bank_payouts.request_count + 1
        RETURNING ${RECORD_COLUMNS}`,
        ...values,
      );
      if (!record) throw new Error(`payout ${reference} was not stored`);
      await operatorAccount.recordMovement(`payout:${reference}`, -record.amount);
      return record;
    },
    async findPayout(reference) {
      const [record] = await queryRecords(
        `SELECT ${RECORD_COLUMNS} FROM dev.bank_payouts WHERE reference = $2`,
        reference,
      );
      return record;
    },
    listPayouts: () => queryRecords(`SELECT ${RECORD_COLUMNS} FROM dev.bank_payouts ORDER BY id`),
    async concludePayout(reference, status) {
      const [record] = await queryRecords(
        `UPDATE dev.bank_payouts SET status = $3, settles_at = NULL
        WHERE reference = $2 AND status IN ('pending', 'paid') RETURNING ${RECORD_COLUMNS}`,
        reference,
        status,
      );
      if (!record) throw new Error(`no pending or paid payout has reference ${reference}`);
      if (status !== 'paid')
        await operatorAccount.recordMovement(`reversal:${reference}`, record.amount);
      return record;
    },
  };
}
