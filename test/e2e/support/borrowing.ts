import { expect } from '@playwright/test';
import { enterPin, fillField, findText, tapButton, tapTab, uploadFile } from './actions';

/** Applies for the simulator's default loan: 10,000,000 for 12 months. Ends on the loan's page. */
export async function applyFromSimulator(page, statement) {
  await tapTab(page, 'Loans');
  await tapButton(page, 'Simulate a loan');
  await tapButton(page, 'Apply for this loan');
  await fillField(page, 'Purpose', 'Stock for the holiday season');
  await tapButton(page, 'Continue');
  await uploadFile(page, 'Add bank statements', statement);
  await expect(page.getByRole('button', { name: `Remove ${statement.fileName}` })).toBeVisible();
  await tapButton(page, 'Continue');
  await tapButton(page, 'Submit application');
  await expect(findText(page, 'Application submitted')).toBeVisible();
}

export async function acceptOffer(page) {
  await tapButton(page, 'Accept offer');
  await enterPin(page);
  await expect(findText(page, 'Being funded')).toBeVisible();
}

/** Pays the next installment from the loan's page, and returns to it. */
export async function repayInstallment(page) {
  await tapButton(page, 'Repay');
  await tapButton(page, /^Pay Rp/);
  await enterPin(page);
  await tapButton(page, 'Done');
}
