import { resolveTerms, simulateLoan } from '@bekal/core/loans/simulation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoanAnswers } from '@/components/loans/LoanAnswers';
import { FeeBreakdown, InstallmentHero } from '@/components/loans/SimulationFigures';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { listApplicationDocuments } from '@/services/loan-application';
import { omitUnusedAnswers, type StepProps } from './use-application-form';

export function ReviewStep({ form, onEdit }: StepProps & { onEdit: () => void }): ReactNode {
  const { t } = useTranslation(['borrowing', 'loans', 'documents']);
  const application = omitUnusedAnswers(form.getValues());
  const simulation = simulateLoan({ ...application, ...resolveTerms(application) });
  const statements = listApplicationDocuments(application.docs).filter(
    ({ kind }) => kind === 'statement',
  );
  return (
    <>
      <InstallmentHero simulation={simulation} />
      <Notice tone="info" message={t('application.estimate')} />
      <Card>
        <Section
          title={t(`loans:products.${application.product}`)}
          action={{ label: t('application.edit'), onPress: onEdit }}
        />
        <LoanAnswers answers={application} />
        <DetailRow
          label={t('documents:statement.label')}
          value={t('application.fileCount', { count: statements.length })}
        />
      </Card>
      <Card>
        <Section title={t('simulator.received')} />
        <FeeBreakdown simulation={simulation} />
      </Card>
    </>
  );
}
