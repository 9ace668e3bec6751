import { createJakartaInstant } from '@bekal/core/dates/calendar';
import { employmentRoutes as routes } from '@bekal/core/employment/routes';
import { createAdvanceAtStage, hireEmployee } from '@bekal/dev/scenarios/employment';
import { repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { startTestEnvironment } from './support/environment';

const environment = await startTestEnvironment();
const owner = await createUser(environment, { role: 'business', balance: 5_000_000 });

async function hireNamedEmployee(name, email) {
  return hireEmployee(owner, await createUser(environment, { role: 'employee', name, email }));
}

const dewi = await hireNamedEmployee('Dewi, S.E.', 'dewi@example.test');
const rudi = await hireNamedEmployee('Rudi', '-rudi@example.test');
await repayNextInstallment(owner, await createAdvanceAtStage(environment, 'disbursed', dewi));
await environment.advanceClock(createJakartaInstant('2027-01-31', '23:30'));
await createAdvanceAtStage(environment, 'disbursed', dewi, { amount: 1_000_000 });
await createAdvanceAtStage(environment, 'disbursed', rudi, { amount: 400_000 });
await createAdvanceAtStage(environment, 'funded', rudi, { amount: 500_000 });
await environment.advanceClock(createJakartaInstant('2027-02-01', '00:30'));
await createAdvanceAtStage(environment, 'disbursed', rudi, { amount: 800_000 });

function listDeductions(month, query = {}, user = owner) {
  return user.callRoute(routes.listPayrollDeductions, { params: { month }, query });
}

async function downloadRows(month, language) {
  const content = await owner.callRoute(routes.downloadPayrollDeductions, {
    params: { month },
    headers: { 'accept-language': language },
  });
  return parse(content, { bom: true, columns: true });
}

test("a month sums each employee's disbursed advances that fall due in it", async () => {
  expect((await listDeductions('2027-02')).items).toMatchObject([
    { id: dewi.id, advanceCount: 2, deductionAmount: 3_022_500, repaidAmount: 2_015_000 },
    { id: rudi.id, advanceCount: 1, deductionAmount: 403_000, firstDueDate: '2027-02-28' },
  ]);
});

test('months are those of Jakarta', async () => {
  expect((await listDeductions('2027-03')).items).toMatchObject([
    { id: rudi.id, deductionAmount: 806_000, firstDueDate: '2027-03-01' },
  ]);
});

test('every page carries the totals of the whole month', async () => {
  const { nextCursor } = await listDeductions('2027-02', { limit: 1 });
  expect(await listDeductions('2027-02', { cursor: nextCursor })).toMatchObject({
    items: [{ id: rudi.id }],
    employeeCount: 2,
    deductionAmount: 3_425_500,
  });
});

test("another business's list is empty", async () => {
  const otherOwner = await createUser(environment, { role: 'business' });
  expect(await listDeductions('2027-02', {}, otherOwner)).toMatchObject({
    items: [],
    deductionAmount: 0,
  });
});

test('the CSV has the figures of the list', async () => {
  const [row] = await downloadRows('2027-02', 'en');
  expect(row).toEqual({
    Employee: 'Dewi, S.E.',
    Email: 'dewi@example.test',
    Advances: '2',
    'Advanced (Rp)': '3000000',
    'Interest (Rp)': '22500',
    'Deduction (Rp)': '3022500',
    'Repaid to Bekal (Rp)': '2015000',
    'First due date': '2027-02-07',
  });
});

test('text that a spreadsheet would run as a formula stays text', async () => {
  expect(await downloadRows('2027-03', 'id')).toMatchObject([
    { Karyawan: 'Rudi', Email: "'-rudi@example.test" },
  ]);
});
