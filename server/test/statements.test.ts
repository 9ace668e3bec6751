import { auditRoutes } from '@bekal/core/audit/routes';
import { documentRoutes } from '@bekal/core/documents/routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { scoreRoutes } from '@bekal/core/score/routes';
import { statementRoutes } from '@bekal/core/statements/routes';
import { readSamplePhoto } from '@bekal/dev/samples/documents';
import { createSampleStatement } from '@bekal/dev/samples/statement';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { uploadStatement } from '@bekal/dev/scenarios/statements';
import { sendTransfer } from '@bekal/dev/scenarios/transfers';
import { createUser, getDefaultReviewer } from '@bekal/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { getCashFlowSummary } from '../src/features/statements/cash-flow';
import { getBusinessByOwner } from '../src/features/users/users';
import { getOutcomes, startTestEnvironment } from './support/environment';
import { createCsv, readFixture } from './support/statements';

const environment = await startTestEnvironment();
const { context } = environment;
const reviewer = await getDefaultReviewer(environment);
const PASSWORD = '01011990';
const SAMPLE = createSampleStatement('Toko Melati', '2027-01-07', 'strong');

async function createOwnerWith(...files) {
  const owner = await createUser(environment, { role: 'business', businessName: 'Toko Melati' });
  const docs = [];
  for (const file of files) docs.push(await uploadStatement(owner, file));
  return { owner, docs, params: { id: docs[0] } };
}

async function applyForLoan({ owner, docs }) {
  const body = { product: 'cash', amount: 10_000_000, tenor: 12, purpose: 'Stock', docs };
  return { id: (await owner.callRoute(loanRoutes.applyForLoan, { body })).id };
}

async function reviewFiles(...files) {
  const params = await applyForLoan(await createOwnerWith(...files));
  return reviewer.callRoute(statementRoutes.getCashFlowReview, { params });
}

describe('the owner', () => {
  test('sees the period and the totals that were read', async () => {
    const { owner, params } = await createOwnerWith(readFixture('mandiri.xlsx'));
    expect((await owner.callRoute(statementRoutes.getStatement, { params })).summary).toMatchObject(
      {
        firstDate: '2026-11-02',
        lastDate: '2027-01-05',
        totalIn: '68723948.41',
        totalOut: '48871230.87',
      },
    );
  });

  test('is told of a row dated in the future', async () => {
    const { owner, params } = await createOwnerWith(createCsv(['Date,Amount', '2027-11-02,+900']));
    expect((await owner.callRoute(statementRoutes.getStatement, { params })).problem).toEqual({
      code: 'statement_date_in_future',
      figures: { line: 2, date: '2027-11-02' },
    });
  });

  test('gets a monthly revenue from the statements', async () => {
    const { owner } = await createOwnerWith(
      createCsv(['Date,Amount', '2026-12-02,+7000000', '2026-12-30,+5000000']),
    );
    expect((await getBusinessByOwner(context, owner.id)).monthlyRevenue).toBe(12_000_000);
  });

  test('can remove a statement, which then stops counting', async () => {
    const { owner, params } = await createOwnerWith(SAMPLE);
    await owner.callRoute(statementRoutes.removeStatement, { params });
    expect((await getBusinessByOwner(context, owner.id)).monthlyRevenue).toBeNull();
    expect((await owner.callRoute(statementRoutes.listStatements, { query: {} })).items).toEqual(
      [],
    );
  });

  test('cannot remove the statement of an application', async () => {
    const { owner, docs, params } = await createOwnerWith(SAMPLE);
    await applyForLoan({ owner, docs });
    expect((await owner.sendRequest(statementRoutes.removeStatement, { params })).body.code).toBe(
      'statement_attached',
    );
  });

  test("cannot reach another business's statement", async () => {
    const { params } = await createOwnerWith(SAMPLE);
    const { owner: stranger } = await createOwnerWith();
    const responses = await Promise.all([
      stranger.sendRequest(statementRoutes.getStatement, { params }),
      stranger.sendRequest(statementRoutes.readStatement, { params, body: {} }),
      stranger.sendRequest(statementRoutes.removeStatement, { params }),
    ]);
    expect(getOutcomes(responses)).toEqual(['not_found', 'not_found', 'not_found']);
  });
});

describe('a locked PDF', () => {
  test('is read with the right password after a wrong one, without a new upload', async () => {
    const { owner, params } = await createOwnerWith(readFixture('mandiri-locked.pdf'));
    const readWith = (password) =>
      owner.callRoute(statementRoutes.readStatement, { params, body: { password } });
    expect((await readWith('wrong')).problem.code).toBe('statement_password_incorrect');
    expect(await readWith(PASSWORD)).toMatchObject({ problem: null, summary: { rowCount: 41 } });
  });

  test('shows its rows to the reviewer, page by page, without the password', async () => {
    const { owner, params } = await createOwnerWith(readFixture('mandiri-locked.pdf'));
    await owner.callRoute(statementRoutes.readStatement, { params, body: { password: PASSWORD } });
    const listRows = (cursor?) =>
      reviewer.callRoute(statementRoutes.listStatementRows, { params, query: { cursor } });
    const firstPage = await listRows();
    const lastPage = await listRows(firstPage.nextCursor);
    expect(firstPage.items[0]).toMatchObject({
      line: 1,
      date: '2026-11-03',
      amount: '-7433900.00',
    });
    expect([firstPage.items.length, lastPage.items.length, lastPage.nextCursor]).toEqual([
      30,
      11,
      null,
    ]);
  });
});

test("a Bekal loan that is sent to the owner's bank account is not revenue there", async () => {
  const { owner } = await createOwnerWith();
  const { id } = await createLoanAtStage(environment, 'disbursed', { owner });
  await sendTransfer(owner, { amount: 9_000_000 });
  await uploadStatement(
    owner,
    createCsv(['Date,Description,Amount', '2027-01-07,TRSF MASUK,+9000000']),
  );
  const { cashFlow } = await reviewer.callRoute(statementRoutes.getCashFlowReview, {
    params: { id },
  });
  expect(cashFlow.excludedAmount).toBe(9_000_000);
});

test('rows and summaries are stored encrypted', async () => {
  const { params } = await createOwnerWith(readFixture('bca-business.csv'));
  const row = await context.db
    .selectFrom('statements')
    .selectAll()
    .where('id', '=', params.id)
    .executeTakeFirstOrThrow();
  expect(row.rowCount).toBe(43);
  expect(Object.values(row).join()).not.toMatch(/KENARI|SETORAN|0000109606/);
});

test("the investors' summary has the last six complete months", async () => {
  const { owner } = await createOwnerWith(SAMPLE);
  const { months } = await getCashFlowSummary(
    context,
    (await getBusinessByOwner(context, owner.id)).id,
  );
  expect(months.map(({ month }) => month)).toEqual([
    '2026-07',
    '2026-08',
    '2026-09',
    '2026-10',
    '2026-11',
    '2026-12',
  ]);
});

describe('the reviewer', () => {
  test('sees no warning for six sound months of the business itself', async () => {
    expect(await reviewFiles(SAMPLE)).toMatchObject({
      missingMonths: [],
      statements: [{ hasOtherHolder: false, summary: { balanceBreak: null } }],
    });
  });

  test('sees identical rows of one file counted, and a second upload of it not', async () => {
    const file = createCsv([
      'Tanggal,Keterangan,Debit,Kredit',
      '13/03/2026,QRIS,,50000',
      '04/03/2026,QRIS,,50000',
      '04/03/2026,QRIS,,50000',
    ]);
    expect((await reviewFiles(file, file)).cashFlow).toMatchObject({
      rowCount: 3,
      months: [{ month: '2026-03', cashIn: 150_000, cashOut: 0 }],
    });
  });

  test('is warned of the row where a balance breaks', async () => {
    const { statements } = await reviewFiles(readFixture('broken-balance.csv'));
    expect(statements[0].summary.balanceBreak).toMatchObject({ line: 21, date: '2026-12-04' });
  });

  test("is warned of another holder's name", async () => {
    expect((await reviewFiles(readFixture('bca-business.csv'))).statements[0].hasOtherHolder).toBe(
      true,
    );
  });

  test('is warned of missing months', async () => {
    expect((await reviewFiles(readFixture('bri.csv'))).missingMonths).toEqual([
      '2026-08',
      '2026-09',
      '2026-10',
    ]);
  });

  test('sees a statement that counts in the score although it was not attached', async () => {
    const { owner, docs } = await createOwnerWith(readFixture('bca-business.csv'), SAMPLE);
    const params = await applyForLoan({ owner, docs: [docs[1]] });
    const { statements } = await reviewer.callRoute(statementRoutes.getCashFlowReview, { params });
    expect(statements.map(({ id }) => id)).toEqual(docs.toReversed());
  });

  test('leaves an audit event by opening the rows', async () => {
    const { owner, params } = await createOwnerWith(SAMPLE);
    await reviewer.callRoute(statementRoutes.listStatementRows, { params, query: {} });
    const { items } = await reviewer.callRoute(auditRoutes.listAuditEvents, {
      query: { subjectId: owner.id },
    });
    expect(items[0]).toMatchObject({ action: 'document_viewed', details: { kind: 'statement' } });
  });
});

describe('an application', () => {
  const unreadableFiles = [readSamplePhoto('id-card.png'), readFixture('mandiri-locked.pdf')];

  test('keeps unreadable files for the reviewer, with their causes', async () => {
    const { cashFlow, statements } = await reviewFiles(...unreadableFiles);
    expect(cashFlow).toBeNull();
    expect(statements.map(({ problem }) => problem.code)).toEqual([
      'statement_password_required',
      'statement_scanned',
    ]);
  });

  test('does not score unreadable files as no revenue', async () => {
    const params = await applyForLoan(await createOwnerWith(...unreadableFiles));
    const { breakdown } = await reviewer.callRoute(scoreRoutes.getApplicationScore, { params });
    expect(breakdown.map(({ finding }) => finding)).toEqual([
      'repayments_none',
      'account_income',
      'short_history',
    ]);
  });

  test('reads and scores a statement that was attached without being read', async () => {
    const { owner } = await createOwnerWith();
    const { id } = await owner.callRoute(documentRoutes.uploadDocument, {
      query: { kind: 'statement' },
      file: SAMPLE,
    });
    const params = await applyForLoan({ owner, docs: [id] });
    expect((await reviewer.callRoute(scoreRoutes.getApplicationScore, { params })).band).toBe('A');
  });
});
