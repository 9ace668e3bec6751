import type { LoanDetail } from '@bekal/core/loans/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PRODUCT_APPEARANCE } from '@/components/loans/appearance';
import { Disc } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** The head of a review card or a receipt: the loan, and the installments that the payment covers. */
export function PaymentSubject({
  loan: { product, tenor },
  firstNo,
  lastNo,
}: {
  loan: LoanDetail;
  firstNo: number;
  lastNo: number;
}): ReactNode {
  const { t } = useTranslation('loans');
  return (
    <>
      <Row>
        <Disc {...PRODUCT_APPEARANCE[product]} />
        <Column fills gap="none">
          <Text variant="strong">{t(`products.${product}`)}</Text>
          <Text variant="caption" color="secondaryText">
            {firstNo === lastNo
              ? t('installmentPosition', { no: firstNo, tenor })
              : t('installmentRange', { firstNo, lastNo, tenor })}
          </Text>
        </Column>
      </Row>
      <Divider />
    </>
  );
}
