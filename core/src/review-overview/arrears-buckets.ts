/** Inclusive ranges of days past the due date of a loan's oldest unpaid installment. */
export const ARREARS_BUCKETS = [
  { minDaysLate: 1, maxDaysLate: 30 },
  { minDaysLate: 31, maxDaysLate: 60 },
  { minDaysLate: 61, maxDaysLate: 90 },
  { minDaysLate: 91, maxDaysLate: null },
] as const;
