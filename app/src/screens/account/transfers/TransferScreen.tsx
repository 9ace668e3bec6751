import { addMilliseconds, SECOND_MS } from '@bekal/core/dates/calendar';
import type { TransferTermsInput } from '@bekal/core/transfers/inputs';
import { transferRoutes } from '@bekal/core/transfers/routes';
import { chooseRail } from '@bekal/core/transfers/schedule';
import type { Transfer } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ReceiptCard, ReceiptHeader } from '@/components/transfers/ReceiptCard';
import { ScheduledTransferActions } from '@/components/transfers/ScheduledTransferActions';
import { createMonthlySchedule } from '@/components/transfers/schedule-defaults';
import { ArrivalRow, RepeatRow } from '@/components/transfers/TimingRows';
import { saveTermsDraft } from '@/components/transfers/transfer-draft';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/use-account';
import { useFileShare } from '@/hooks/use-api-action';
import { useApiQuery } from '@/hooks/use-api-query';
import { useFormat } from '@/hooks/use-format';
import { goBack, openScreen } from '@/navigation/actions';
import type { ScreenProps } from '@/navigation/params';
import { getServerNow } from '@/store/connection';

const FAST_POLL_DURATION_MS = 30 * SECOND_MS;
const FAST_POLL_INTERVAL_MS = 700;
const SLOW_POLL_INTERVAL_MS = 5 * SECOND_MS;

function getPollInterval({ status, effectiveAt }: Transfer): number | false {
  if (status === 'scheduled') return SLOW_POLL_INTERVAL_MS;
  if (status !== 'processing') return false;
  const isRecent = addMilliseconds(effectiveAt, FAST_POLL_DURATION_MS) > getServerNow();
  return isRecent ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
}

function FollowUpActions({ transfer }: { transfer: Transfer }): ReactNode {
  const { t } = useTranslation('transfers');
  const { payeeId, amount, note, status, recurrence } = transfer;

  function openCopy(schedule?: Partial<TransferTermsInput>): void {
    saveTermsDraft(payeeId, { amount, note, ...schedule });
    openScreen('SendToPayee', { id: payeeId, mode: schedule ? 'full' : 'quick' });
  }

  if (status === 'scheduled') return <Notice message={t('review.takenLater')} />;
  if (status === 'processing')
    return <Notice tone="info" message={t(`receipt.waiting.${chooseRail(amount)}`)} />;
  return (
    <RowCard>
      {recurrence !== 'none' && (
        <ListRow
          icon="calendar"
          tone="purple"
          title={t('receipt.series.title')}
          subtitle={t('receipt.series.message')}
          onPress={() => openScreen('ScheduledTransfers')}
        />
      )}
      {recurrence === 'none' && status === 'done' && (
        <ListRow
          icon="repeat"
          tone="purple"
          title={t('receipt.monthly.title')}
          subtitle={t('receipt.monthly.message')}
          onPress={() => openCopy(createMonthlySchedule(transfer.effectiveAt))}
        />
      )}
      <ListRow
        icon="paper-plane"
        tone="info"
        title={t('receipt.again.title')}
        subtitle={t('receipt.again.message')}
        onPress={() => openCopy()}
      />
    </RowCard>
  );
}

function ReceiptActions({ transfer: { id, reference } }: { transfer: Transfer }): ReactNode {
  const { t } = useTranslation(['transfers', 'common']);
  const share = useFileShare(transferRoutes.downloadTransferReceipt);
  return (
    <Row>
      <Button
        label={t('receipt.share')}
        icon="share-outline"
        variant="outline"
        fills
        needsConnection
        isLoading={share.isPending}
        onPress={() =>
          share.run({ params: { id }, fileName: t('receipt.fileName', { reference }) })
        }
      />
      <Button label={t('common:done')} fills onPress={goBack} />
    </Row>
  );
}

export function TransferScreen({ params }: ScreenProps<'Transfer'>): ReactNode {
  const { t } = useTranslation(['transfers', 'money']);
  const { formatRupiah } = useFormat();
  const senderName = useAccount().data?.holderName;
  const query = useApiQuery(
    transferRoutes.getTransfer,
    { params },
    { savesOffline: true, getPollInterval },
  );
  const transfer = query.data;
  if (!transfer) return <Screen title={t('receipt.title')} query={query} />;

  const { status, amount, effectiveAt, balanceAfter } = transfer;
  const isScheduled = status === 'scheduled';
  const isAwaitingRtgs = (isScheduled || status === 'processing') && chooseRail(amount) === 'rtgs';
  return (
    <Screen
      title={isScheduled ? t('receipt.scheduledTitle') : t('receipt.title')}
      query={query}
      footer={
        isScheduled ? (
          <ScheduledTransferActions transfer={transfer} />
        ) : (
          <ReceiptActions transfer={transfer} />
        )
      }
    >
      <ReceiptHeader transfer={transfer} />
      <ReceiptCard transfer={transfer} senderName={senderName}>
        {isScheduled && <RepeatRow {...transfer} />}
        {isAwaitingRtgs && <ArrivalRow amount={amount} sendsAt={effectiveAt} />}
        {balanceAfter !== null && status !== 'failed' && (
          <DetailRow label={t('money:balanceAfter')} value={formatRupiah(balanceAfter)} />
        )}
      </ReceiptCard>
      <FollowUpActions transfer={transfer} />
    </Screen>
  );
}
