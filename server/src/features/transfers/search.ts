import { digitStringSchema } from '@bekal/core/api/schemas';
import { searchBanks } from '@bekal/core/transfers/banks';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { matchSearch } from '../../platform/database/expressions';

/** Drops the spaces, dots and dashes with which people write account numbers and references. */
export function removeSeparators(search: string): string {
  return digitStringSchema.safeParse(search).data || search;
}

/** Matches a payee or a transfer by its account name, account number or bank. */
export function matchBeneficiary(search: string): RawBuilder<SqlBool> {
  const bankCodes = searchBanks(search).map((bank) => bank.code);
  return sql<SqlBool>`(${matchSearch(['accountName'], search)}
    OR ${matchSearch(['accountNo'], removeSeparators(search))}
    OR bank_code = ANY(${bankCodes}))`;
}
