import type { Rupiah } from '@bekal/core/money/rupiah';
import type pg from 'pg';

/** The bank's own record of the operator's account. It shares nothing with Bekal's ledger. */
export interface OperatorBankAccount {
  /** Records a signed `amount`. A `reference` that is already recorded changes nothing. */
  recordMovement(reference: string, amount: Rupiah): Promise<void>;
  getBalance(): Promise<Rupiah>;
}

export async function openOperatorBankAccount(pool: pg.Pool): Promise<OperatorBankAccount> {
  await pool.query(
    'CREATE TABLE IF NOT EXISTS dev.bank_movements (reference text PRIMARY KEY, amount bigint NOT NULL)',
  );
  return {
    async recordMovement(reference, amount) {
      await pool.query('INSERT INTO dev.bank_movements VALUES ($1, $2) ON CONFLICT DO NOTHING', [
        reference,
        amount,
      ]);
    },
    async getBalance() {
      const { rows } = await pool.query<{ sum: string | null }>(
        'SELECT sum(amount) FROM dev.bank_movements',
      );
      return Number(rows[0]?.sum ?? 0);
    },
  };
}
