import type { UserOptions } from '../scenarios/users';

/** The accounts that the desk offers for signing in. Reviewers come first: they verify the others. */
export const TEST_LOGINS = {
  reviewer: { role: 'reviewer', email: 'reviewer@bekal.test', description: 'Reviewer' },
  secondReviewer: {
    role: 'reviewer',
    email: 'reviewer2@bekal.test',
    description: 'Second reviewer, for large loans',
  },
  owner: {
    role: 'business',
    email: 'owner@bekal.test',
    name: 'Sari Wulandari',
    idNumber: '9101014101900001',
    businessName: 'Toko Kenari',
    businessType: 'retail',
    balance: 45_000_000,
    description: 'Owner of Toko Kenari, in good standing',
  },
  investor: {
    role: 'investor',
    email: 'investor@bekal.test',
    name: 'Budi Santoso',
    idNumber: '9101010101850002',
    balance: 180_000_000,
    description: 'Investor with loans, gold and bonds',
  },
  employee: {
    role: 'employee',
    email: 'employee@bekal.test',
    name: 'Dewi Lestari',
    idNumber: '9101014101980003',
    description: 'Employee of Toko Kenari',
  },
} as const satisfies Record<string, UserOptions & { description: string }>;
