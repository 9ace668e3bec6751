export const MIN_LINK_AMOUNT = 10_000;
/** Bank Indonesia's limit for one QRIS payment. */
export const MAX_QRIS_AMOUNT = 10_000_000;
export const MAX_LINK_DESCRIPTION_LENGTH = 300;
/** The period that the "collected" total covers. */
export const COLLECTED_PERIOD_DAYS = 30;
