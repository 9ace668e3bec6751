import { calculateMonthlyCoupon } from '@bekal/core/bonds/coupons';
import { bondRoutes } from '@bekal/core/bonds/routes';
import { checkBondOrderAmount } from '@bekal/core/bonds/rules';
import type { BondOfferingDetail, BondOrder } from '@bekal/core/bonds/schemas';
import type { Rupiah } from '@bekal/core/money/rupiah';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PayButton } from '@/components/account/PayButton';
import { BondHeading } from '@/components/bonds/BondHeading';
import { BondRateRows } from '@/components/bonds/BondRateRows';
import { CouponFigures } from '@/components/bonds/CouponFigures';
import { FormAmountField } from '@/components/form/FormAmountField';
import { Screen } from '@/components/layout/Screen';
import { BalanceAfter } from '@/components/money/BalanceAfter';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StepPills } from '@/components/ui/StepPills';
import { useAccount } from '@/hooks/use-account';
import { useFormSteps, type FormStep } from '@/hooks/use-form-steps';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';
import { useSchemaForm, type SchemaForm } from '@/hooks/use-schema-form';

interface BondPurchaseFormProps {
  offering: BondOfferingDetail;
  onPlaced: (order: BondOrder) => void;
}

type OrderValues = Pick<BondOrder, 'offeringId' | 'amount'>;

const PRESET_MULTIPLES = [1, 5, 10, 25];
const STEPS: FormStep<OrderValues, 'amount' | 'review'>[] = [
  { name: 'amount', fields: ['amount'] },
  { name: 'review', fields: [] },
];

function AmountField({
  control,
  offering,
}: {
  control: SchemaForm<OrderValues>['control'];
  offering: BondOfferingDetail;
}): ReactNode {
  const { t } = useTranslation(['bonds', 'common']);
  const { formatCompactNumber } = useFormat();
  const { minOrder, availableAmount } = offering;
  const presets = PRESET_MULTIPLES.map((multiple) => multiple * minOrder)
    .filter((value) => value <= availableAmount)
    .map((value) => ({ value, label: formatCompactNumber(value) }));
  return (
    <FormAmountField
      control={control}
      name="amount"
      label={t('common:amount')}
      hint={t('purchase.hint', { minOrder, availableAmount })}
      presets={presets}
      isLarge
    />
  );
}

function ReviewRows({
  offering,
  amount,
  netCoupon,
}: {
  offering: BondOfferingDetail;
  amount: Rupiah;
  netCoupon: Rupiah;
}): ReactNode {
  const { t } = useTranslation(['bonds', 'common']);
  const { formatRupiah } = useFormat();
  const account = useAccount().data;
  return (
    <>
      <DetailRow label={t('common:amount')} value={formatRupiah(amount)} isTotal />
      <BondRateRows offering={offering} />
      <DetailRow
        label={t('purchase.totalCoupons')}
        value={formatRupiah(netCoupon * offering.tenorMonths)}
      />
      {account && <BalanceAfter balance={account.balance} amount={amount} />}
    </>
  );
}

export function BondPurchaseForm({ offering, onPlaced }: BondPurchaseFormProps): ReactNode {
  const { t } = useTranslation(['bonds', 'common']);
  const { series, closes } = offering;
  const draftKey = `bond-order-${offering.id}`;
  const form = useSchemaForm(bondRoutes.placeBondOrder.body, {
    defaultValues: { offeringId: offering.id },
    draftKey,
    checkRules: (values) => [
      typeof values.amount === 'number' ? checkBondOrderAmount(values.amount, offering) : null,
    ],
  });
  const steps = useFormSteps(form, STEPS);
  const placeOrder = useMoneyAction(bondRoutes.placeBondOrder, {
    target: { type: 'bond_order', id: null },
    draftKey,
    onSuccess: onPlaced,
  });
  const typedAmount = useWatch({ control: form.control, name: 'amount' });
  const amount = typeof typedAmount === 'number' ? typedAmount : 0;
  const coupon = calculateMonthlyCoupon(amount, offering.coupon, offering.taxRate);
  const submit = form.handleSubmit(
    (body) => placeOrder({ body }, t('purchase.summary', { amount, series })),
    () => steps.goToStep(0),
  );
  return (
    <Screen
      title={t('purchase.title')}
      contentKey={steps.stepName}
      onBack={steps.goToPreviousStep}
      footer={
        steps.isLastStep ? (
          <PayButton
            label={t('purchase.confirm', { amount })}
            amount={amount}
            onPress={() => void submit()}
          />
        ) : (
          <Button label={t('common:continue')} onPress={steps.goToNextStep} />
        )
      }
    >
      <StepPills
        labels={[t('common:amount'), t('purchase.review')]}
        currentIndex={steps.stepIndex}
      />
      <Card>
        <BondHeading offering={offering} />
        <Divider />
        {steps.isLastStep ? (
          <ReviewRows offering={offering} amount={amount} netCoupon={coupon.net} />
        ) : (
          <AmountField control={form.control} offering={offering} />
        )}
      </Card>
      <Card>
        <CouponFigures coupon={coupon} />
      </Card>
      <Notice message={t('purchase.commitment', { closes })} />
    </Screen>
  );
}
