import type { AdvanceDetail } from '@bekal/core/employment/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useFormat } from '@/hooks/use-format';
import { AdvanceFigures, type AdvanceViewer } from './AdvanceFigures';
import { AdvanceProgress } from './AdvanceProgress';

interface AdvanceResultProps {
  advance: AdvanceDetail;
  viewer: AdvanceViewer;
  onContinue: () => void;
}

/** The result of the employee's request or of the employer's approval. */
export function AdvanceResult({ advance, viewer, onContinue }: AdvanceResultProps): ReactNode {
  const { t } = useTranslation(['advances', 'loans']);
  const { formatDateTime, formatRupiah } = useFormat();
  return (
    <Screen
      title={t('loans:products.salary')}
      footer={<Button label={t(`result.${viewer}.continue`)} onPress={onContinue} />}
    >
      <ResultHeader
        title={t(`result.${viewer}.title`)}
        amount={formatRupiah(advance.amount)}
        caption={formatDateTime(advance.approvedAt ?? advance.requestedAt)}
      />
      <AdvanceProgress advance={advance} viewer={viewer} />
      <AdvanceFigures quote={advance} viewer={viewer} />
    </Screen>
  );
}
