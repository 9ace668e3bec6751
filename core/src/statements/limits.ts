export const MAX_STATEMENT_ROWS = 100_000;
export const MAX_STATEMENT_PAGES = 300;
/** Bounds the work of merging one business's recent statements. */
export const MAX_COMBINED_ROWS = 250_000;

/** How many months of statements a review and a full score need. */
export const EXPECTED_MONTH_COUNT = 6;
