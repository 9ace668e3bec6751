import type { Feature } from './feature';
import { accountsFeature } from './features/accounts/feature';
import { auditFeature } from './features/audit/feature';
import { authFeature } from './features/auth/feature';
import { autoFundingFeature } from './features/auto-funding/feature';
import { bondsFeature } from './features/bonds/feature';
import { cardsFeature } from './features/cards/feature';
import { documentsFeature } from './features/documents/feature';
import { employmentFeature } from './features/employment/feature';
import { goldFeature } from './features/gold/feature';
import { homeFeature } from './features/home/feature';
import { incomingPaymentsFeature } from './features/incoming-payments/feature';
import { createLedgerCheckFeature } from './features/ledger-check/feature';
import { loanReviewFeature } from './features/loan-review/feature';
import { loansFeature } from './features/loans/feature';
import { marketplaceFeature } from './features/marketplace/feature';
import { messagesFeature } from './features/messages/feature';
import { notificationsFeature } from './features/notifications/feature';
import { operatorFeature } from './features/operator/feature';
import { paymentLinksFeature } from './features/payment-links/feature';
import { pinFeature } from './features/pin/feature';
import { portfolioFeature } from './features/portfolio/feature';
import { reportsFeature } from './features/reports/feature';
import { reviewOverviewFeature } from './features/review-overview/feature';
import { scoreFeature } from './features/score/feature';
import { statementsFeature } from './features/statements/feature';
import { transfersFeature } from './features/transfers/feature';
import { treasuryFeature } from './features/treasury/feature';
import { usersFeature } from './features/users/feature';
import { verificationFeature } from './features/verification/feature';
import { BASE_LEDGER_CHECKS, type LedgerCheck } from './ledger/checks';

const DOMAIN_FEATURES: Feature[] = [
  accountsFeature,
  auditFeature,
  authFeature,
  documentsFeature,
  incomingPaymentsFeature,
  loanReviewFeature,
  loansFeature,
  marketplaceFeature,
  notificationsFeature,
  operatorFeature,
  pinFeature,
  usersFeature,
  verificationFeature,
  reviewOverviewFeature,
  employmentFeature,
  transfersFeature,
  treasuryFeature,
  statementsFeature,
  scoreFeature,
  cardsFeature,
  paymentLinksFeature,
  autoFundingFeature,
  portfolioFeature,
  goldFeature,
  bondsFeature,
  reportsFeature,
  homeFeature,
];

export const LEDGER_CHECKS: LedgerCheck[] = [
  ...BASE_LEDGER_CHECKS,
  ...DOMAIN_FEATURES.flatMap((feature) => feature.ledgerChecks ?? []),
];

/** Sweeps run in this order, so messages come last and deliver what the others enqueue. */
export const FEATURES: Feature[] = [
  ...DOMAIN_FEATURES,
  createLedgerCheckFeature(LEDGER_CHECKS),
  messagesFeature,
];
