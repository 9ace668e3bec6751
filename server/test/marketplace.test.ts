import { addMilliseconds, DAY_MS } from '@bekal/core/dates/calendar';
import { fundingRoutes } from '@bekal/core/funding/routes';
import { advanceLoan, createLoanAtStage, repayNextInstallment } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import { beforeAll, describe, expect, test } from 'vitest';
import { advanceDays } from './support/clock';
import { getOutcomes, startTestEnvironment } from './support/environment';
import { createInvestor, listLoan, requestFunding } from './support/investing';

const environment = await startTestEnvironment();
const investor = await createInvestor(environment);

const getFactSheet = (user, { id }) => user.callRoute(fundingRoutes.getListing, { params: { id } });

describe('the list', () => {
  let bakeryLoan;
  beforeAll(async () => {
    bakeryLoan = await listLoan(environment, {
      grade: 'C',
      tenor: 6,
      purpose: 'A second oven',
      ownerOptions: { businessName: 'Roti' },
    });
    await listLoan(environment, {
      grade: 'A',
      tenor: 12,
      ownerOptions: { businessName: 'Bengkel' },
    });
    await listLoan(environment, {
      grade: 'B',
      tenor: 2,
      product: 'invoice',
      ownerOptions: { businessName: 'Katering' },
    });
  });

  /** Reads one row per page, so every order also exercises its cursor. */
  async function listNames(query, user = investor) {
    const page = await user.callRoute(fundingRoutes.listListings, {
      query: { ...query, limit: 1 },
    });
    const names = page.items.map((listing) => listing.businessName);
    return page.nextCursor
      ? [...names, ...(await listNames({ ...query, cursor: page.nextCursor }, user))]
      : names;
  }

  test.each([
    [{}, ['Roti', 'Bengkel', 'Katering']],
    [{ sort: 'newest' }, ['Katering', 'Bengkel', 'Roti']],
    [{ sort: 'yield' }, ['Katering', 'Roti', 'Bengkel']],
    [{ sort: 'tenor' }, ['Katering', 'Roti', 'Bengkel']],
    [{ sort: 'grade' }, ['Bengkel', 'Katering', 'Roti']],
    [{ lowestGrade: 'B' }, ['Bengkel', 'Katering']],
    [{ maxTenor: 6 }, ['Roti', 'Katering']],
    [{ product: 'invoice' }, ['Katering']],
    [{ lowestGrade: 'B', product: 'cash' }, ['Bengkel']],
    [{ search: ' bENG ' }, ['Bengkel']],
    [{ search: 'oven' }, ['Roti']],
    [{ search: '%' }, []],
  ])('%o gives %j', async (query, expectedNames) => {
    expect(await listNames(query)).toEqual(expectedNames);
  });

  test('counts every match, not only the page', async () => {
    const page = await investor.callRoute(fundingRoutes.listListings, {
      query: { maxTenor: 6, limit: 1 },
    });
    expect(page.matchCount).toBe(2);
  });

  test("leaves out the caller's own business", async () => {
    expect(await listNames({}, bakeryLoan.owner)).toEqual(['Bengkel', 'Katering']);
  });

  test('has no TKB90 while no principal is outstanding', async () => {
    expect(await investor.callRoute(fundingRoutes.getTkb90)).toEqual({ tkb90: null });
  });
});

describe('the fact sheet', () => {
  test('is not found before the loan is listed', async () => {
    const owner = await createUser(environment, { role: 'business' });
    const { id } = await createLoanAtStage(environment, 'approved', { owner });
    expect((await investor.sendRequest(fundingRoutes.getListing, { params: { id } })).status).toBe(
      404,
    );
  });

  test('holds no document, ID number, owner name or client name', async () => {
    const ownerOptions = { name: 'Wayan Sudarma', idNumber: '9101010101900055' };
    const loan = await listLoan(environment, { product: 'invoice', ownerOptions });
    const json = JSON.stringify(await getFactSheet(investor, loan));
    const privateValues = [
      ...Object.values(ownerOptions),
      loan.clientName,
      loan.agreementId,
      loan.documents[0].id,
    ];
    for (const value of privateValues) expect(json).not.toContain(value);
  });

  test("marks the caller's own business", async () => {
    const loan = await listLoan(environment);
    expect((await getFactSheet(loan.owner, loan)).isOwnBusiness).toBe(true);
    expect((await getFactSheet(investor, loan)).isOwnBusiness).toBe(false);
  });

  test("counts the business's on-time and late installments", async () => {
    const { id, owner } = await listLoan(environment);
    await advanceLoan(environment, id, 'disbursed', { owner });
    await advanceDays(environment, 35);
    for (let no = 1; no <= 3; no += 1) await repayNextInstallment(owner, id);
    const nextLoan = await createLoanAtStage(environment, 'listed', { owner });
    expect((await getFactSheet(investor, nextLoan)).repaymentRecord).toEqual({
      paidLoanCount: 1,
      outstandingLoanCount: 0,
      defaultCount: 0,
      onTimeInstallmentCount: 2,
      lateInstallmentCount: 1,
    });
  });
});

describe('funding', () => {
  test('moves the money at once', async () => {
    const loan = await listLoan(environment);
    const newInvestor = await createInvestor(environment);
    await requestFunding(newInvestor, loan, 300_000);
    expect(await newInvestor.getBalance()).toBe(49_700_000);
    expect(await getFactSheet(newInvestor, loan)).toMatchObject({
      fundedAmount: 300_000,
      stake: 300_000,
      investorCount: 1,
    });
  });

  test.each([
    [150_000, 'funding_not_multiple'],
    [50_000, 'funding_not_multiple'],
    [60_100_000, 'funding_exceeds_needed'],
    [60_000_000, 'insufficient_balance'],
  ])('%i is refused with %s', async (amount, code) => {
    const loan = await listLoan(environment, { amount: 60_000_000 });
    expect((await requestFunding(investor, loan, amount)).body.code).toBe(code);
  });

  test('asks for the risk acknowledgement only the first time', async () => {
    const loan = await listLoan(environment);
    const newInvestor = await createInvestor(environment);
    const sendUnacknowledged = () =>
      newInvestor.sendRequest(fundingRoutes.fundLoan, {
        params: loan.params,
        body: { amount: 100_000 },
      });
    expect((await sendUnacknowledged()).body.code).toBe('risk_not_acknowledged');
    await requestFunding(newInvestor, loan, 100_000);
    expect((await sendUnacknowledged()).status).toBe(200);
  });

  test("is refused for a second account with the owner's ID number", async () => {
    const idNumber = '9101010101900066';
    const loan = await listLoan(environment, { ownerOptions: { idNumber } });
    const response = await requestFunding(
      await createInvestor(environment, { idNumber }),
      loan,
      100_000,
    );
    expect(response.body.code).toBe('funding_own_business');
  });

  test('is open to the owner of another business', async () => {
    const otherOwner = await createUser(environment, { role: 'business', balance: 100_000 });
    expect((await requestFunding(otherOwner, await listLoan(environment), 100_000)).status).toBe(
      200,
    );
  });

  test('of the last 100,000 by two investors at once passes once', async () => {
    const loan = await listLoan(environment);
    await requestFunding(investor, loan, 9_900_000);
    const investors = [investor, await createInvestor(environment)];
    const responses = await Promise.all(
      investors.map((user) => requestFunding(user, loan, 100_000)),
    );
    expect(getOutcomes(responses)).toEqual(['listing_closed', 'ok']);
    expect(await getFactSheet(investor, loan)).toMatchObject({
      status: 'funded',
      fundedAmount: 10_000_000,
    });
  });

  test('is refused after the listing expires, even before the sweep', async () => {
    const loan = await listLoan(environment);
    await environment.clock.advanceTo(addMilliseconds(environment.clock.getNow(), 14 * DAY_MS));
    expect((await getFactSheet(investor, loan)).isOpen).toBe(false);
    expect((await requestFunding(investor, loan, 100_000)).body.code).toBe('listing_closed');
  });
});
