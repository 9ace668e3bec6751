import { roundToRupiah } from '@bekal/core/money/rupiah';
import { statementRoutes } from '@bekal/core/statements/routes';
import type { Statement, StatementSummary } from '@bekal/core/statements/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Inset } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Disc } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useApiAction } from '@/hooks/use-api-action';
import { useFormat } from '@/hooks/use-format';
import { PasswordSheet } from './PasswordSheet';

function StatementTotals({ summary }: { summary: StatementSummary }): ReactNode {
  const { t } = useTranslation('statements');
  const { formatRupiah } = useFormat();
  const { totalIn, totalOut, balanceBreak } = summary;
  return (
    <>
      <Inset>
        <DetailRow
          label={t('moneyIn')}
          value={formatRupiah(roundToRupiah(totalIn))}
          valueColor="good"
        />
        <DetailRow label={t('moneyOut')} value={formatRupiah(roundToRupiah(totalOut))} />
      </Inset>
      {balanceBreak && (
        <Notice
          tone="waiting"
          title={t('review.balanceBroken')}
          message={t('balanceBreak', balanceBreak)}
        />
      )}
    </>
  );
}

function ReadButton({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('statements');
  const reading = useApiAction(statementRoutes.readStatement);
  return (
    <Button
      label={t('readAgain')}
      variant="outline"
      isCompact
      needsConnection
      isLoading={reading.isPending}
      onPress={() => reading.run({ params: { id }, body: {} })}
    />
  );
}

interface StatementCardProps {
  /** Without `summary` and `problem` while its result has not been fetched. */
  statement: Pick<Statement, 'id' | 'fileName'> & Partial<Statement>;
  onRemove?: () => void;
}

/** For the owner: what was read from one file, or why nothing was and what to do about it. */
export function StatementCard({ statement, onRemove }: StatementCardProps): ReactNode {
  const { t } = useTranslation(['statements', 'documents']);
  const { formatRefusal } = useFormat();
  const [isPasswordOpen, setIsPasswordOpen] = useState(false);
  const { id, fileName, summary, problem } = statement;
  const isLocked =
    problem?.code === 'statement_password_required' ||
    problem?.code === 'statement_password_incorrect';
  const isUnread = summary === null;
  const isRetryable = isUnread && (!problem || problem.code === 'statement_too_complex');
  const unreadCaption = t(problem ? 'keptForReviewer' : 'unread');
  const readCaption = summary ? t('period', summary) : t('documents:uploaded');
  return (
    <Card>
      <Row>
        <Disc
          icon={isLocked ? 'lock-closed' : 'document-text'}
          tone={isUnread ? 'waiting' : 'good'}
        />
        <Column fills gap="none">
          <Text variant="strong" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="caption" color="secondaryText">
            {isUnread ? unreadCaption : readCaption}
          </Text>
        </Column>
        {onRemove && (
          <IconButton
            label={t('documents:remove', { fileName })}
            icon="trash-outline"
            needsConnection
            onPress={onRemove}
          />
        )}
      </Row>
      {summary && <StatementTotals summary={summary} />}
      {problem && <Notice tone="waiting" message={formatRefusal(problem)} />}
      {isRetryable && <ReadButton id={id} />}
      {isLocked && (
        <Button
          label={t('password.enter')}
          variant="outline"
          isCompact
          onPress={() => setIsPasswordOpen(true)}
        />
      )}
      <PasswordSheet
        statement={statement}
        isOpen={isPasswordOpen}
        onClose={() => setIsPasswordOpen(false)}
      />
    </Card>
  );
}
