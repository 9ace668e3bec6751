import type { BondOffering } from '@bekal/core/bonds/schemas';
import { getAllotmentDeadline } from '@bekal/core/bonds/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { useFormat } from '@/hooks/use-format';

/** An offering's order limits and dates. */
export function OfferingTermRows({ offering }: { offering: BondOffering }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatDate, formatRupiah } = useFormat();
  const { closes, allotmentDate, maturityDate } = offering;
  return (
    <>
      <DetailRow label={t('terms.minOrder')} value={formatRupiah(offering.minOrder)} />
      <DetailRow label={t('terms.maxOrder')} value={formatRupiah(offering.maxOrder)} />
      <DetailRow label={t('terms.opens')} value={formatDate(offering.opens)} />
      <DetailRow label={t('terms.closes')} value={formatDate(closes)} />
      {allotmentDate === null ? (
        <DetailRow
          label={t('terms.allotmentDeadline')}
          value={formatDate(getAllotmentDeadline(closes))}
        />
      ) : (
        <DetailRow label={t('terms.allotmentDate')} value={formatDate(allotmentDate)} />
      )}
      {maturityDate !== null && (
        <DetailRow label={t('terms.maturityDate')} value={formatDate(maturityDate)} />
      )}
    </>
  );
}
