import { FAILURE_TEXTS } from '@bekal/core/transfers/failures';
import type { Transfer } from '@bekal/core/transfers/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ResultHeader } from '@/components/ui/ResultHeader';
import { useFormat, useLanguage } from '@/hooks/use-format';
import { STATUS_APPEARANCE } from './appearance';
import { BeneficiaryHeader } from './BeneficiaryHeader';
import { ReferenceRow } from './ReferenceRow';
import { TransferStatusPill } from './TransferStatusPill';

interface ReceiptProps {
  transfer: Omit<Transfer, 'balanceAfter'>;
}

/** The status and amount of a transfer and, if it failed, the reason and the refund. */
export function ReceiptHeader({ transfer }: ReceiptProps): ReactNode {
  const { t } = useTranslation('transfers');
  const { formatRupiah, formatDateTime } = useFormat();
  const language = useLanguage();
  const { status, amount, failureReason, refundedAt } = transfer;
  return (
    <>
      <ResultHeader
        {...STATUS_APPEARANCE[status]}
        title={t(`receipt.headings.${status}`)}
        amount={formatRupiah(amount)}
        caption={formatDateTime(transfer.effectiveAt)}
      />
      {failureReason && (
        <Notice
          tone="bad"
          title={FAILURE_TEXTS[failureReason][language]}
          message={
            refundedAt ? t('receipt.refunded', { amount, refundedAt }) : t('receipt.notDebited')
          }
        />
      )}
    </>
  );
}

/** `children` are further rows. */
export function ReceiptCard({
  transfer,
  senderName,
  children,
}: ReceiptProps & { senderName: string | undefined; children: ReactNode }): ReactNode {
  const { t } = useTranslation('transfers');
  const { formatRupiah } = useFormat();
  return (
    <Card>
      <BeneficiaryHeader
        beneficiary={transfer}
        accessory={<TransferStatusPill status={transfer.status} />}
      />
      <Divider />
      {senderName !== undefined && <DetailRow label={t('fields.sender')} value={senderName} />}
      <DetailRow label={t('fields.fee')} value={formatRupiah(transfer.fee)} valueColor="good" />
      {transfer.note !== '' && <DetailRow label={t('fields.note')} value={transfer.note} />}
      <ReferenceRow reference={transfer.reference} />
      {children}
    </Card>
  );
}
