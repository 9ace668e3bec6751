// The model imports nothing from the product, so that a defect cannot be on both sides of a comparison.

export const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const JAKARTA_OFFSET_MS = 7 * HOUR_MS;

function formatDate(epochMs: number) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function getLocalDate(instant: string) {
  return formatDate(Date.parse(instant) + JAKARTA_OFFSET_MS);
}

export function createInstant(date: string, localHour: number) {
  return new Date(Date.parse(date) + localHour * HOUR_MS - JAKARTA_OFFSET_MS).toISOString();
}

export function addDays(date: string, dayCount: number) {
  return formatDate(Date.parse(date) + dayCount * DAY_MS);
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number) {
  const [year, month, day] = date.split('-').map(Number);
  const monthIndex = month - 1 + monthCount;
  return formatDate(Math.min(Date.UTC(year, monthIndex, day), Date.UTC(year, monthIndex + 1, 0)));
}
