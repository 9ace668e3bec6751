import { employmentRoutes as routes, type AdvanceInput } from '@bekal/core/employment/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import {
  createAdvanceAtStage,
  hireEmployee,
  type AdvanceStage,
  type TestEmployment,
} from '../scenarios/employment';
import { createUser, type TestUser, type UserOptions } from '../scenarios/users';
import type { Timeline } from './timeline';

async function hireNewEmployee(
  { environment }: Timeline,
  owner: TestUser,
  name: string,
  monthlySalary: Rupiah,
): Promise<TestEmployment> {
  const email = `${name.toLowerCase().replace(' ', '.')}@example.test`;
  const employee = await createUser(environment, { role: 'employee', name, email });
  return hireEmployee(owner, employee, monthlySalary);
}

/** Returns the path parameters of the advance and of its loan. */
async function createAdvance(
  { environment, users }: Timeline,
  stage: AdvanceStage,
  employment: TestEmployment,
  input: AdvanceInput,
): Promise<{ id: string }> {
  const options = { ...input, investor: users.investor };
  return { id: await createAdvanceAtStage(environment, stage, employment, options) };
}

/** Disburses an advance, which auto-pay repays on its due date. */
async function createAutoPaidAdvance(
  timeline: Timeline,
  employment: TestEmployment,
  input: AdvanceInput,
): Promise<void> {
  const params = await createAdvance(timeline, 'disbursed', employment, input);
  await employment.owner.callRoute(loanRoutes.enableAutoPay, { params });
}

function scheduleMainEmployee(timeline: Timeline): void {
  const { scheduleStep, users } = timeline;
  const { owner, employee } = users;
  let employment: TestEmployment;
  scheduleStep(150, async () => {
    employment = await hireEmployee(owner, employee, 6_000_000);
  });
  scheduleStep(128, () =>
    createAutoPaidAdvance(timeline, employment, { amount: 1_500_000, note: 'School fees' }),
  );
  scheduleStep(88, async () => {
    const params = await createAdvance(timeline, 'requested', employment, { amount: 3_000_000 });
    await owner.callRoute(routes.declineAdvance, {
      params,
      body: { reason: 'Salaries go out on Friday. Ask again if you still need it then.' },
    });
  });
  scheduleStep(66, () =>
    createAutoPaidAdvance(timeline, employment, { amount: 2_000_000, note: 'Rent deposit' }),
  );
  scheduleStep(13, async () => {
    const params = await createAdvance(timeline, 'requested', employment, { amount: 700_000 });
    await employee.callRoute(routes.withdrawAdvance, { params });
  });
  scheduleStep(12, () =>
    createAutoPaidAdvance(timeline, employment, { amount: 1_000_000, note: 'Motorbike repair' }),
  );
}

function scheduleOtherStaff(timeline: Timeline): void {
  const { scheduleStep, users } = timeline;
  const { owner } = users;
  let storekeeper: TestEmployment;
  let driver: TestEmployment;
  scheduleStep(170, async () => {
    driver = await hireNewEmployee(timeline, owner, 'Joko Susilo', 4_200_000);
    storekeeper = await hireNewEmployee(timeline, owner, 'Rizky Pratama', 5_400_000);
  });
  scheduleStep(110, () => createAdvance(timeline, 'requested', storekeeper, { amount: 500_000 }));
  scheduleStep(75, async () => {
    await createAdvance(timeline, 'submitted', driver, { amount: 1_000_000 });
    await owner.callRoute(routes.endEmployment, { params: { id: driver.id } });
  });
  scheduleStep(27, () => createAutoPaidAdvance(timeline, storekeeper, { amount: 1_200_000 }));
  scheduleStep(3, async () => {
    const cashier = await hireNewEmployee(timeline, owner, 'Nur Aini', 4_800_000);
    await createAdvance(timeline, 'submitted', cashier, { amount: 900_000, note: 'Dentist' });
  });
  scheduleStep(2, () =>
    owner.callRoute(routes.inviteEmployee, {
      body: { email: 'bayu@example.test', monthlySalary: 4_500_000 },
    }),
  );
  scheduleStep(1, () =>
    createAdvance(timeline, 'requested', storekeeper, {
      amount: 800_000,
      note: 'Train tickets to visit my parents',
    }),
  );
}

async function createOtherEmployment(
  timeline: Timeline,
  ownerOptions: Omit<UserOptions, 'role'>,
  employeeName: string,
): Promise<TestEmployment> {
  const owner = await createUser(timeline.environment, { ...ownerOptions, role: 'business' });
  return hireNewEmployee(timeline, owner, employeeName, 7_500_000);
}

/** One advance ends defaulted, one late, and one rejected because of those arrears. */
function scheduleEmployerInArrears(timeline: Timeline): void {
  const { scheduleStep, users } = timeline;
  let employment: TestEmployment;
  scheduleStep(130, async () => {
    employment = await createOtherEmployment(
      timeline,
      { name: 'Herman Wijaya', businessName: 'Sablon Cahaya', businessType: 'manufacturing' },
      'Asep Saepudin',
    );
    await createAdvance(timeline, 'disbursed', employment, { amount: 600_000 });
  });
  scheduleStep(105, () => createAdvance(timeline, 'disbursed', employment, { amount: 400_000 }));
  scheduleStep(60, async () => {
    const params = await createAdvance(timeline, 'review', employment, { amount: 1_000_000 });
    await users.reviewer.callRoute(loanReviewRoutes.rejectLoan, {
      params,
      body: { reason: 'Two earlier advances are overdue.' },
    });
  });
}

/** Leaves an advance in the review queue, on the marketplace and in the disbursement queue. */
function schedulePendingAdvances(timeline: Timeline): void {
  timeline.scheduleStep(1, async () => {
    const employment = await createOtherEmployment(
      timeline,
      { name: 'Maya Kusuma', businessName: 'Penatu Melati', businessType: 'services' },
      'Wulan Permata',
    );
    await createAdvance(timeline, 'funded', employment, { amount: 1_500_000 });
    await createAdvance(timeline, 'review', employment, { amount: 700_000 });
    const colleague = await hireNewEmployee(timeline, employment.owner, 'Eko Nugroho', 6_500_000);
    await createAdvance(timeline, 'listed', colleague, { amount: 3_000_000 });
  });
}

export function scheduleEmploymentSamples(timeline: Timeline): void {
  scheduleMainEmployee(timeline);
  scheduleOtherStaff(timeline);
  scheduleEmployerInArrears(timeline);
  schedulePendingAdvances(timeline);
}
