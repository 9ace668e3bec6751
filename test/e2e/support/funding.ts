import { expect } from '@playwright/test';
import { enterPin, fillField, findText, tapButton, tapTab } from './actions';

/** Opens a listing from the Invest tab and submits `amountText`, as an investor's first funding. */
export async function submitFunding(page, businessName, amountText) {
  await tapTab(page, 'Invest');
  await tapButton(page, new RegExp(`^${businessName}`));
  await page.getByRole('checkbox').click();
  await fillField(page, 'Amount', amountText);
  await tapButton(page, 'Fund');
}

export async function fundLoan(page, businessName, amountText) {
  await submitFunding(page, businessName, amountText);
  await enterPin(page);
  await expect(findText(page, `You funded ${businessName}`)).toBeVisible();
}
