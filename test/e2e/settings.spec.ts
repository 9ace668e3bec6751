import { createUser, TEST_PIN } from '@bekal/dev/scenarios/users';
import { findLatestCode } from '@bekal/dev/stand-ins/inbox';
import { chooseOption, enterPin, fillField, findText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

const NEW_PIN = '902817';
const ID_NUMBER = '9101010101900042';

async function chooseNewPin(page, pin) {
  await expect(findText(page, 'Create a new 6-digit PIN')).toBeVisible();
  await enterPin(page, pin);
  await expect(findText(page, 'Enter it once more')).toBeVisible();
  await enterPin(page, pin);
}

async function requestPinChange(page, newPin) {
  await tapButton(page, 'Change PIN');
  await chooseNewPin(page, newPin);
  return page.getByRole('dialog');
}

test('after a PIN change only the new PIN is accepted', async ({ environment, openApp }) => {
  const page = await openApp(await createUser(environment, { role: 'investor' }), 'profile');
  await enterPin(await requestPinChange(page, NEW_PIN), TEST_PIN);
  await expect(findText(page, 'Your PIN was changed')).toBeVisible();

  const prompt = await requestPinChange(page, '583920');
  await enterPin(prompt, TEST_PIN);
  await expect(findText(prompt, 'Wrong PIN')).toBeVisible();
  await enterPin(prompt, NEW_PIN);
  await expect(prompt).toBeHidden();
});

test('a locked PIN is reset with a code and the ID number', async ({ environment, openApp }) => {
  const user = await createUser(environment, { role: 'investor', idNumber: ID_NUMBER });
  const page = await openApp(user, 'profile');
  const prompt = await requestPinChange(page, NEW_PIN);
  for (const expectedMessage of ['Tries left: 2', 'Tries left: 1', 'Too many wrong PINs']) {
    await enterPin(prompt, '000001');
    await expect(findText(prompt, expectedMessage)).toBeVisible();
  }

  await tapButton(prompt, 'Forgot?');
  await tapButton(page, 'Send me a code');
  await expect.poll(() => findLatestCode(environment.inbox, user.email)).toBeDefined();
  await fillField(page, 'Code', findLatestCode(environment.inbox, user.email));
  await fillField(page, 'ID number (NIK)', ID_NUMBER);
  await tapButton(page, 'Continue');
  await chooseNewPin(page, NEW_PIN);
  await expect(findText(page, 'Your PIN was reset')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(findText(page, 'outgoing payments are paused until')).toBeVisible();
});

test('the language survives a reload', async ({ environment, openApp }) => {
  const page = await openApp(await createUser(environment, { role: 'investor' }), 'profile');
  await chooseOption(page, 'Bahasa Indonesia');
  await page.reload();
  await expect(findText(page, 'Keamanan')).toBeVisible();
});

test('signing out leaves nothing in the tab', async ({ environment, openApp }) => {
  const page = await openApp(await createUser(environment, { role: 'investor' }), 'profile');
  await tapButton(page, 'Sign out');
  await tapButton(page.getByRole('dialog'), 'Sign out');
  await expect(findText(page, 'Continue with email or phone')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(sessionStorage))).toEqual([]);
});

test("a sheet's backdrop covers a window that has grown", async ({ environment, openApp }) => {
  const page = await openApp(await createUser(environment, { role: 'investor' }), 'profile');
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.getByRole('dialog').click({ position: { x: 1100, y: 100 } });
  await expect(page.getByRole('dialog')).toBeHidden();
});
