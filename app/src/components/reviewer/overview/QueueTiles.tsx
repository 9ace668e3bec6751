import type { QueueSummaries, WorkQueue } from '@bekal/core/review-overview/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTextFit } from '@/components/ui/use-text-fit';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-palette';
import { openScreen } from '@/navigation/actions';
import { useIsConsole } from '../console/use-console';
import { formatElapsedTime } from '../queue/elapsed-time';

const TILES: { queue: WorkQueue; icon: IconName; tone: Tone }[] = [
  { queue: 'verifications', icon: 'id-card', tone: 'info' },
  { queue: 'applications', icon: 'document-text', tone: 'purple' },
  { queue: 'disbursement', icon: 'cash', tone: 'good' },
  { queue: 'overdue', icon: 'alert-circle', tone: 'waiting' },
  { queue: 'transfers', icon: 'swap-horizontal', tone: 'info' },
];

function openQueue(queue: WorkQueue): void {
  if (queue === 'verifications') openScreen('VerificationQueue');
  else if (queue === 'transfers') openScreen('TransferOperations');
  else openScreen('LoanQueue', { queue });
}

export function QueueTiles({ summaries }: { summaries: QueueSummaries }): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation('review');
  const { formatNumber } = useFormat();
  const phoneBasis = useTextFit().isLargeText ? '100%' : '40%';
  const flexBasis = useIsConsole() ? '16%' : phoneBasis;
  return (
    <Row wraps align="stretch">
      {TILES.map(({ queue, icon, tone }) => {
        const { itemCount, oldestQueuedAt } = summaries[queue];
        const label = t(`sections.${queue}`);
        const age = oldestQueuedAt
          ? t('overview.oldest', { duration: formatElapsedTime(oldestQueuedAt) })
          : t('overview.queueEmpty');
        return (
          <Touchable
            key={queue}
            label={`${label}, ${itemCount}, ${age}`}
            onPress={() => openQueue(queue)}
            style={[styles.tile, { flexBasis, backgroundColor: palette[`${tone}Tint`] }]}
          >
            <Row justify="space-between">
              <Text variant="amount">{formatNumber(itemCount)}</Text>
              <Icon name={icon} size={24} color={tone} />
            </Row>
            <Column gap="none">
              <Text variant="button">{label}</Text>
              <Text variant="caption" color="secondaryText">
                {age}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.tiny, padding: SPACING.card, borderRadius: RADII.card },
});
