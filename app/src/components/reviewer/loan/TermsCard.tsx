import { MIN_TARGET_YIELD } from '@bekal/core/auto-funding/limits';
import type { ReviewedLoan } from '@bekal/core/loans/review-routes';
import type { LoanSimulation, LoanTerms } from '@bekal/core/loans/simulation';
import { UNDECIDED_LOAN_STATUSES } from '@bekal/core/loans/status';
import { ExactDecimal } from '@bekal/core/money/decimal';
import { roundToRupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FEE_NAMES, RATE_NAMES, TermsFields } from '@/components/loans/TermsFields';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFormat } from '@/hooks/use-format';
import type { TermsForm } from './use-terms-form';

function FixedTerms({ terms }: { terms: LoanTerms }): ReactNode {
  const { t } = useTranslation('loans');
  const { formatPercent, formatRupiah } = useFormat();
  return (
    <>
      {RATE_NAMES.map((name) => (
        <DetailRow key={name} label={t(`terms.${name}`)} value={formatPercent(terms[name])} />
      ))}
      {FEE_NAMES.map((name) => (
        <DetailRow key={name} label={t(`terms.${name}`)} value={formatRupiah(terms[name])} />
      ))}
    </>
  );
}

function TermsFigures({ simulation }: { simulation: LoanSimulation }): ReactNode {
  const { t } = useTranslation(['review', 'loans']);
  const { formatRupiah } = useFormat();
  const { monthlyInstallment, netReceived, investorYield, yearlyCost } = simulation;
  return (
    <>
      <DetailRow
        label={t('loan.terms.installment')}
        value={formatRupiah(roundToRupiah(monthlyInstallment))}
      />
      <DetailRow
        label={t('loans:figures.netReceived')}
        value={formatRupiah(roundToRupiah(netReceived))}
      />
      {yearlyCost !== null && (
        <DetailRow
          label={t('loan.terms.yearlyCost')}
          value={t('loans:figures.perYear', { rate: yearlyCost })}
        />
      )}
      <DetailRow
        label={t('loans:figures.investorYield')}
        value={t('loans:figures.perYear', { rate: investorYield })}
      />
    </>
  );
}

export function TermsCard({
  loan,
  terms: { form, isEditable, simulation },
}: {
  loan: ReviewedLoan;
  terms: TermsForm;
}): ReactNode {
  const { t } = useTranslation('review');
  const isUndecided = UNDECIDED_LOAN_STATUSES.includes(loan.status);
  const isYieldLow = simulation && new ExactDecimal(simulation.investorYield).lt(MIN_TARGET_YIELD);
  return (
    <Card>
      <Section
        title={t(loan.approvedBy || isEditable ? 'loan.terms.title' : 'loan.terms.requestedTitle')}
      />
      {isEditable ? <TermsFields control={form.control} /> : <FixedTerms terms={loan} />}
      <Divider />
      {simulation ? (
        <TermsFigures simulation={simulation} />
      ) : (
        <Notice message={t('loan.terms.incomplete')} />
      )}
      {isUndecided && isYieldLow && (
        <Notice tone="waiting" message={t('loan.terms.lowYield', { minYield: MIN_TARGET_YIELD })} />
      )}
      {isUndecided && loan.product === 'salary' && (
        <Notice icon="lock-closed" message={t('loan.terms.fixed')} />
      )}
    </Card>
  );
}
