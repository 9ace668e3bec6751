import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates/calendar';

export const TRANSFER_FEE = 0;
export const MIN_TRANSFER_AMOUNT = 10_000;
export const MAX_TRANSFER_AMOUNT = 500_000_000;
/** The BI-FAST limit. A larger amount goes by RTGS. */
export const MAX_INSTANT_AMOUNT = 250_000_000;
export const MAX_NOTE_LENGTH = 140;

/** How long a name lookup stays valid for new transfers. */
export const PAYEE_CONFIRMATION_LIFETIME_MS = 30 * DAY_MS;
export const DUPLICATE_WINDOW_MS = DAY_MS;
export const SCHEDULE_OUTLOOK_DAYS = 30;

/** A transfer that is still processing after this long enters the reviewers' queue. */
export const UNRESOLVED_AFTER_MS = HOUR_MS;
/** A reviewer's decision needs a bank call that is at most this old. */
export const BANK_STATE_LIFETIME_MS = 10 * MINUTE_MS;
