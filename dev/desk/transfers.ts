import { randomUUID } from 'node:crypto';
import { digitStringSchema } from '@bekal/core/api/schemas';
import { formatRupiah } from '@bekal/core/money/format';
import { z } from 'zod';
import type { Environment } from '../environment';
import { UNKNOWN_ACCOUNT_NUMBERS } from '../stand-ins/bank/account-directory';
import { PAYOUT_FAULTS } from '../stand-ins/bank/payout-faults';
import {
  amountFieldSchema,
  createOptions,
  defineDeskAction,
  MAX_OPTION_COUNT,
  type DeskSection,
  type FieldOption,
} from './action';

const FAULT_CHOICES = [...PAYOUT_FAULTS, 'none'] as const;
const CONCLUSIONS = ['paid', 'failed', 'returned'] as const;
const DIRECTIONS = ['paid', 'received'] as const;

async function listPayoutOptions({ bank }: Environment): Promise<FieldOption[]> {
  const payouts = await bank.listPayouts();
  return payouts
    .filter(({ status }) => status === 'pending' || status === 'paid')
    .slice(-MAX_OPTION_COUNT)
    .reverse()
    .map(({ reference, amount, status }) => ({
      value: reference,
      label: `${reference} · ${formatRupiah(amount, 'en')} · ${status}`,
    }));
}

const faultAction = defineDeskAction({
  path: '/bank/payout-fault',
  title: 'Make the bank misbehave',
  description: `Without an account number, this applies once, to the next request. The bank knows every account but ${UNKNOWN_ACCOUNT_NUMBERS.join(' and ')}.`,
  fields: [
    { name: 'fault', label: 'Fault', listOptions: () => createOptions(FAULT_CHOICES) },
    { name: 'accountNo', label: 'Always, for this account number' },
  ],
  schema: z.object({ fault: z.enum(FAULT_CHOICES), accountNo: digitStringSchema.optional() }),
  runAction({ bank: { payoutFaults } }, { fault, accountNo }) {
    if (!accountNo) payoutFaults.nextCall = fault === 'none' ? null : fault;
    else if (fault === 'none') payoutFaults.byAccountNo.delete(accountNo);
    else payoutFaults.byAccountNo.set(accountNo, fault);
    return {
      nextCall: payoutFaults.nextCall,
      byAccountNo: Object.fromEntries(payoutFaults.byAccountNo),
    };
  },
});

const concludeAction = defineDeskAction({
  path: '/bank/payouts/conclude',
  title: 'Finish or return a transfer at the bank',
  description: "Bekal learns a pending transfer's outcome by itself. A reviewer records a return.",
  fields: [
    { name: 'reference', label: 'Transfer', listOptions: listPayoutOptions },
    { name: 'status', label: 'Outcome', listOptions: () => createOptions(CONCLUSIONS) },
  ],
  schema: z.object({ reference: z.string(), status: z.enum(CONCLUSIONS) }),
  runAction: ({ bank }, { reference, status }) => bank.concludePayout(reference, status),
});

const outsideMovementAction = defineDeskAction({
  path: '/bank/movements',
  title: "Move the operator's money outside the app",
  description:
    'This changes only the bank. The daily check differs until `npm run operator` records it.',
  fields: [
    { name: 'direction', label: 'The operator', listOptions: () => createOptions(DIRECTIONS) },
    { name: 'amount', label: 'Amount', defaultValue: '500000' },
  ],
  schema: z.object({ direction: z.enum(DIRECTIONS), amount: amountFieldSchema }),
  async runAction({ bank: { operatorAccount } }, { direction, amount }) {
    const bankReference = `OP-${randomUUID().slice(0, 8).toUpperCase()}`;
    await operatorAccount.recordMovement(bankReference, direction === 'paid' ? -amount : amount);
    return { bankReference, bankBalance: await operatorAccount.getBalance() };
  },
});

export const transfersSection: DeskSection = {
  title: 'Transfers',
  actions: [faultAction, concludeAction, outsideMovementAction],
};
