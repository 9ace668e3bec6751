import { expect } from '@playwright/test';
import { enterPin, fillField, findText, pickDate, tapButton, tapTab, uploadFile } from './actions';

/** Applies for the simulator's default loan: 10,000,000 for 12 months. Ends on the loan's page. */
export async function applyFromSimulator(page, statement) {
  await tapTab(page, 'Loans');
  await tapButton(page, 'Simulate');
  await tapButton(page, 'Apply for this loan');
  await fillField(page, 'Purpose', 'Stock for the holiday season');
  await tapButton(page, 'Continue');
  await submitWithStatement(page, statement);
}

/** Opens invoice financing from the Loans tab, and completes its first step. */
export async function enterInvoice(page, { invoiceValue, invoiceDue }) {
  await tapTab(page, 'Loans');
  await tapButton(page, /^Invoice financing, /);
  await fillField(page, 'Invoice value', invoiceValue);
  await fillField(page, 'Client', 'PT Sumber Makmur');
  await fillField(page, 'Invoice number', 'INV-0142');
  await pickDate(page, 'Invoice due date', invoiceDue);
  await tapButton(page, 'Continue');
}

/** Completes an application from its documents step. */
export async function submitWithStatement(page, statement) {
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
  await confirmPayment(page);
}

/** Pays from the review of a repayment or a payoff, and closes the receipt. */
export async function confirmPayment(page) {
  await tapButton(page, /^Pay Rp/);
  await enterPin(page);
  await tapButton(page, 'Done');
}
