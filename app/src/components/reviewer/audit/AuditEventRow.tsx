import type { AuditAction, AuditEvent } from '@bekal/core/audit/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { preventWrapping } from '@/i18n/wrapping';
import { describeAuditDetails } from './audit-details';

const ACTION_APPEARANCE: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  reviewer_added: { icon: 'person-add', tone: 'purple' },
  reviewer_removed: { icon: 'person-remove', tone: 'purple' },
  verification_viewed: { icon: 'eye', tone: 'neutral' },
  verification_approved: { icon: 'id-card', tone: 'good' },
  verification_rejected: { icon: 'id-card', tone: 'bad' },
  document_viewed: { icon: 'eye', tone: 'neutral' },
  loan_review_started: { icon: 'document-text', tone: 'info' },
  loan_approved: { icon: 'checkmark-circle', tone: 'good' },
  loan_rejected: { icon: 'close-circle', tone: 'bad' },
  loan_cancelled: { icon: 'stop-circle', tone: 'bad' },
  loan_disbursed: { icon: 'cash', tone: 'good' },
  loan_marked_late: { icon: 'time', tone: 'waiting' },
  loan_late_mark_lifted: { icon: 'arrow-undo', tone: 'info' },
  loan_marked_defaulted: { icon: 'alert-circle', tone: 'bad' },
  transfer_settled: { icon: 'swap-horizontal', tone: 'good' },
  transfer_refunded: { icon: 'arrow-undo', tone: 'waiting' },
  operator_movement_recorded: { icon: 'business', tone: 'purple' },
  gold_price_published: { icon: 'diamond', tone: 'waiting' },
  bond_offering_published: { icon: 'ribbon', tone: 'info' },
  bond_offering_allotted: { icon: 'ribbon', tone: 'good' },
  bond_offering_cancelled: { icon: 'ribbon', tone: 'bad' },
};

interface AuditEventRowProps {
  event: AuditEvent;
  showsSubject: boolean;
  /** Puts the actor and the time in a column of their own. */
  isWide?: boolean;
  onPress?: () => void;
}

export function AuditEventRow({
  event,
  showsSubject,
  isWide,
  onPress,
}: AuditEventRowProps): ReactNode {
  const { t } = useTranslation(['audit', 'common']);
  const { formatDateTime } = useFormat();
  const details = describeAuditDetails(event);
  const summary = [showsSubject && event.subjectName, ...details].filter(Boolean).join(' · ');
  const actor = event.actorEmail ?? t('operatorCommand');
  const time = preventWrapping(formatDateTime(event.at));
  const rowProps = {
    ...ACTION_APPEARANCE[event.action],
    title: t(`actions.${event.action}`),
    onPress,
  };
  if (!isWide) return <ListRow {...rowProps} subtitle={`${summary}\n${actor} · ${time}`.trim()} />;
  return (
    <Row>
      <Column fills>
        <ListRow
          {...rowProps}
          subtitle={summary}
          value={onPress && t('common:open')}
          valueColor="good"
        />
      </Column>
      <Column gap="none" style={styles.actor}>
        <Text align="right">{actor}</Text>
        <Text variant="caption" color="secondaryText" align="right">
          {time}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ actor: { width: 220 } });
