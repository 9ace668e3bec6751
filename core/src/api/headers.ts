/** Request header of every `money` route: a UUID that the client generates once per action. */
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** Response header with the server's clock in ISO 8601. The app derives "now" from it. */
export const SERVER_TIME_HEADER = 'x-server-time';
