import { createUser } from '../scenarios/users';
import { TEST_LOGINS } from './logins';
import { HISTORY_DAY_COUNT, type Timeline } from './timeline';

const SALES_INTERVAL_DAYS = 5;

export function scheduleAccountSamples({ environment, users, scheduleStep }: Timeline): void {
  for (let daysAgo = HISTORY_DAY_COUNT - 1; daysAgo > 0; daysAgo -= SALES_INTERVAL_DAYS) {
    scheduleStep(daysAgo, () => users.owner.depositMoney(4_200_000 + (daysAgo % 7) * 650_000));
  }
  scheduleStep(1, () =>
    createUser(environment, {
      role: 'business',
      name: 'Rina Marlina',
      businessName: 'Dapur Bu Rina',
      businessType: 'food',
      verifyStatus: 'pending',
    }),
  );
  scheduleStep(0, () =>
    createUser(environment, { role: 'investor', name: 'Yusuf', verifyStatus: 'pending' }),
  );
  scheduleStep(0, () =>
    createUser(environment, {
      role: 'investor',
      name: 'Budi Santosa',
      idNumber: TEST_LOGINS.investor.idNumber,
      verifyStatus: 'pending',
    }),
  );
}
