import type { CreditScore } from '@bekal/core/score/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GRADE_TONES } from '@/components/loans/appearance';
import { Disc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/use-format';

export function ScoreHistoryRow({ score }: { score: CreditScore }): ReactNode {
  const { t } = useTranslation('score');
  const { formatDate } = useFormat();
  return (
    <ListRow
      leading={<Disc text={score.band} tone={GRADE_TONES[score.band]} />}
      title={formatDate(score.checkedAt)}
      subtitle={t(`sources.${score.source}`)}
      value={String(score.score)}
    />
  );
}
