import { employmentRoutes, type AdvanceInput } from '@bekal/core/employment/routes';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Environment } from '../environment';
import { advanceLoan, type LoanStage } from './loans';
import type { TestUser } from './users';

export interface TestEmployment {
  id: string;
  owner: TestUser;
  employee: TestUser;
}

export type AdvanceStage = 'requested' | Exclude<LoanStage, 'approved'>;

/** Invites `employee`, who accepts. */
export async function hireEmployee(
  owner: TestUser,
  employee: TestUser,
  monthlySalary: Rupiah = 6_000_000,
): Promise<TestEmployment> {
  const { id } = await owner.callRoute(employmentRoutes.inviteEmployee, {
    body: { email: employee.email, monthlySalary },
  });
  await employee.callRoute(employmentRoutes.acceptInvitation, { params: { id } });
  return { id, owner, employee };
}

/** Returns the advance's id, which is also its loan's id. `investor` defaults to a new one. */
export async function createAdvanceAtStage(
  environment: Environment,
  stage: AdvanceStage,
  { owner, employee }: TestEmployment,
  { amount = 2_000_000, note, investor }: Partial<AdvanceInput> & { investor?: TestUser } = {},
): Promise<string> {
  const { id } = await employee.callRoute(employmentRoutes.requestAdvance, {
    body: { amount, note },
  });
  if (stage === 'requested') return id;
  await owner.callRoute(employmentRoutes.approveAdvance, { params: { id } });
  await advanceLoan(environment, id, stage, { owner, stakes: investor && [{ investor, amount }] });
  return id;
}
