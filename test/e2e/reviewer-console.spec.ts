import { auditRoutes } from '@bekal/core/audit/routes';
import { loanReviewRoutes } from '@bekal/core/loans/review-routes';
import { loanRoutes } from '@bekal/core/loans/routes';
import { createLoanAtStage } from '@bekal/dev/scenarios/loans';
import { createUser } from '@bekal/dev/scenarios/users';
import {
  enterPin,
  fillField,
  findButton,
  findDetail,
  findText,
  tapButton,
} from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1360, height: 844 } });

function createReviewer(environment) {
  return createUser(environment, { role: 'reviewer' });
}

async function createLoan(environment, { businessName, stage, reviewer, ...application }) {
  const owner = await createUser(environment, { role: 'business', businessName });
  const { id } = await createLoanAtStage(environment, stage, { owner, reviewer }, application);
  return { id, owner, getDetail: () => owner.callRoute(loanRoutes.getLoan, { params: { id } }) };
}

test('a rejection leaves the next application one click away', async ({ environment, openApp }) => {
  const firstLoan = await createLoan(environment, {
    businessName: 'Konsol Satu',
    stage: 'submitted',
  });
  const secondLoan = await createLoan(environment, {
    businessName: 'Konsol Dua',
    stage: 'submitted',
  });
  const page = await openApp(await createReviewer(environment));
  await tapButton(page.getByRole('navigation'), /^Applications, \d+$/);
  await page.getByRole('searchbox').fill('konsol');
  await tapButton(page, /^Konsol Satu/);
  await expect(page).toHaveURL(new RegExp(`selected=${firstLoan.id}`));

  await tapButton(page, 'Start review');
  await tapButton(page, 'Reject…');
  await fillField(page, 'Reason', 'The statement belongs to another business');
  await tapButton(page, 'Reject');
  await expect(findText(page, 'Application rejected')).toBeVisible();
  await tapButton(page, 'Next: Konsol Dua');

  await expect(page).toHaveURL(new RegExp(`selected=${secondLoan.id}`));
  await expect(page.getByRole('heading', { name: 'Konsol Dua' })).toBeVisible();
  await expect(findButton(page, /^Konsol Satu/)).toBeHidden();
  expect(await firstLoan.getDetail()).toMatchObject({
    status: 'rejected',
    reason: 'The statement belongs to another business',
  });
});

test("a colleague's earlier decision is named and stands", async ({ environment, openApp }) => {
  const loan = await createLoan(environment, { businessName: 'Meja Ganda', stage: 'review' });
  const page = await openApp(await createReviewer(environment), `review/loans?selected=${loan.id}`);
  await expect(findButton(page, 'Approve with terms')).toBeVisible();
  const colleague = await createReviewer(environment);
  await colleague.callRoute(loanReviewRoutes.rejectLoan, {
    params: { id: loan.id },
    body: { reason: 'Sales are too low' },
  });

  await tapButton(page, 'Approve with terms');

  await expect(findText(page, `${colleague.email} already acted on this loan`)).toBeVisible();
  await expect(findButton(page, 'Approve with terms')).toBeHidden();
  expect((await loan.getDetail()).status).toBe('rejected');
});

test('the figures follow the terms as they are edited', async ({ environment, openApp }) => {
  const loan = await createLoan(environment, {
    businessName: 'Meja Hitung',
    stage: 'review',
    tenor: 4,
  });
  const page = await openApp(await createReviewer(environment), `review/loans?selected=${loan.id}`);
  await expect(findText(page, 'No auto-funding plan takes a yield below 4%')).toBeVisible();

  await fillField(page, 'Annual rate', '24');
  await fillField(page, 'Admin fee', '100000');

  await expect(findDetail(page, 'Installment')).toContainText('2,550,000');
  await expect(findDetail(page, 'Net received')).toContainText('9,815,000');
  await expect(findDetail(page, 'Investor yield')).toContainText('9.56% a year');
  await expect(findText(page, 'No auto-funding plan')).toBeHidden();
});

test('an invoice PDF opens in place', async ({ environment, openApp }) => {
  const loan = await createLoan(environment, {
    businessName: 'Meja Faktur',
    stage: 'submitted',
    product: 'invoice',
  });
  const page = await openApp(await createReviewer(environment), `review/loans?selected=${loan.id}`);
  await tapButton(page, /, Invoice, Open$/);
  await expect(page.locator('iframe')).toHaveAttribute('src', /^blob:/);
});

test('only a second reviewer can disburse a large loan', async ({ environment, openApp }) => {
  const approver = await createReviewer(environment);
  const loan = await createLoan(environment, {
    businessName: 'Meja Besar',
    stage: 'funded',
    reviewer: approver,
    amount: 500_000_000,
  });
  const path = `review/loans?queue=disbursement&selected=${loan.id}`;
  const approverPage = await openApp(approver, path);
  await expect(findText(approverPage, 'a reviewer other than the one who approved')).toBeVisible();
  await expect(findButton(approverPage, 'Disburse')).toBeDisabled();

  const colleaguePage = await openApp(await createReviewer(environment), path);
  await tapButton(colleaguePage, 'Disburse');
  await tapButton(colleaguePage, 'Confirm with PIN');
  await enterPin(colleaguePage);

  await expect(findText(colleaguePage, 'Credited to Meja Besar')).toBeVisible();
  expect(await loan.owner.getBalance()).toBe(495_600_000);
});

test('deciding a verification audits one view of it and of each photo', async ({
  environment,
  openApp,
}) => {
  const applicant = await createUser(environment, {
    role: 'investor',
    name: 'Ketut Arsana',
    verifyStatus: 'pending',
  });
  const reviewer = await createReviewer(environment);
  const page = await openApp(reviewer, 'review/verifications');
  await tapButton(page, /^Ketut Arsana/);
  await tapButton(page, 'Enlarge ID card');
  await tapButton(page, 'Approve');
  await expect(findText(page, 'The account is active')).toBeVisible();
  await expect(findButton(page, /^Ketut Arsana/)).toBeHidden();

  const { items } = await reviewer.callRoute(auditRoutes.listAuditEvents, {
    query: { subjectId: applicant.id },
  });
  expect(items.map((event) => event.action).sort()).toEqual([
    'document_viewed',
    'document_viewed',
    'verification_approved',
    'verification_viewed',
  ]);
});

test("the sidebar follows the browser's Back button", async ({ environment, openApp }) => {
  const page = await openApp(await createReviewer(environment));
  const sidebar = page.getByRole('navigation');
  await tapButton(sidebar, 'Profile');
  await tapButton(sidebar, 'Gold');
  await expect(findButton(sidebar, 'Gold')).toHaveAttribute('aria-current', 'page');
  await page.goBack();
  await expect(findButton(sidebar, 'Profile')).toHaveAttribute('aria-current', 'page');
});
