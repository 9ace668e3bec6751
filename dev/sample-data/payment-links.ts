import { addDays, addMonths } from '@bekal/core/dates/calendar';
import { paymentLinkRoutes, type NewLinkValues } from '@bekal/core/payment-links/routes';
import type { PaymentOption } from '@bekal/server/features/payment-links/checkouts';
import { getToday } from '@bekal/server/platform/clock';
import { createPaymentLink, payLink } from '../scenarios/payment-links';
import type { Timeline } from './timeline';

type SampleOrder = Pick<
  NewLinkValues,
  'customerName' | 'customerEmail' | 'description' | 'amount'
> &
  Partial<NewLinkValues> & { daysUntilDue?: number };

const MONTH_COUNT = 6;
const DAYS_PER_MONTH = 30;
const MONTHLY_INCREASE = 45_000;

const REGULAR_ORDERS: (SampleOrder & { option: PaymentOption; firstDaysAgo: number })[] = [
  {
    firstDaysAgo: 176,
    option: 'bank_transfer',
    amount: 4_350_000,
    customerName: 'Katering Sedap',
    customerEmail: 'dapur@kateringsedap.test',
    description: 'Beras, minyak goreng, dan bumbu dapur',
  },
  {
    firstDaysAgo: 169,
    option: 'qris',
    amount: 1_180_000,
    customerName: 'Warung Bu Tini',
    customerEmail: 'tini@pelanggan.test',
    description: 'Gula, kopi, dan mi instan',
  },
  {
    firstDaysAgo: 162,
    option: 'credit_card',
    amount: 2_460_000,
    customerName: 'Kafe Senja',
    customerEmail: 'halo@kafesenja.test',
    description: 'Susu, sirup, dan gelas kertas',
  },
  {
    firstDaysAgo: 154,
    option: 'debit_card',
    amount: 925_000,
    customerName: 'Andi Pratama',
    customerEmail: 'andi@pelanggan.test',
    description: 'Paket sembako untuk arisan',
  },
];

const PANTRY_SUBSCRIPTION: SampleOrder = {
  amount: 2_500_000,
  customerName: 'Klinik Sehati',
  customerEmail: 'admin@kliniksehati.test',
  description: 'Langganan bulanan kebutuhan pantri',
  recurrence: 'monthly',
};

/** Returns the link's route parameters. Its id is set when the step has run. */
function scheduleLink(
  { environment, users, scheduleStep }: Timeline,
  daysAgo: number,
  { daysUntilDue = 14, ...values }: SampleOrder,
): { id: string } {
  const params = { id: '' };
  scheduleStep(daysAgo, async () => {
    const dueDate = addDays(getToday(environment.clock), daysUntilDue);
    const endDate = values.recurrence && addMonths(dueDate, 11);
    params.id = (
      await createPaymentLink(environment, users.owner, { ...values, dueDate, endDate })
    ).id;
  });
  return params;
}

function scheduleRegularOrders(timeline: Timeline): void {
  for (const { firstDaysAgo, option, ...order } of REGULAR_ORDERS) {
    for (let monthIndex = 0; monthIndex < MONTH_COUNT; monthIndex += 1) {
      const daysAgo = firstDaysAgo - monthIndex * DAYS_PER_MONTH;
      const params = scheduleLink(timeline, daysAgo, {
        ...order,
        amount: order.amount + monthIndex * MONTHLY_INCREASE,
      });
      timeline.scheduleStep(daysAgo - 3, () => payLink(timeline.environment, params.id, option));
    }
  }
}

function scheduleSubscription(timeline: Timeline): void {
  const firstDaysAgo = 179;
  const params = scheduleLink(timeline, firstDaysAgo, PANTRY_SUBSCRIPTION);
  for (let monthIndex = 0; monthIndex < MONTH_COUNT; monthIndex += 1) {
    timeline.scheduleStep(firstDaysAgo - 10 - monthIndex * DAYS_PER_MONTH, async () => {
      await payLink(timeline.environment, params.id, 'e_wallet');
      const { nextLink } = await timeline.users.owner.callRoute(paymentLinkRoutes.getPaymentLink, {
        params,
      });
      params.id = nextLink?.id ?? '';
    });
  }
}

function scheduleUncollectedLinks(timeline: Timeline): void {
  const { users, scheduleStep } = timeline;
  const { cancelPaymentLink, emailPaymentLink, markPaymentLinkPaid } = paymentLinkRoutes;
  scheduleLink(timeline, 24, {
    amount: 780_000,
    customerName: 'Kantin Melati',
    customerEmail: 'melati@pelanggan.test',
    description: 'Air mineral dan makanan ringan',
  });

  const cancelledLink = scheduleLink(timeline, 16, {
    amount: 1_650_000,
    customerName: 'Panitia RW 05',
    customerEmail: 'rw05@pelanggan.test',
    description: 'Konsumsi kerja bakti',
  });
  scheduleStep(15, () => users.owner.callRoute(cancelPaymentLink, { params: cancelledLink }));

  const cashLink = scheduleLink(timeline, 10, {
    amount: 540_000,
    customerName: 'Pak Harun',
    customerEmail: 'harun@pelanggan.test',
    description: 'Telur dan tepung terigu',
  });
  scheduleStep(8, () => users.owner.callRoute(markPaymentLinkPaid, { params: cashLink }));

  scheduleLink(timeline, 2, {
    amount: 1_375_000,
    daysUntilDue: 7,
    customerName: 'Roti Mekar',
    customerEmail: 'pesan@rotimekar.test',
    description: 'Tepung, mentega, dan gula halus',
  });

  const largeInvoice = scheduleLink(timeline, 3, {
    amount: 48_000_000,
    daysUntilDue: 60,
    methods: ['bank_transfer', 'credit_card'],
    customerName: 'Hotel Puri Asri',
    customerEmail: 'keuangan@puriasri.test',
    description:
      'Pasokan dapur hotel untuk satu kuartal\nBeras premium 25 kg, 80 karung\nMinyak goreng 18 L, 50 jeriken',
  });
  scheduleStep(3, () => users.owner.callRoute(emailPaymentLink, { params: largeInvoice }));
}

export function schedulePaymentLinkSamples(timeline: Timeline): void {
  scheduleSubscription(timeline);
  scheduleRegularOrders(timeline);
  scheduleUncollectedLinks(timeline);
}
