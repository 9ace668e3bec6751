import type { NewsAction, PositionDetail } from '@bekal/core/funding/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const NEWS_APPEARANCE: Record<NewsAction, { icon: IconName; tone: Tone }> = {
  list: { icon: 'megaphone', tone: 'neutral' },
  fill: { icon: 'people', tone: 'info' },
  disburse: { icon: 'paper-plane', tone: 'info' },
  mark_late: { icon: 'time', tone: 'waiting' },
  cure: { icon: 'refresh', tone: 'good' },
  mark_defaulted: { icon: 'alert-circle', tone: 'bad' },
  settle: { icon: 'checkmark-done', tone: 'good' },
  cancel: { icon: 'arrow-undo', tone: 'neutral' },
};

export function LoanNewsSection({ news }: Pick<PositionDetail, 'news'>): ReactNode {
  const { t } = useTranslation('portfolio');
  const { formatDateTime } = useFormat();
  return (
    <Section title={t('news.title')}>
      <RowCard>
        {news.map(({ action, at }) => (
          <ListRow
            key={action + at}
            {...NEWS_APPEARANCE[action]}
            title={t(`news.${action}`)}
            subtitle={formatDateTime(at)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
