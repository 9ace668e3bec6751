import { RefusalError } from '../platform/refusal-error';
import type { Bank } from './bank/bank';
import type { MailSender } from './mail';
import type { SmsSender } from './sms';

/** The outside parties. `sms` and `bank` are null where the operator has not configured them. */
export interface Gateways {
  mail: MailSender;
  sms: SmsSender | null;
  bank: Bank | null;
}

export function requireBank({ bank }: Gateways): Bank {
  if (!bank) throw new RefusalError('bank_not_configured');
  return bank;
}
