import { expect } from '@playwright/test';
import { chooseOption, enterPin, fillField, findText, tapButton, tapTab } from './actions';

export async function approveVerification(page, name) {
  await tapTab(page, 'Verifications');
  await tapButton(page, new RegExp(`^${name}`));
  await tapButton(page, 'Approve');
  await expect(findText(page, 'Verification approved')).toBeVisible();
}

export async function approveApplication(page, businessName, { annualRate, adminFee }) {
  await tapTab(page, 'Loans');
  await tapButton(page, new RegExp(`^${businessName}`));
  await tapButton(page, 'Start review');
  await fillField(page, 'Annual rate', annualRate);
  await fillField(page, 'Admin fee', adminFee);
  await tapButton(page, 'Approve with terms');
  await expect(findText(page, 'Application approved')).toBeVisible();
  await tapButton(page, 'Back');
}

export async function disburseLoan(page, businessName) {
  await tapTab(page, 'Loans');
  await chooseOption(page, /^To disburse/);
  await tapButton(page, new RegExp(`^${businessName}`));
  await tapButton(page, 'Disburse');
  await tapButton(page, 'Confirm with PIN');
  await enterPin(page);
  await expect(findText(page, 'Loan disbursed')).toBeVisible();
}
