import type { Instant } from '@bekal/core/dates/calendar';
import { roundToRupiah, type Rupiah } from '@bekal/core/money/rupiah';
import { getBank } from '@bekal/core/transfers/banks';
import type { BankAccount } from '@bekal/core/transfers/inputs';
import { chooseRail } from '@bekal/core/transfers/schedule';
import type { Beneficiary } from '@bekal/core/transfers/schemas';
import { z } from 'zod';
import type { BankSettings } from '../../platform/settings';
import { formatSnapAmount } from './amounts';
import {
  classifySendResult,
  classifyStatusResult,
  findRejectionReason,
  getGenericCode,
  SUCCESS_CODE,
  type PayoutOutcome,
} from './payout-outcomes';
import { formatSnapTimestamp } from './signatures';
import type { SnapConnection } from './snap-client';

interface Payout extends Beneficiary {
  /** The `partnerReferenceNo`. It never changes across retries. */
  reference: string;
  amount: Rupiah;
  note: string;
  effectiveAt: Instant;
}

type AccountLookup =
  { type: 'found'; accountName: string } | { type: 'not_found' } | { type: 'unavailable' };

/** No method throws because of the bank or the network. */
export interface PayoutGateway {
  lookUpAccount(account: BankAccount): Promise<AccountLookup>;
  sendPayout(payout: Payout): Promise<PayoutOutcome>;
  getPayoutStatus(payout: Payout): Promise<PayoutOutcome>;
  /** The balance of the operator's account, or null if the bank did not state it. */
  getOperatorBalance(): Promise<Rupiah | null>;
}

const RAIL_SERVICES = {
  instant: { path: 'transfer-interbank', serviceCode: '18' },
  rtgs: { path: 'transfer-rtgs', serviceCode: '22' },
};
const MAX_REMARK_LENGTH = 50;
/** A lookup does not say whether the holder is a company, so its legal form is read from the name. */
const LEGAL_FORM_PATTERN = /\b(PT|CV|UD|TBK|PERUM|FIRMA|KOPERASI|YAYASAN)\b/i;
const CUSTOMER_TYPES = { person: '1', company: '2' };
const RESIDENT = '1';

const accountNameSchema = z.string().trim().min(1);
const balanceSchema = z.object({
  accountInfos: z.array(
    z.object({ amount: z.object({ value: z.string().regex(/^-?\d{1,15}\.\d\d$/) }) }),
  ),
});

function buildAccountFields(settings: BankSettings, account: BankAccount): object {
  return {
    beneficiaryBankCode: getBank(account.bankCode)[settings.codeFormat],
    beneficiaryAccountNo: account.accountNo,
  };
}

function buildPayoutRequest(settings: BankSettings, payout: Payout): object {
  const holderType = LEGAL_FORM_PATTERN.test(payout.accountName) ? 'company' : 'person';
  return {
    partnerReferenceNo: payout.reference,
    amount: formatSnapAmount(payout.amount),
    ...buildAccountFields(settings, payout),
    beneficiaryAccountName: payout.accountName,
    sourceAccountNo: settings.accountNo,
    transactionDate: formatSnapTimestamp(payout.effectiveAt),
    remark: [...payout.note].slice(0, MAX_REMARK_LENGTH).join('') || undefined,
    ...(chooseRail(payout.amount) === 'rtgs' && {
      beneficiaryCustomerType: CUSTOMER_TYPES[holderType],
      beneficiaryCustomerResidence: RESIDENT,
    }),
  };
}

export function createPayoutGateway({ client, settings }: SnapConnection): PayoutGateway {
  return {
    async lookUpAccount(account) {
      const result = await client.callService(
        'account-inquiry-external',
        buildAccountFields(settings, account),
      );
      if (result.type !== 'response') return { type: 'unavailable' };
      const accountName = accountNameSchema.safeParse(result.body.beneficiaryAccountName).data;
      if (getGenericCode(result) === SUCCESS_CODE && accountName)
        return { type: 'found', accountName };
      return findRejectionReason(result) ? { type: 'not_found' } : { type: 'unavailable' };
    },

    async sendPayout(payout) {
      const { path } = RAIL_SERVICES[chooseRail(payout.amount)];
      const result = await client.callService(path, buildPayoutRequest(settings, payout));
      return classifySendResult(result, payout.amount);
    },

    async getPayoutStatus(payout) {
      const result = await client.callService('transfer/status', {
        serviceCode: RAIL_SERVICES[chooseRail(payout.amount)].serviceCode,
        originalPartnerReferenceNo: payout.reference,
        transactionDate: formatSnapTimestamp(payout.effectiveAt),
      });
      return classifyStatusResult(result, payout.amount);
    },

    async getOperatorBalance() {
      const result = await client.callService('balance-inquiry', { accountNo: settings.accountNo });
      if (result.type !== 'response' || getGenericCode(result) !== SUCCESS_CODE) return null;
      const value = balanceSchema.safeParse(result.body).data?.accountInfos[0]?.amount.value;
      return value ? roundToRupiah(value) : null;
    },
  };
}
