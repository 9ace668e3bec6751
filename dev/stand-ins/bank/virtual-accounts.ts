import { randomUUID } from 'node:crypto';
import type { Rupiah } from '@bekal/core/money/rupiah';
import { formatSnapAmount } from '@bekal/server/gateways/bank/amounts';
import type { BankContext, NoticeResponse } from './bank-context';
import { BANK_VARIABLES } from './credentials';

export interface VirtualAccountService {
  /** Plays a payer's transfer. Repeating `paymentRequestId` resends the notice of the same payment. */
  payVirtualAccount(
    virtualAccountNo: string,
    amount: Rupiah,
    paymentRequestId?: string,
  ): Promise<NoticeResponse>;
}

const PARTNER_SERVICE_ID_LENGTH = 8;

export function createVirtualAccountService(bank: BankContext): VirtualAccountService {
  const prefix = BANK_VARIABLES.BANK_VIRTUAL_ACCOUNT_PREFIX;
  const partnerServiceId = prefix.padStart(PARTNER_SERVICE_ID_LENGTH);
  return {
    async payVirtualAccount(virtualAccountNo, amount, paymentRequestId = randomUUID()) {
      const customerNo = virtualAccountNo.slice(prefix.length);
      const account = {
        partnerServiceId,
        customerNo,
        virtualAccountNo: partnerServiceId + customerNo,
      };
      const inquiry = await bank.sendNotice('transfer-va/inquiry', {
        ...account,
        inquiryRequestId: paymentRequestId,
      });
      if (inquiry.responseCode !== '2002400') return inquiry;
      await bank.operatorAccount.recordMovement(paymentRequestId, amount);
      return bank.sendNotice('transfer-va/payment', {
        ...account,
        paymentRequestId,
        paidAmount: formatSnapAmount(amount),
      });
    },
  };
}
