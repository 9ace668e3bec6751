import { CUSTOMER_ROLES, ROLES, type Role } from '../users/roles';

/** Who may call a route. */
export type Access =
  | { type: 'public' }
  /** Any signed-in user, including one who has not chosen a role yet. */
  | { type: 'session' }
  | { type: 'role'; roles: readonly Role[]; requiresVerification: boolean };

export const ACCESS = {
  public: { type: 'public' },
  signedIn: { type: 'session' },
  customer: { type: 'role', roles: CUSTOMER_ROLES, requiresVerification: false },
  verifiedUser: { type: 'role', roles: ROLES, requiresVerification: true },
  verifiedCustomer: { type: 'role', roles: CUSTOMER_ROLES, requiresVerification: true },
  verifiedBusiness: { type: 'role', roles: ['business'], requiresVerification: true },
  /** Business owners can invest too. */
  verifiedInvestor: { type: 'role', roles: ['investor', 'business'], requiresVerification: true },
  reviewer: { type: 'role', roles: ['reviewer'], requiresVerification: false },
} as const satisfies Record<string, Access>;
