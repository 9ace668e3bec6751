import type { LoanTerms } from '@bekal/core/loans/simulation';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ApplicationOptions } from '../scenarios/loans';
import type { UserOptions } from '../scenarios/users';

export type LoanStepName =
  | 'review'
  | 'approve'
  | 'reject'
  | 'accept'
  | 'stake'
  | 'fill'
  | 'disburse'
  | 'enableAutoPay'
  | 'repay';

export interface LoanHistory {
  /** Defaults to the main owner. */
  borrower?: Omit<UserOptions, 'role'>;
  application: ApplicationOptions;
  offeredTerms?: Partial<LoanTerms>;
  /** For the `reject` step. */
  reason?: string;
  /** What the main investor funds in the `stake` step. */
  stake?: Rupiah;
  appliedDaysAgo: number;
  /** Steps on the same day run in the order of their keys. */
  daysAgoByStep: Partial<Record<LoanStepName, number | number[]>>;
}

/** Every status has a loan. The comment above each is the status that it has today. */
export const LOAN_HISTORIES: LoanHistory[] = [
  // paid
  {
    application: {
      product: 'invoice',
      amount: 12_000_000,
      tenor: 2,
      purpose: 'Pantry supplies for a hotel order',
      clientName: 'Hotel Puri Asri',
      invoiceNo: 'INV/TK/0087',
      invoiceValue: 16_500_000,
    },
    offeredTerms: { annualRate: '14' },
    stake: 6_000_000,
    appliedDaysAgo: 180,
    daysAgoByStep: {
      review: 179,
      approve: 179,
      accept: 178,
      stake: 178,
      fill: 176,
      disburse: 175,
      enableAutoPay: 175,
    },
  },
  // repaying: four months are 120 to 123 days, so installment 4 is due in 2 to 5 days
  {
    application: { amount: 10_000_000, tenor: 12, purpose: 'A display chiller and new shelving' },
    stake: 4_000_000,
    appliedDaysAgo: 124,
    daysAgoByStep: {
      review: 123,
      approve: 123,
      accept: 122,
      stake: 121,
      fill: 119,
      disburse: 118,
      repay: [91, 60, 30],
    },
  },
  // defaulted
  {
    borrower: { name: 'Agus Salim', businessName: 'Tambak Mina Jaya', businessType: 'agriculture' },
    application: {
      amount: 15_000_000,
      tenor: 6,
      purpose: 'Feed for the next shrimp harvest',
      statementProfile: 'weak',
    },
    offeredTerms: { annualRate: '54', originationRate: '2' },
    stake: 2_000_000,
    appliedDaysAgo: 182,
    daysAgoByStep: {
      review: 180,
      approve: 179,
      accept: 179,
      stake: 177,
      fill: 172,
      disburse: 170,
      repay: 143,
    },
  },
  // late
  {
    borrower: {
      name: 'Joko Prasetyo',
      businessName: 'Mebel Jati Indah',
      businessType: 'manufacturing',
    },
    application: {
      amount: 36_000_000,
      tenor: 6,
      purpose: 'Teak for a restaurant fit-out',
      statementProfile: 'fair',
    },
    offeredTerms: { annualRate: '42', originationRate: '1.5' },
    stake: 5_000_000,
    appliedDaysAgo: 110,
    daysAgoByStep: {
      review: 108,
      approve: 107,
      accept: 106,
      stake: 105,
      fill: 102,
      disburse: 101,
      repay: 74,
    },
  },
  // repaying
  {
    borrower: {
      name: 'Made Wirawan',
      businessName: 'Kopi Bukit Kintamani',
      businessType: 'food',
      balance: 20_000_000,
    },
    application: {
      amount: 150_000_000,
      tenor: 6,
      purpose: 'A second roaster for wholesale orders',
      statementProfile: 'strong',
    },
    offeredTerms: { annualRate: '30' },
    stake: 15_000_000,
    appliedDaysAgo: 84,
    daysAgoByStep: {
      review: 84,
      approve: 83,
      accept: 83,
      stake: 82,
      fill: 80,
      disburse: 79,
      enableAutoPay: 79,
    },
  },
  // cancelled
  {
    borrower: {
      name: 'Lina Kusuma',
      businessName: 'Laundry Wangi Segar',
      businessType: 'services',
    },
    application: {
      amount: 45_000_000,
      tenor: 9,
      purpose: 'Two dryers for a new branch',
      statementProfile: 'fair',
    },
    offeredTerms: { annualRate: '36', originationRate: '1' },
    stake: 3_000_000,
    appliedDaysAgo: 52,
    daysAgoByStep: { review: 51, approve: 50, accept: 48, stake: 46 },
  },
  // disbursed
  {
    borrower: {
      name: 'Siti Rahmawati',
      businessName: 'Konveksi Mekar Sari',
      businessType: 'manufacturing',
      balance: 6_000_000,
    },
    application: {
      product: 'invoice',
      amount: 60_000_000,
      tenor: 2,
      purpose: 'Fabric and wages for 900 uniforms',
      clientName: 'Yayasan Bina Cendekia',
      invoiceNo: 'MS-0412',
      invoiceValue: 78_000_000,
      statementProfile: 'good',
    },
    offeredTerms: { annualRate: '18' },
    stake: 10_000_000,
    appliedDaysAgo: 19,
    daysAgoByStep: { review: 18, approve: 17, accept: 17, stake: 16, fill: 13, disburse: 12 },
  },
  // rejected
  {
    borrower: { name: 'Rudi Hartanto', businessName: 'Ponsel Kita', businessType: 'retail' },
    application: {
      amount: 250_000_000,
      tenor: 12,
      purpose: 'Opening three kiosks at once',
      statementProfile: 'poor',
    },
    reason:
      'The installment is larger than what is left of your monthly sales. A smaller amount or a longer tenor may work.',
    appliedDaysAgo: 11,
    daysAgoByStep: { review: 10, reject: 9 },
  },
  // listed
  {
    borrower: {
      name: 'Andi Mappanyukki',
      businessName: 'Kargo Lintas Celebes',
      businessType: 'transport',
    },
    application: {
      product: 'invoice',
      amount: 32_000_000,
      tenor: 2,
      purpose: 'Fuel and drivers for a cement contract',
      clientName: 'PT Bangun Timur',
      invoiceNo: 'KLC/0231',
      invoiceValue: 41_000_000,
      statementProfile: 'good',
    },
    offeredTerms: { annualRate: '17' },
    stake: 2_000_000,
    appliedDaysAgo: 7,
    daysAgoByStep: { review: 6, approve: 5, accept: 4, stake: 3 },
  },
  // funded, and large enough to need the second reviewer
  {
    borrower: {
      name: 'Yohanes Tanjung',
      businessName: 'Karya Beton Mandiri',
      businessType: 'construction',
    },
    application: {
      amount: 500_000_000,
      tenor: 4,
      purpose: 'A paving-block press and its moulds',
      statementProfile: 'strong',
    },
    offeredTerms: { annualRate: '24' },
    appliedDaysAgo: 9,
    daysAgoByStep: { review: 9, approve: 8, accept: 7, fill: 1 },
  },
  // approved
  {
    borrower: { name: 'Nur Aisyah', businessName: 'Roti Pagi Ceria', businessType: 'food' },
    application: {
      amount: 25_000_000,
      tenor: 6,
      purpose: 'A deck oven and a dough mixer',
      statementProfile: 'good',
    },
    offeredTerms: { annualRate: '21', adminFee: 100_000 },
    appliedDaysAgo: 3,
    daysAgoByStep: { review: 2, approve: 1 },
  },
  // review
  {
    borrower: {
      name: 'Kevin Halim',
      businessName: 'Studio Piksel Nusa',
      businessType: 'technology',
    },
    application: {
      product: 'invoice',
      amount: 40_000_000,
      tenor: 2,
      purpose: 'Salaries until a client pays',
      invoiceNo: 'SPN-0058',
      statementProfile: 'fair',
    },
    appliedDaysAgo: 2,
    daysAgoByStep: { review: 1 },
  },
  // submitted
  {
    borrower: {
      name: 'Fitri Handayani',
      businessName: 'Apotek Sehat Sentosa',
      businessType: 'retail',
    },
    application: {
      amount: 80_000_000,
      tenor: 3,
      purpose: 'Stock for the rainy season',
      statementProfile: 'strong',
    },
    appliedDaysAgo: 1,
    daysAgoByStep: {},
  },
];
