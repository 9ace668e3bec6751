import { MINUTE_MS } from '../dates/calendar';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const MAX_CODE_ATTEMPTS = 5;
