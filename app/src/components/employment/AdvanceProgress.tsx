import type { AdvanceDetail } from '@bekal/core/employment/schemas';
import type { LoanAction } from '@bekal/core/loans/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Disc } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Milestones } from '@/components/ui/Milestones';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import type { AdvanceViewer } from './AdvanceFigures';
import { ADVANCE_APPEARANCE } from './appearance';

interface AdvanceProgressProps {
  advance: AdvanceDetail;
  viewer: AdvanceViewer;
}

function AdvanceMilestones({ advance }: Pick<AdvanceProgressProps, 'advance'>): ReactNode {
  const { t } = useTranslation('advances');
  const { formatShortDate } = useFormat();
  const findEventTime = (action: LoanAction): string | undefined =>
    advance.events.find((event) => event.action === action)?.at;
  const steps = [
    ['requested', advance.requestedAt],
    ['approved', advance.approvedAt],
    ['reviewed', findEventTime('list')],
    ['funded', findEventTime('fill')],
    ['disbursed', findEventTime('disburse')],
  ] as const;
  return (
    <Milestones
      milestones={steps.map(([name, reachedAt]) => ({
        label: t(`milestones.${name}`),
        reachedOn: reachedAt ? formatShortDate(reachedAt) : undefined,
      }))}
    />
  );
}

/** The steps that an advance has passed, and what it waits on or why it ended. */
export function AdvanceProgress({ advance, viewer }: AdvanceProgressProps): ReactNode {
  const { t } = useTranslation('advances');
  const { status, cancelCause } = advance;
  const figures = { ...advance, cause: cancelCause && t(`cancelCauses.${cancelCause}`) };
  return (
    <Card>
      <AdvanceMilestones advance={advance} />
      <Divider />
      <Row align="flex-start">
        <Disc {...ADVANCE_APPEARANCE[status]} />
        <Column fills gap="none" aria-live="polite">
          <Text variant="strong">{t(`headings.${status}`)}</Text>
          <Text variant="caption" color="secondaryText">
            {t(`explanations.${viewer}.${status}`, figures)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
