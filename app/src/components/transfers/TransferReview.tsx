import type { Rupiah } from '@bekal/core/money/rupiah';
import type { TransferTermsInput } from '@bekal/core/transfers/inputs';
import { MAX_INSTANT_AMOUNT, TRANSFER_FEE } from '@bekal/core/transfers/limits';
import { findDuplicateTransfer } from '@bekal/core/transfers/rules';
import { chooseRail } from '@bekal/core/transfers/schedule';
import type { Transfer } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { useFormat } from '@/hooks/use-format';
import { getServerNow } from '@/store/connection';
import { ArrivalRow, RepeatRow } from './TimingRows';

interface ReviewProps {
  /** `amount` is 0 until one has been entered. */
  terms: TransferTermsInput;
  balance: Rupiah;
}

export function ReviewRows({ terms, balance }: ReviewProps): ReactNode {
  const { t } = useTranslation('transfers');
  const { formatRupiah, formatDateTime } = useFormat();
  const { amount, scheduledAt, note = '' } = terms;
  return (
    <>
      <DetailRow label={t('fields.fee')} value={formatRupiah(TRANSFER_FEE)} valueColor="good" />
      {note.trim() !== '' && <DetailRow label={t('fields.note')} value={note} />}
      <DetailRow
        label={t('fields.when')}
        value={scheduledAt ? formatDateTime(scheduledAt) : t('now')}
      />
      <RepeatRow {...terms} />
      <ArrivalRow amount={amount} sendsAt={scheduledAt ?? getServerNow()} />
      {scheduledAt ? (
        <DetailRow label={t('fields.balanceNow')} value={formatRupiah(balance)} />
      ) : (
        <BalanceAfter balance={balance} amount={amount} />
      )}
    </>
  );
}

export function ReviewNotices({ terms: { amount, scheduledAt }, balance }: ReviewProps): ReactNode {
  const { t } = useTranslation('transfers');
  return (
    <>
      {chooseRail(amount) === 'rtgs' && (
        <Notice tone="info" message={t('review.rtgs', { limit: MAX_INSTANT_AMOUNT })} />
      )}
      {scheduledAt &&
        (amount > balance ? (
          <Notice
            tone="waiting"
            message={t('review.notCovered', { missingAmount: amount - balance })}
          />
        ) : (
          <Notice message={t('review.takenLater')} />
        ))}
    </>
  );
}

export function DuplicateWarning({
  terms,
  payeeTransfers,
}: {
  terms: TransferTermsInput;
  payeeTransfers: Transfer[];
}): ReactNode {
  const { t } = useTranslation('transfers');
  const duplicate = findDuplicateTransfer(
    payeeTransfers,
    terms.amount,
    terms.scheduledAt ?? getServerNow(),
  );
  if (!duplicate) return null;
  const { amount, effectiveAt, status } = duplicate;
  return (
    <Notice
      tone="waiting"
      title={t('review.duplicate.title')}
      message={t(`review.duplicate.${status === 'scheduled' ? 'scheduled' : 'sent'}`, {
        amount,
        effectiveAt,
      })}
    />
  );
}
