import { readSamplePhoto } from '@bekal/dev/samples/documents';
import { findLatestCode } from '@bekal/dev/stand-ins/inbox';
import { expect } from '@playwright/test';
import {
  chooseOption,
  enterPin,
  fillField,
  findText,
  tapButton,
  tapTab,
  uploadFile,
} from './actions';

export async function signInWithCode(page, environment, email) {
  const previousCode = findLatestCode(environment.inbox, email);
  await tapButton(page, 'Continue with email or phone');
  await fillField(page, 'Email or phone number', email);
  await tapButton(page, 'Send code');
  await expect.poll(() => findLatestCode(environment.inbox, email)).not.toBe(previousCode);
  await fillField(page, 'Code', findLatestCode(environment.inbox, email));
}

export async function chooseRole(page, roleLabel) {
  await chooseOption(page, new RegExp(`^${roleLabel}`));
  await page.getByRole('checkbox').click();
  await tapButton(page, 'Create account');
}

/** Completes Verification and PIN set-up, and returns to Home. */
export async function submitVerification(page, { name, idNumber, businessName }) {
  for (const fileName of ['id-card.png', 'selfie.png']) {
    await uploadFile(page, 'Choose a file', readSamplePhoto(fileName));
    await expect(findText(page, 'Photo added')).toBeVisible();
    await tapButton(page, 'Continue');
    await expect(findText(page, 'Photo added')).toBeHidden();
  }
  await fillField(page, 'Full name', name);
  await fillField(page, 'ID number (NIK)', idNumber);
  if (businessName) {
    await tapButton(page, 'Continue');
    await fillField(page, 'Business name', businessName);
    await chooseOption(page, 'Retail');
    await fillField(page, 'Tax number (NPWP)', '01.234.567.8-901.000');
  }
  await tapButton(page, 'Submit for review');
  await enterPin(page);
  await expect(findText(page, 'Enter it once more')).toBeVisible();
  await enterPin(page);
  await tapButton(page, 'Done');
}

/** Reads the virtual account number from Add money and pays it through the stand-in bank. */
export async function addMoney(page, environment, amount) {
  await tapTab(page, 'Home');
  await tapButton(page, 'Add money');
  const displayedNumber = await findText(page, /^(\d{4} ){3}\d{4}$/).textContent();
  await environment.bank.payVirtualAccount(displayedNumber.replaceAll(' ', ''), amount);
  await expect(findText(page, 'has arrived')).toBeVisible();
  await tapButton(page, 'Back');
}
