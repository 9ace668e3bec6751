import { autoFundingRoutes } from '@bekal/core/auto-funding/routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import {
  advanceLoan,
  createLoanAtStage,
  fundLoan,
  type ApplicationOptions,
} from '../scenarios/loans';
import { createUser, type TestUser, type UserOptions } from '../scenarios/users';
import type { Timeline } from './timeline';

interface SampleLoan {
  borrower: UserOptions;
  application: ApplicationOptions;
  listedDaysAgo: number;
}

interface OpenSampleLoan extends SampleLoan {
  otherInvestorStake: Rupiah;
}

// The band starts above the 9% that salary advances yield, so the plan leaves those alone.
const PLAN = { amount: 20_000_000, risk: 'medium', minYield: '10', maxYield: '14' } as const;
const PLAN_START_DAYS_AGO = 150;
const OWNER_STAKE = 1_000_000;

const OTHER_INVESTOR: UserOptions = {
  role: 'investor',
  name: 'Maya Anggraini',
  balance: 300_000_000,
};
const CATERER: UserOptions = {
  role: 'business',
  name: 'Ratna Sari',
  businessName: 'Katering Rasa',
  businessType: 'food',
  balance: 2_000_000,
};

const DISBURSED_LOANS: SampleLoan[] = [
  {
    borrower: CATERER,
    application: {
      amount: 18_000_000,
      tenor: 3,
      annualRate: '22',
      purpose: 'Warmers and serving trays',
      statementProfile: 'strong',
    },
    listedDaysAgo: 146,
  },
  {
    borrower: {
      role: 'business',
      name: 'Ningsih',
      businessName: 'Batik Sekar Arum',
      businessType: 'manufacturing',
    },
    application: {
      amount: 30_000_000,
      tenor: 6,
      annualRate: '39',
      purpose: 'Cloth and dyes for school uniforms',
      statementProfile: 'good',
    },
    listedDaysAgo: 70,
  },
];

const OPEN_LOANS: OpenSampleLoan[] = [
  {
    borrower: {
      role: 'business',
      name: 'Slamet Riyadi',
      businessName: 'Tani Subur',
      businessType: 'agriculture',
    },
    application: {
      amount: 60_000_000,
      tenor: 6,
      annualRate: '33',
      purpose: 'Seed and fertiliser for the planting season',
      statementProfile: 'fair',
    },
    listedDaysAgo: 12,
    otherInvestorStake: 51_000_000,
  },
  {
    borrower: {
      role: 'business',
      name: 'Eko Purnomo',
      businessName: 'Kurir Kilat Solo',
      businessType: 'transport',
    },
    application: {
      amount: 24_000_000,
      tenor: 4,
      annualRate: '32',
      purpose: 'Two used motorbikes for deliveries',
      statementProfile: 'weak',
    },
    listedDaysAgo: 4,
    otherInvestorStake: 7_500_000,
  },
  {
    borrower: CATERER,
    application: {
      product: 'invoice',
      amount: 40_000_000,
      tenor: 2,
      annualRate: '18',
      purpose: 'Ingredients for a factory canteen contract',
      statementProfile: 'strong',
    },
    listedDaysAgo: 8,
    otherInvestorStake: 23_600_000,
  },
  {
    borrower: {
      role: 'business',
      name: 'Linda Wijaya',
      businessName: 'Grosir Sumber Rejeki',
      businessType: 'retail',
    },
    application: {
      amount: 90_000_000,
      tenor: 6,
      annualRate: '16',
      purpose: 'Rice and cooking oil bought in bulk',
      statementProfile: 'strong',
    },
    listedDaysAgo: 3,
    otherInvestorStake: 41_000_000,
  },
  {
    borrower: {
      role: 'business',
      name: 'Dedi Kurniawan',
      businessName: 'Bengkel Sinar',
      businessType: 'services',
    },
    application: {
      amount: 120_000_000,
      tenor: 3,
      annualRate: '16',
      purpose: 'A car lift and spare parts',
      statementProfile: 'good',
    },
    listedDaysAgo: 6,
    otherInvestorStake: 36_000_000,
  },
  {
    borrower: {
      role: 'business',
      name: 'Yanti Lubis',
      businessName: 'Keripik Bu Yanti',
      businessType: 'food',
    },
    application: {
      amount: 8_000_000,
      tenor: 2,
      annualRate: '21',
      purpose: 'A sealing machine and packaging',
      statementProfile: 'poor',
    },
    listedDaysAgo: 1,
    otherInvestorStake: 900_000,
  },
];

export function scheduleFundingSamples({ environment, users, scheduleStep }: Timeline): void {
  const usersByOptions = new Map<UserOptions, TestUser>();
  async function getOrCreateUser(options: UserOptions): Promise<TestUser> {
    const user = usersByOptions.get(options) ?? (await createUser(environment, options));
    usersByOptions.set(options, user);
    return user;
  }

  /** Also runs the job through which the plan takes its share. */
  async function listLoan({
    borrower,
    application,
  }: SampleLoan): Promise<{ id: string; owner: TestUser }> {
    const owner = await getOrCreateUser(borrower);
    const { id } = await createLoanAtStage(environment, 'listed', { owner }, application);
    await environment.worker.drainJobs();
    return { id, owner };
  }

  scheduleStep(PLAN_START_DAYS_AGO, () =>
    users.investor.callRoute(autoFundingRoutes.startPlan, {
      body: { ...PLAN, acknowledgesRisk: true },
    }),
  );
  for (const loan of DISBURSED_LOANS) {
    scheduleStep(loan.listedDaysAgo, async () => {
      const { id, owner } = await listLoan(loan);
      await fundLoan(users.owner, id, OWNER_STAKE);
      await advanceLoan(environment, id, 'disbursed', { owner });
      await owner.callRoute(loanRoutes.enableAutoPay, { params: { id } });
    });
  }
  for (const loan of OPEN_LOANS) {
    scheduleStep(loan.listedDaysAgo, async () => {
      const { id } = await listLoan(loan);
      await fundLoan(await getOrCreateUser(OTHER_INVESTOR), id, loan.otherInvestorStake);
    });
  }
}
