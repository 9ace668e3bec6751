import type { LoanQueue } from '@bekal/core/loans/review-routes';
import type { WorkQueue } from '@bekal/core/review-overview/routes';
import type { IconName } from '@/components/ui/Icon';
import type { reviewText } from '@/i18n/text/review';
import type { ScreenName } from '@/navigation/params';
import { PASSIVE_LOAN_QUEUES } from '../queue/loan-queues';

export interface SidebarItem {
  labelKey: keyof typeof reviewText.en.sections;
  icon: IconName;
  screen: ScreenName;
  /** The screens under `screen`, on which this item stays marked. */
  detailScreens?: ScreenName[];
  /** The queues of `LoanQueue` that this item stands for. It opens the first. */
  loanQueues?: LoanQueue[];
  countedQueue?: WorkQueue;
}

function createLoanQueueItem(queue: LoanQueue & WorkQueue, icon: IconName): SidebarItem {
  return { labelKey: queue, icon, screen: 'LoanQueue', loanQueues: [queue], countedQueue: queue };
}

export const WORK_ITEMS: SidebarItem[] = [
  { labelKey: 'overview', icon: 'grid', screen: 'ReviewOverview' },
  {
    labelKey: 'verifications',
    icon: 'id-card',
    screen: 'VerificationQueue',
    detailScreens: ['VerificationReview'],
    countedQueue: 'verifications',
  },
  createLoanQueueItem('applications', 'document-text'),
  createLoanQueueItem('disbursement', 'cash'),
  createLoanQueueItem('overdue', 'alert-circle'),
  { labelKey: 'otherLoans', icon: 'albums', screen: 'LoanQueue', loanQueues: PASSIVE_LOAN_QUEUES },
  {
    labelKey: 'transfers',
    icon: 'swap-horizontal',
    screen: 'TransferOperations',
    detailScreens: ['TransferReview', 'BankChecks'],
    countedQueue: 'transfers',
  },
  { labelKey: 'gold', icon: 'diamond', screen: 'GoldOperations' },
  {
    labelKey: 'bonds',
    icon: 'ribbon',
    screen: 'BondOperations',
    detailScreens: ['NewBondOffering', 'BondOfferingReview'],
  },
  { labelKey: 'audit', icon: 'list', screen: 'AuditTrail' },
];

export const ACCOUNT_ITEMS: SidebarItem[] = [
  { labelKey: 'inbox', icon: 'notifications', screen: 'Inbox' },
  { labelKey: 'profile', icon: 'person', screen: 'Profile' },
];

export const SIDEBAR_ITEMS = [...WORK_ITEMS, ...ACCOUNT_ITEMS];
