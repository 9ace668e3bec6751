import { groupDigits } from '@bekal/core/accounts/format';
import { getBank } from '@bekal/core/transfers/banks';
import type { BankAccount } from '@bekal/core/transfers/inputs';
import type { TransferStatus } from '@bekal/core/transfers/status';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { preventWrapping } from '@/i18n/wrapping';

export const STATUS_APPEARANCE: Record<TransferStatus, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'calendar', tone: 'purple' },
  processing: { icon: 'hourglass', tone: 'info' },
  done: { icon: 'checkmark', tone: 'good' },
  failed: { icon: 'close', tone: 'bad' },
  cancelled: { icon: 'ban', tone: 'neutral' },
};

/** `BCA · 0012 3456 78`. The number never wraps. */
export function formatBankAccount({ bankCode, accountNo }: BankAccount): string {
  return `${getBank(bankCode).name} · ${preventWrapping(groupDigits(accountNo))}`;
}
