export const MAX_CARD_BALANCE = 100_000_000;
/** Deleted cards do not count. */
export const MAX_CARD_COUNT = 50;
export const MAX_CARD_LABEL_LENGTH = 40;
export const CARD_VALIDITY_MONTHS = 36;
/** This many wrong expiry dates or security codes in a row freeze a card. */
export const MAX_WRONG_GUESSES = 3;
