export const CUSTOMER_ROLES = ['business', 'investor', 'employee'] as const;
export type CustomerRole = (typeof CUSTOMER_ROLES)[number];

export const ROLES = [...CUSTOMER_ROLES, 'reviewer'] as const;
export type Role = (typeof ROLES)[number];
