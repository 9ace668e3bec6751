import { digitStringSchema, instantInputSchema } from '@bekal/core/api/schemas';
import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { ROLES } from '@bekal/core/users/roles';
import { buildVirtualAccountNo } from '@bekal/server/features/accounts/virtual-accounts';
import { z } from 'zod';
import type { Environment } from '../environment';
import { refreshGoldPrices } from '../scenarios/gold';
import { createUser, TEST_PIN } from '../scenarios/users';
import {
  amountFieldSchema,
  createOptions,
  defineDeskAction,
  MAX_OPTION_COUNT,
  type DeskSection,
  type FieldOption,
} from './action';

async function listAccountOptions({ context }: Environment): Promise<FieldOption[]> {
  const accounts = await context.db
    .selectFrom('accounts')
    .selectAll()
    .orderBy('id', 'desc')
    .limit(MAX_OPTION_COUNT)
    .execute();
  return accounts.map(({ customerNo, holderName }) => {
    const value = buildVirtualAccountNo(context, customerNo) ?? '';
    return { value, label: `${holderName} · ${value}` };
  });
}

const createUserAction = defineDeskAction({
  path: '/users',
  title: 'Create a verified user',
  fields: [
    { name: 'role', label: 'Role', listOptions: () => createOptions(ROLES) },
    { name: 'balance', label: 'Balance', defaultValue: '10000000' },
  ],
  schema: z.object({ role: z.enum(ROLES), balance: z.coerce.number().int().min(0).default(0) }),
  async runAction(environment, { role, balance }) {
    const user = await createUser(environment, {
      role,
      balance: role === 'reviewer' ? 0 : balance,
    });
    const { token } = await user.createTokens();
    return { id: user.id, email: user.email, pin: TEST_PIN, token, pinHash: user.pinHash };
  },
});

const depositAction = defineDeskAction({
  path: '/bank/deposits',
  title: 'Pay into a virtual account',
  fields: [
    { name: 'virtualAccountNo', label: 'Account', listOptions: listAccountOptions },
    { name: 'amount', label: 'Amount', defaultValue: '5000000' },
  ],
  schema: z.object({ virtualAccountNo: digitStringSchema, amount: amountFieldSchema }),
  runAction: ({ bank }, { virtualAccountNo, amount }) =>
    bank.payVirtualAccount(virtualAccountNo, amount),
});

const advanceClockAction = defineDeskAction({
  path: '/clock',
  title: 'Move the clock forward',
  description: 'Work that falls due runs at once, as after downtime.',
  fields: [{ name: 'days', label: 'Days', defaultValue: '1' }],
  schema: z.union([
    z.object({ now: instantInputSchema }),
    z.object({ days: z.coerce.number().positive().max(3650) }),
  ]),
  async runAction(environment, input) {
    const { clock } = environment;
    await environment.advanceClock(
      'now' in input ? input.now : addMilliseconds(clock.getNow(), input.days * DAY_MS),
    );
    await refreshGoldPrices(environment);
    return { now: clock.getNow() };
  },
});

export const accountsSection: DeskSection = {
  title: 'Accounts and time',
  actions: [depositAction, advanceClockAction, createUserAction],
};
