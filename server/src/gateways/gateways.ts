import type { Clock } from '../platform/clock';
import { RefusalError } from '../platform/refusal-error';
import type { Settings } from '../platform/settings';
import { createSnapBank, type Bank } from './bank/bank';
import { createSmtpSender, type MailSender } from './mail';
import { createHttpSmsSender, type SmsSender } from './sms';

/** The outside parties. `sms` and `bank` are null where the operator has not configured them. */
export interface Gateways {
  mail: MailSender;
  sms: SmsSender | null;
  bank: Bank | null;
}

/** Creates the clients that speak to the addresses in `settings`. */
export function createGateways(settings: Settings, clock: Clock): Gateways {
  return {
    mail: createSmtpSender(settings.mail),
    sms: settings.sms && createHttpSmsSender(settings.sms),
    bank: settings.bank && createSnapBank(settings.bank, clock),
  };
}

export function requireBank({ bank }: Gateways): Bank {
  if (!bank) throw new RefusalError('bank_not_configured');
  return bank;
}
