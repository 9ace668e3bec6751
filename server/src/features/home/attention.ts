import { countDaysBetween, type CalendarDate } from '@bekal/core/dates/calendar';
import type { EmploymentOverview } from '@bekal/core/employment/schemas';
import type { AttentionItem } from '@bekal/core/home/routes';
import { REMINDER_LEAD_DAYS } from '@bekal/core/loans/limits';
import type { BorrowerSummary } from '@bekal/core/loans/schemas';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { Outlook } from '@bekal/core/reports/routes';

interface AttentionSources
  extends
    Pick<BorrowerSummary, 'nextInstallment' | 'offer'>,
    Pick<EmploymentOverview, 'invitations' | 'pendingAdvance'> {
  shortfall: Outlook['shortfall'];
  waitingRequestCount: number;
  latePrincipal: Rupiah;
}

/** Returns the most urgent thing that waits on the user. */
export function chooseAttentionItem(
  sources: AttentionSources,
  today: CalendarDate,
): AttentionItem | null {
  const { nextInstallment, offer, waitingRequestCount, shortfall, pendingAdvance, latePrincipal } =
    sources;
  const [invitation] = sources.invitations;
  if (nextInstallment && countDaysBetween(today, nextInstallment.dueDate) <= REMINDER_LEAD_DAYS) {
    return { type: 'installment', ...nextInstallment };
  }
  if (offer) return { type: 'offer', ...offer };
  if (waitingRequestCount > 0) return { type: 'advance_requests', count: waitingRequestCount };
  if (shortfall) return { type: 'shortfall', ...shortfall };
  if (invitation) return { type: 'invitation', businessName: invitation.businessName };
  if (pendingAdvance)
    return { type: 'pending_advance', id: pendingAdvance.id, amount: pendingAdvance.amount };
  if (latePrincipal > 0) return { type: 'late_fundings', amount: latePrincipal };
  return nextInstallment && { type: 'installment', ...nextInstallment };
}
