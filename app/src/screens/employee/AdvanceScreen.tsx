import { employmentRoutes } from '@bekal/core/employment/routes';
import type { AdvanceDetail } from '@bekal/core/employment/schemas';
import { PENDING_ADVANCE_STATUSES } from '@bekal/core/employment/status';
import { OVERDUE_LOAN_STATUSES } from '@bekal/core/loans/status';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdvanceFigures } from '@/components/employment/AdvanceFigures';
import { AdvanceProgress } from '@/components/employment/AdvanceProgress';
import { AdvanceResult } from '@/components/employment/AdvanceResult';
import { AdvanceStatusPill } from '@/components/employment/AdvanceRows';
import { RequestDecisionButtons, RequestLimitCard } from '@/components/employment/RequestDecision';
import { ADVANCE_POLL_INTERVAL_MS } from '@/components/employment/use-employment-overview';
import { WithdrawAdvanceButton } from '@/components/employment/WithdrawAdvanceButton';
import { Screen } from '@/components/layout/Screen';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { goBack, openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';

/** False for an advance that ended before disbursement, whose fees were never charged. */
function isPendingOrDisbursed({ status, dueDate }: AdvanceDetail): boolean {
  return PENDING_ADVANCE_STATUSES.includes(status) || dueDate !== null;
}

function AdvanceHero({ advance }: { advance: AdvanceDetail }): ReactNode {
  const { t } = useTranslation(['advances', 'common']);
  const { formatRupiah } = useFormat();
  const { status, employerView } = advance;
  const viewer = employerView ? 'employer' : 'employee';
  const overdueStatus = OVERDUE_LOAN_STATUSES.find(
    (candidate) => candidate === employerView?.loanStatus,
  );
  const stats = (['netAmount', 'totalAmount'] as const).map((name) => ({
    label: t(`figures.${viewer}.${name}`),
    value: formatRupiah(advance[name]),
  }));
  return (
    <Hero
      label={t('common:amount')}
      amount={formatRupiah(advance.amount)}
      accessory={
        overdueStatus ? (
          <LoanStatusPill status={overdueStatus} />
        ) : (
          <AdvanceStatusPill status={status} />
        )
      }
      stats={isPendingOrDisbursed(advance) ? stats : undefined}
    />
  );
}

function RelatedRecords({ advance }: { advance: AdvanceDetail }): ReactNode {
  const { t } = useTranslation(['advances', 'common']);
  const { id, employmentId, employeeName, businessName, note, employerView } = advance;
  return (
    <RowCard>
      {employerView ? (
        <ListRow
          icon="person"
          tone="purple"
          title={employeeName}
          subtitle={t('common:roles.employee')}
          onPress={() => openScreen('Employee', { id: employmentId })}
        />
      ) : (
        <ListRow
          icon="storefront"
          tone="purple"
          title={businessName}
          subtitle={t('detail.employer')}
        />
      )}
      {note !== null && <ListRow icon="chatbubble" title={t('detail.note')} subtitle={note} />}
      {employerView?.loanStatus && (
        <ListRow
          icon="document-text"
          tone="info"
          title={t('detail.loan')}
          subtitle={t('detail.loanHint')}
          onPress={() => openScreen('Loan', { id })}
        />
      )}
    </RowCard>
  );
}

/** The employer repays next, and the employee moves the money on. */
function DisbursedAdvanceButton({
  advance: { id, employerView },
}: {
  advance: AdvanceDetail;
}): ReactNode {
  const { t } = useTranslation('advances');
  return employerView ? (
    <Button
      label={t('detail.repay')}
      needsConnection
      onPress={() => openScreen('Repayment', { id })}
    />
  ) : (
    <Button label={t('detail.send')} onPress={() => openScreen('SendMoney')} />
  );
}

export function AdvanceScreen({ params }: ScreenProps<'Advance'>): ReactNode {
  const { t } = useTranslation(['advances', 'loans']);
  const [approvedAdvance, setApprovedAdvance] = useState<AdvanceDetail | null>(null);
  const query = useApiQuery(
    employmentRoutes.getAdvance,
    { params },
    {
      savesOffline: true,
      getPollInterval: ({ status }) =>
        PENDING_ADVANCE_STATUSES.includes(status) && ADVANCE_POLL_INTERVAL_MS,
    },
  );
  const advance = query.data;
  const title = t('loans:products.salary');
  if (approvedAdvance?.id === params.id)
    return <AdvanceResult advance={approvedAdvance} viewer="employer" onContinue={goBack} />;
  if (!advance) return <Screen title={title} query={query} />;

  const { status, employerView } = advance;
  const viewer = employerView ? 'employer' : 'employee';
  const request = status === 'requested' &&
    employerView && { advance, allowance: employerView.allowance };
  return (
    <Screen
      title={title}
      query={query}
      footer={
        request ? (
          <RequestDecisionButtons {...request} onApproved={setApprovedAdvance} />
        ) : (
          status === 'disbursed' && <DisbursedAdvanceButton advance={advance} />
        )
      }
    >
      <AdvanceHero advance={advance} />
      {request ? (
        <Notice tone="info" icon="time" message={t('explanations.employer.requested', advance)} />
      ) : (
        <AdvanceProgress advance={advance} viewer={viewer} />
      )}
      <RelatedRecords advance={advance} />
      {request && <RequestLimitCard {...request} />}
      {isPendingOrDisbursed(advance) && <AdvanceFigures quote={advance} viewer={viewer} />}
      {!employerView && PENDING_ADVANCE_STATUSES.includes(status) && (
        <WithdrawAdvanceButton advance={advance} />
      )}
    </Screen>
  );
}
