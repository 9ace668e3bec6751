/** The percentage of the monthly salary that pending and unpaid advances may add up to. */
export const MAX_ADVANCE_RATE = '50';
/** The lowest salary whose limit covers the smallest advance. */
export const MIN_MONTHLY_SALARY = 200_000;
export const ADVANCE_REQUEST_TIMEOUT_DAYS = 7;
