import { SECOND_MS } from '@bekal/core/dates/calendar';
import type { ReviewedTransfer } from '@bekal/core/transfers/review-routes';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { chooseRail } from '@bekal/core/transfers/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ReceiptCard, ReceiptHeader } from '@/components/transfers/ReceiptCard';
import { Button } from '@/components/ui/Button';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useApiAction } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import type { ScreenProps } from '@/navigation/params';
import { DecisionButton } from './DecisionButton';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

function renderDecisions(transfer: ReviewedTransfer): ReactNode {
  if (transfer.status !== 'processing' && transfer.status !== 'done') return null;
  const actions =
    transfer.status === 'done' ? (['return'] as const) : (['refund', 'settle'] as const);
  return (
    <Row>
      {actions.map((action) => (
        <DecisionButton key={action} action={action} transfer={transfer} />
      ))}
    </Row>
  );
}

export function TransferReviewScreen({ params }: ScreenProps<'TransferReview'>): ReactNode {
  const { t } = useTranslation('transferOperations');
  const { formatDateTime, formatNumber } = useFormat();
  const recheck = useApiAction(transferRoutes.recheckTransfer);
  const query = useApiQuery(
    transferRoutes.getReviewedTransfer,
    { params },
    {
      savesOffline: false,
      getPollInterval: ({ status }) => status === 'processing' && POLL_INTERVAL_MS,
    },
  );
  const transfer = query.data;
  if (!transfer) return <Screen title={t('review.title')} query={query} />;

  const { bankState, bankStateAt, bankReference } = transfer;
  return (
    <Screen title={t('review.title')} query={query} footer={renderDecisions(transfer)}>
      <ReceiptHeader transfer={transfer} />
      {bankState && (
        <Notice
          tone={bankState === 'pending' ? 'info' : 'waiting'}
          title={t(`bankStates.${bankState}.title`)}
          message={t(`bankStates.${bankState}.message`)}
        />
      )}
      <ReceiptCard transfer={transfer} senderName={transfer.senderName}>
        {bankReference !== null && (
          <DetailRow label={t('review.bankReference')} value={bankReference} />
        )}
        <DetailRow
          label={t('review.rail')}
          value={t(`review.rails.${chooseRail(transfer.amount)}`)}
        />
        <DetailRow label={t('review.sendCount')} value={formatNumber(transfer.sendCount)} />
        {bankStateAt !== null && (
          <DetailRow label={t('review.lastAsked')} value={formatDateTime(bankStateAt)} />
        )}
        {transfer.status === 'processing' && (
          <Button
            label={t('review.recheck')}
            icon="refresh"
            variant="outline"
            isCompact
            needsConnection
            isLoading={recheck.isPending}
            onPress={() => recheck.run({ params })}
          />
        )}
      </ReceiptCard>
    </Screen>
  );
}
