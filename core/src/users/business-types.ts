export const BUSINESS_TYPES = [
  'retail',
  'food',
  'services',
  'manufacturing',
  'agriculture',
  'construction',
  'transport',
  'technology',
  'other',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];
