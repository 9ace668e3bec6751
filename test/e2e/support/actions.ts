import { formatDate } from '@bekal/core/dates/format';
import { TEST_PIN } from '@bekal/dev/scenarios/users';

/** Finds visible text. Earlier screens stay in the document, hidden. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** A string matches the whole label; a regular expression can match part of it. */
export function findButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButton(page, name) {
  await findButton(page, name).click();
}

export async function tapTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function chooseOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Finds a `DetailRow` by its label. */
export function findDetail(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export async function enterPin(page, pin = TEST_PIN) {
  await page.getByLabel('PIN', { exact: true }).filter({ visible: true }).fill(pin);
}

/** Taps `buttonName` and answers the file chooser with `{fileName, content}`. */
export async function uploadFile(page, buttonName, { fileName, content }) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  const mimeType = fileName.endsWith('.png') ? 'image/png' : 'application/octet-stream';
  await (await fileChooser).setFiles({ name: fileName, mimeType, buffer: content });
}

/** Opens the calendar of the date field `label` and picks `date` (`YYYY-MM-DD`). */
export async function pickDate(page, label, date) {
  await tapButton(page, new RegExp(`^${label}, `));
  const calendar = page.getByRole('dialog', { name: label });
  const shownMonth = new Date(
    `1 ${await calendar.getByRole('radiogroup').getAttribute('aria-label')} UTC`,
  );
  const target = new Date(date);
  const monthOffset =
    (target.getUTCFullYear() - shownMonth.getUTCFullYear()) * 12 +
    target.getUTCMonth() -
    shownMonth.getUTCMonth();
  for (let step = 0; step < Math.abs(monthOffset); step += 1) {
    await tapButton(calendar, monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await chooseOption(calendar, formatDate(date, 'en'));
  await calendar.waitFor({ state: 'hidden' });
}
