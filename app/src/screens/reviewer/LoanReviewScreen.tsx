import { documentRoutes } from '@bekal/core/documents/routes';
import { termsSchema } from '@bekal/core/loans/inputs';
import { loanReviewRoutes, type ReviewedLoan } from '@bekal/core/loans/review-routes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { LoanStatusPill } from '@/components/loans/LoanStatusPill';
import { ScheduleSection } from '@/components/loans/ScheduleSection';
import { TermsFields } from '@/components/loans/TermsFields';
import { ReasonSheet } from '@/components/reviewer/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Card, RowCard } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useApiAction, useFileShare } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm } from '@/hooks/use-schema-form';
import type { ScreenProps } from '@/navigation/params';
import { showConfirmation } from '@/services/toast';

function DecisionCard({ loan }: { loan: ReviewedLoan }): ReactNode {
  const { t } = useTranslation('review');
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useSchemaForm(termsSchema, { defaultValues: loan.requestedTerms });
  const approval = useApiAction(loanReviewRoutes.approveLoan, {
    onSuccess: () => showConfirmation(t('loans.approved')),
    onError: form.showServerError,
  });
  const rejection = useApiAction(loanReviewRoutes.rejectLoan, {
    onSuccess: () => showConfirmation(t('loans.rejected')),
    onError: null,
  });
  const approve = form.handleSubmit((body) => approval.run({ params: { id: loan.id }, body }));
  return (
    <Card>
      <Section title={t('loans.terms')} />
      <TermsFields control={form.control} />
      <Row>
        <Button fills variant="danger" label={t('reject')} onPress={() => setIsRejecting(true)} />
        <Button
          fills
          label={t('loans.approve')}
          needsConnection
          isLoading={approval.isPending}
          onPress={() => void approve()}
        />
      </Row>
      <ReasonSheet
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        title={t('loans.rejectTitle')}
        confirmLabel={t('confirmRejection')}
        subjectId={loan.id}
        action={rejection}
      />
    </Card>
  );
}

export function LoanReviewScreen({ params }: ScreenProps<'LoanReview'>): ReactNode {
  const { t } = useTranslation(['review', 'loans', 'documents', 'common']);
  const { formatRupiah } = useFormat();
  const query = useApiQuery(loanReviewRoutes.getReviewedLoan, { params }, { savesOffline: false });
  const reviewStart = useApiAction(loanReviewRoutes.startLoanReview);
  const documentShare = useFileShare(documentRoutes.downloadDocument);
  const disburseLoan = useMoneyAction(loanReviewRoutes.disburseLoan, {
    onSuccess: () => showConfirmation(t('loans.disbursed')),
  });
  const loan = query.data;
  if (!loan) return <Screen title={t('loans.detailTitle')} query={query} />;

  const disburseButton = loan.status === 'funded' && (
    <Button
      label={t('loans.disburse')}
      needsConnection
      onPress={() =>
        disburseLoan(
          { params },
          t('loans.disburseSummary', { amount: loan.amount, businessName: loan.business.name }),
        )
      }
    />
  );
  const startButton = loan.status === 'submitted' && (
    <Button
      label={t('loans.startReview')}
      needsConnection
      isLoading={reviewStart.isPending}
      onPress={() => reviewStart.run({ params })}
    />
  );
  const stats = [
    {
      label: t('loans.score', { score: loan.score, grade: loan.grade }),
      value: t('common:months', { count: loan.tenor }),
    },
  ];
  return (
    <Screen title={loan.business.name} query={query} footer={startButton || disburseButton}>
      <Hero
        label={t(`loans:products.${loan.product}`)}
        amount={formatRupiah(loan.amount)}
        accessory={<LoanStatusPill status={loan.status} />}
        stats={stats}
      />
      <Section title={t('loans.documents')}>
        <RowCard>
          {loan.documents.map(({ id, kind, fileName }) => (
            <ListRow
              key={id}
              icon="document"
              tone="info"
              title={fileName}
              subtitle={t(`documents:kinds.${kind}`)}
              onPress={() => documentShare.run({ params: { id }, fileName })}
            />
          ))}
        </RowCard>
      </Section>
      {loan.status === 'review' && <DecisionCard loan={loan} />}
      <ScheduleSection installments={loan.installments} />
    </Screen>
  );
}
