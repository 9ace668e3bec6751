import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { employmentRoutes as routes } from '@bekal/core/employment/routes';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { createAdvanceAtStage, hireEmployee } from '@bekal/dev/scenarios/employment';
import { repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { getUser } from '../src/features/users/users';
import { createEmployment, getLatestNotification } from './support/employment';
import { getOutcomes, startTestEnvironment } from './support/environment';

const PENDING_STAGES = ['requested', 'submitted', 'review', 'listed', 'funded'];

const environment = await startTestEnvironment();
const reviewer = await getDefaultReviewer(environment);
const investor = await createUser(environment, { role: 'investor', balance: 100_000_000 });

/** Creates an advance of 2,000,000 against a salary of 6,000,000. */
async function createAdvance(stage) {
  const employment = await createEmployment(environment);
  const id = await createAdvanceAtStage(environment, stage, employment, { investor });
  return { ...employment, params: { id }, employmentParams: { id: employment.id } };
}

function sendAdvanceRequest(employee, amount) {
  return employee.sendRequest(routes.requestAdvance, { body: { amount } });
}

async function getStatus({ employee, params }) {
  return (await employee.callRoute(routes.getAdvance, { params })).status;
}

async function getAvailableAmount(employee) {
  return (await employee.callRoute(routes.getEmploymentOverview)).employment.availableAmount;
}

function getInstantAfter(dayCount) {
  return addMilliseconds(environment.clock.getNow(), dayCount * DAY_MS);
}

describe('requesting', () => {
  test('the employer is notified', async () => {
    const { owner, params } = await createAdvance('requested');
    expect((await getLatestNotification(owner)).target).toEqual({ type: 'advance', ...params });
  });

  test("the request waits in the employer's list", async () => {
    const { owner, params } = await createAdvance('requested');
    const { items } = await owner.callRoute(routes.listAdvanceRequests);
    expect(items).toMatchObject([{ ...params, employeeName: 'Dewi Lestari' }]);
  });

  test('with 2,000,000 unpaid, 1,500,000 is refused since 1,000,000 is available', async () => {
    const { employee } = await createAdvance('disbursed');
    expect((await sendAdvanceRequest(employee, 1_500_000)).body).toMatchObject({
      code: 'advance_limit_exceeded',
      availableAmount: 1_000_000,
    });
  });

  test.each(PENDING_STAGES)('an advance at stage %s counts towards the limit', async (stage) => {
    const { employee, params } = await createAdvance(stage);
    expect(await employee.callRoute(routes.getEmploymentOverview)).toMatchObject({
      employment: { availableAmount: 1_000_000 },
      pendingAdvance: params,
    });
  });

  test('parallel requests stay within half the salary', async () => {
    const { employee } = await createEmployment(environment);
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => sendAdvanceRequest(employee, 1_000_000)),
    );
    expect(getOutcomes(responses)).toEqual(['advance_limit_exceeded', 'ok', 'ok', 'ok']);
  });

  test('a request made during an approval stays within half the salary', async () => {
    const { owner, employee, params } = await createAdvance('requested');
    const responses = await Promise.all([
      owner.sendRequest(routes.approveAdvance, { params }),
      sendAdvanceRequest(employee, 2_000_000),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([200, 422]);
  });

  test('an amount that investors could not fill is refused with the nearest one', async () => {
    const { employee } = await createEmployment(environment);
    expect((await sendAdvanceRequest(employee, 1_260_000)).body.nearestAmount).toBe(1_300_000);
  });

  test('an unverified employee is refused', async () => {
    const { employee } = await createEmployment(environment, { verifyStatus: 'pending' });
    expect((await sendAdvanceRequest(employee, 500_000)).body.code).toBe('verification_required');
  });

  test("an employee verified with the owner's ID number after joining is refused", async () => {
    const { owner, employee } = await createEmployment(environment);
    const { idNumberIndex } = await getUser(environment.context, owner.id);
    await environment.context.db
      .updateTable('users')
      .set({ idNumberIndex })
      .where('id', '=', employee.id)
      .execute();
    expect((await sendAdvanceRequest(employee, 500_000)).body.code).toBe('self_employment');
  });
});

describe("the employer's answer", () => {
  test('the employer sees what the employee already owes', async () => {
    const { owner, employee } = await createAdvance('disbursed');
    const { id } = (await sendAdvanceRequest(employee, 500_000)).body;
    const { employerView } = await owner.callRoute(routes.getAdvance, { params: { id } });
    expect(employerView.allowance.openAmount).toBe(2_000_000);
  });

  test('approval submits a fast-track salary loan of one month', async () => {
    const { owner, params } = await createAdvance('submitted');
    expect(await owner.callRoute(loanRoutes.getLoan, { params })).toMatchObject({
      product: 'salary',
      tenor: 1,
      isFastTrack: true,
      beneficiaryName: 'Dewi Lestari',
      totalAmount: 2_015_000,
    });
  });

  test('a wrong PIN approves nothing', async () => {
    const advance = await createAdvance('requested');
    await advance.owner.sendRequest(routes.approveAdvance, {
      params: advance.params,
      pinHash: 'a'.repeat(64),
    });
    expect(await getStatus(advance)).toBe('requested');
  });

  test('approval checks the limit against the current salary', async () => {
    const advance = await createAdvance('requested');
    const { owner, params, employmentParams } = advance;
    await owner.callRoute(routes.changeSalary, {
      params: employmentParams,
      body: { monthlySalary: 3_000_000 },
    });
    const { body } = await owner.sendRequest(routes.approveAdvance, { params });
    expect(body).toMatchObject({ code: 'advance_limit_exceeded', availableAmount: 1_500_000 });
    expect(await getStatus(advance)).toBe('requested');
  });

  test('of a parallel approval and rejection, one takes effect', async () => {
    const { owner, params } = await createAdvance('requested');
    const responses = await Promise.all([
      owner.sendRequest(routes.approveAdvance, { params }),
      owner.sendRequest(routes.declineAdvance, { params, body: { reason: 'No' } }),
    ]);
    expect(getOutcomes(responses)).toEqual(['advance_status_conflict', 'ok']);
  });

  test('the employee sees the reason for a rejection', async () => {
    const { owner, employee, params } = await createAdvance('requested');
    await owner.callRoute(routes.declineAdvance, { params, body: { reason: 'Payday is Friday' } });
    expect(await employee.callRoute(routes.getAdvance, { params })).toMatchObject({
      status: 'declined',
      declineReason: 'Payday is Friday',
    });
  });

  test('an employee who owns a business cannot answer their own request', async () => {
    const employment = await createEmployment(environment, { role: 'business' });
    const params = { id: await createAdvanceAtStage(environment, 'requested', employment) };
    const responses = await Promise.all([
      employment.employee.sendRequest(routes.approveAdvance, { params }),
      employment.employee.sendRequest(routes.declineAdvance, { params, body: { reason: 'No' } }),
    ]);
    expect(getOutcomes(responses)).toEqual(['not_found', 'not_found']);
  });
});

describe('the loan', () => {
  test('a reviewer cannot change the terms', async () => {
    const { employee, params } = await createAdvance('review');
    const { terms } = await employee.callRoute(routes.getAdvance, { params });
    const { body } = await reviewer.sendRequest(loanReviewRoutes.approveLoan, {
      params,
      body: { ...terms, annualRate: '12' },
    });
    expect(body.code).toBe('advance_terms_fixed');
  });

  test("investors never see the employee's name", async () => {
    const { params } = await createAdvance('listed');
    const listing = await investor.callRoute(fundingRoutes.getListing, { params });
    expect(JSON.stringify(listing)).not.toContain('Dewi');
    expect((await investor.sendRequest(routes.getAdvance, { params })).status).toBe(404);
  });

  test('disbursement pays the employee 1,978,000 and leaves the employer owing 2,015,000', async () => {
    const { owner, employee } = await createAdvance('disbursed');
    expect([await employee.getBalance(), await owner.getBalance()]).toEqual([1_978_000, 0]);
    expect(await owner.callRoute(routes.getEmployerSummary)).toEqual({
      activeCount: 1,
      invitedCount: 0,
      waitingRequestCount: 0,
      outstandingAmount: 2_015_000,
    });
  });

  test("the employer's repayment settles the advance and restores the limit", async () => {
    const advance = await createAdvance('disbursed');
    await advance.owner.depositMoney(2_015_000);
    await repayNextInstallment(advance.owner, advance.params.id);
    expect(await getStatus(advance)).toBe('settled');
    expect(await getAvailableAmount(advance.employee)).toBe(3_000_000);
  });

  test("a reviewer's reason about the business is hidden from the employee", async () => {
    const { employee, params } = await createAdvance('review');
    await reviewer.callRoute(loanReviewRoutes.rejectLoan, {
      params,
      body: { reason: 'Weak cash flow' },
    });
    const detail = await employee.callRoute(routes.getAdvance, { params });
    expect(detail.status).toBe('rejected');
    expect(JSON.stringify(detail)).not.toContain('Weak cash flow');
  });

  test("the employer's arrears are hidden from the employee", async () => {
    const { employee, params } = await createAdvance('disbursed');
    await reviewer.callRoute(loanReviewRoutes.markLoanLate, { params, body: { reason: 'Closed' } });
    const detail = await employee.callRoute(routes.getAdvance, { params });
    expect(JSON.stringify(detail)).not.toContain('late');
  });
});

describe('withdrawing', () => {
  test.each(PENDING_STAGES)('at stage %s it restores the limit', async (stage) => {
    const { employee, params } = await createAdvance(stage);
    expect((await employee.callRoute(routes.withdrawAdvance, { params })).status).toBe('withdrawn');
    expect(await getAvailableAmount(employee)).toBe(3_000_000);
  });

  test('it is refused after disbursement', async () => {
    const { employee, params } = await createAdvance('disbursed');
    const { body } = await employee.sendRequest(routes.withdrawAdvance, { params });
    expect(body.code).toBe('advance_status_conflict');
  });

  test('only the employee can withdraw', async () => {
    const { owner, params } = await createAdvance('requested');
    expect((await owner.sendRequest(routes.withdrawAdvance, { params })).status).toBe(404);
  });
});

describe.each([
  ['rejected', 'owner', routes.declineAdvance],
  ['withdrawn', 'employee', routes.withdrawAdvance],
])('a %s request', (_status, actorName, route) => {
  test('it refuses every further action', async () => {
    const advance = await createAdvance('requested');
    const input = { params: advance.params, body: { reason: 'No' } };
    await advance[actorName].callRoute(route, input);
    const responses = await Promise.all([
      advance.owner.sendRequest(routes.approveAdvance, input),
      advance.owner.sendRequest(routes.declineAdvance, input),
      advance.employee.sendRequest(routes.withdrawAdvance, input),
    ]);
    expect(new Set(getOutcomes(responses))).toEqual(new Set(['advance_status_conflict']));
  });
});

describe('ending an employment', () => {
  test.each(PENDING_STAGES)('it cancels an advance at stage %s', async (stage) => {
    const { owner, employee, params, employmentParams } = await createAdvance(stage);
    await owner.callRoute(routes.endEmployment, { params: employmentParams });
    expect(await employee.callRoute(routes.getAdvance, { params })).toMatchObject({
      status: 'cancelled',
      cancelCause: 'employment_ended',
    });
  });

  test('investors are refunded when the employee leaves before disbursement', async () => {
    const initialBalance = await investor.getBalance();
    const { employee, employmentParams } = await createAdvance('funded');
    await employee.callRoute(routes.leaveEmployment, { params: employmentParams });
    expect(await investor.getBalance()).toBe(initialBalance);
  });

  test('a disbursed advance stays due', async () => {
    const { owner, employmentParams } = await createAdvance('disbursed');
    await owner.callRoute(routes.endEmployment, { params: employmentParams });
    expect((await owner.callRoute(routes.getEmployerSummary)).outstandingAmount).toBe(2_015_000);
  });

  test('no further advance can be requested', async () => {
    const { owner, employee, id } = await createEmployment(environment);
    await owner.callRoute(routes.endEmployment, { params: { id } });
    expect((await sendAdvanceRequest(employee, 500_000)).body.code).toBe('employment_required');
  });

  test('inviting the employee again does not reset the limit', async () => {
    const { owner, employee, employmentParams } = await createAdvance('disbursed');
    await owner.callRoute(routes.endEmployment, { params: employmentParams });
    await hireEmployee(owner, employee);
    expect(await getAvailableAmount(employee)).toBe(1_000_000);
  });
});

describe('an unanswered request', () => {
  test('it lapses after 7 days', async () => {
    const advance = await createAdvance('requested');
    await environment.advanceClock(getInstantAfter(6.75));
    expect(await getStatus(advance)).toBe('requested');
    await environment.advanceClock(getInstantAfter(0.25));
    expect(await getStatus(advance)).toBe('lapsed');
  });

  test('it cannot be approved after 7 days, even before the sweep has run', async () => {
    const { owner, params } = await createAdvance('requested');
    await environment.clock.advanceTo(getInstantAfter(7));
    const { body } = await owner.sendRequest(routes.approveAdvance, { params });
    expect(body.code).toBe('advance_status_conflict');
  });
});
