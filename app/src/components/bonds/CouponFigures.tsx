import type { CouponAmounts } from '@bekal/core/bonds/coupons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { useFormat } from '@/hooks/use-format';

export function CouponFigures({ coupon }: { coupon: CouponAmounts }): ReactNode {
  const { t } = useTranslation('bonds');
  const { formatRupiah } = useFormat();
  return (
    <>
      <DetailRow label={t('coupon.gross')} value={formatRupiah(coupon.gross)} />
      <DetailRow label={t('coupon.tax')} value={formatRupiah(-coupon.tax)} />
      <Divider />
      <DetailRow
        label={t('coupon.net')}
        value={formatRupiah(coupon.net)}
        valueColor="good"
        isTotal
      />
    </>
  );
}
