import { addDays, addMonths, createJakartaInstant } from '@bekal/core/dates/calendar';
import type { Recurrence } from '@bekal/core/dates/recurrence';
import type { TransferTermsInput } from '@bekal/core/transfers/inputs';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { getToday } from '@bekal/server/platform/clock';
import type { Environment } from '../environment';
import { savePayee, sendTransfer } from '../scenarios/transfers';
import { createUser } from '../scenarios/users';
import { SAMPLE_PAYEES as PAYEES } from '../stand-ins/bank/account-directory';
import { HISTORY_DAY_COUNT, type Timeline } from './timeline';

/** With the rent and the courier, these come to about Rp 27,000,000 a month. */
const ROUTINE_PAYMENTS = [
  {
    payee: PAYEES.wholesaler,
    note: 'Stok sembako',
    baseAmount: 6_100_000,
    intervalDays: 15,
    latestDaysAgo: 2,
  },
  {
    payee: PAYEES.riceSupplier,
    note: 'Beras premium',
    baseAmount: 4_150_000,
    intervalDays: 24,
    latestDaysAgo: 6,
  },
  {
    payee: PAYEES.utilities,
    note: 'Listrik dan air',
    baseAmount: 1_320_000,
    intervalDays: 30,
    latestDaysAgo: 11,
  },
  {
    payee: PAYEES.packaging,
    note: 'Kantong dan kardus',
    baseAmount: 1_480_000,
    intervalDays: 45,
    latestDaysAgo: 19,
  },
];

function createSchedule(
  { clock }: Environment,
  daysAhead: number,
  recurrence: Recurrence = 'none',
): Partial<TransferTermsInput> {
  const date = addDays(getToday(clock), daysAhead);
  return {
    scheduledAt: createJakartaInstant(date, '09:00'),
    recurrence,
    endDate: addMonths(date, 12),
  };
}

function scheduleRoutinePayments({ users: { owner }, scheduleStep }: Timeline): void {
  for (const { payee, note, baseAmount, intervalDays, latestDaysAgo } of ROUTINE_PAYMENTS) {
    for (let daysAgo = latestDaysAgo; daysAgo < HISTORY_DAY_COUNT - 3; daysAgo += intervalDays) {
      const amount = baseAmount + (daysAgo % 7) * 57_500;
      scheduleStep(daysAgo, () => sendTransfer(owner, { ...payee, amount, note }));
    }
  }
}

function scheduleOwnerTransfers({ environment, users: { owner }, scheduleStep }: Timeline): void {
  const { landlord, wholesaler, riceSupplier, utilities, courier, printer, packaging } = PAYEES;
  scheduleStep(172, async () => {
    for (const payee of [landlord, wholesaler, riceSupplier, utilities])
      await savePayee(owner, payee);
    const schedule = createSchedule(environment, 1, 'monthly');
    await sendTransfer(owner, { ...landlord, ...schedule, amount: 6_000_000, note: 'Sewa ruko' });
  });
  scheduleStep(26, () => {
    const schedule = createSchedule(environment, 1, 'weekly');
    return sendTransfer(owner, { ...courier, ...schedule, amount: 350_000, note: 'Ongkos kurir' });
  });
  scheduleStep(14, async () => {
    const schedule = createSchedule(environment, 5);
    const { id } = await sendTransfer(owner, { ...packaging, ...schedule, amount: 900_000 });
    await owner.callRoute(transferRoutes.cancelTransfer, { params: { id }, body: {} });
  });
  scheduleStep(8, () => {
    environment.bank.payoutFaults.byAccountNo.set(printer.accountNo, 'refuse');
    return sendTransfer(owner, { ...printer, amount: 640_000, note: 'Cetak spanduk' });
  });
  scheduleStep(1, () => {
    const schedule = createSchedule(environment, 7);
    return sendTransfer(owner, {
      ...riceSupplier,
      ...schedule,
      amount: 2_750_000,
      note: 'Pelunasan beras',
    });
  });
}

function scheduleInvestorTransfers({
  environment,
  users: { investor },
  scheduleStep,
}: Timeline): void {
  const { investorSavings, school } = PAYEES;
  scheduleStep(64, () => sendTransfer(investor, { ...investorSavings, amount: 1_500_000 }));
  scheduleStep(9, async () => {
    await savePayee(investor, investorSavings);
    await sendTransfer(investor, {
      ...investorSavings,
      amount: 2_000_000,
      note: 'Tarik imbal hasil',
    });
    const schedule = createSchedule(environment, 21);
    await sendTransfer(investor, {
      ...school,
      ...schedule,
      amount: 3_200_000,
      note: 'Uang sekolah',
    });
  });
}

/** Leaves two transfers in the reviewers' queue: one that the bank never received, and one pending. */
function scheduleUnresolvedTransfers({ environment, scheduleStep }: Timeline): void {
  const { byAccountNo } = environment.bank.payoutFaults;
  const lostTransfer = { bankCode: '114', accountNo: '0261007745', amount: 1_850_000 };
  const pendingTransfer = { bankCode: '013', accountNo: '4102298316', amount: 3_400_000 };
  scheduleStep(3, async () => {
    const sender = await createUser(environment, {
      role: 'business',
      name: 'Wahyu Nugroho',
      businessName: 'Anyaman Bambu Lestari',
      businessType: 'manufacturing',
      balance: 9_000_000,
    });
    byAccountNo.set(lostTransfer.accountNo, 'lose_reply_before_paying');
    byAccountNo.set(pendingTransfer.accountNo, 'stay_pending');
    await sendTransfer(sender, lostTransfer);
    await sendTransfer(sender, pendingTransfer);
  });
}

export function scheduleTransferSamples(timeline: Timeline): void {
  scheduleRoutinePayments(timeline);
  scheduleOwnerTransfers(timeline);
  scheduleInvestorTransfers(timeline);
  scheduleUnresolvedTransfers(timeline);
}
