import { expect } from '@playwright/test';
import { enterPin, fillField, findText, tapButton, tapTab } from './actions';

/** Finds a listing from the Invest tab and submits `amountText` on the amount step. */
export async function submitFunding(page, businessName, amountText) {
  await tapTab(page, 'Invest');
  await tapButton(page, /^Fund a business, /);
  await page.getByRole('searchbox').fill(businessName);
  await tapButton(page, new RegExp(`^${businessName}, grade`));
  await tapButton(page, 'Fund this loan');
  await fillField(page, 'Amount', amountText);
  await tapButton(page, 'Continue');
}

/** Makes an investor's first funding, which includes the risk acknowledgement. */
export async function fundLoan(page, businessName, amountText) {
  await submitFunding(page, businessName, amountText);
  await page.getByRole('checkbox').click();
  await tapButton(page, /^Fund Rp/);
  await enterPin(page);
  await expect(findText(page, `You funded ${businessName}`)).toBeVisible();
}
