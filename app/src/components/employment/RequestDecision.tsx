import { employmentRoutes } from '@bekal/core/employment/routes';
import { checkAdvanceAmount } from '@bekal/core/employment/rules';
import type { Advance, AdvanceAllowance, AdvanceDetail } from '@bekal/core/employment/schemas';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/use-format';
import { useMoneyAction } from '@/hooks/use-money-action';

interface RequestProps {
  advance: Advance;
  /** Calculated without `advance`. */
  allowance: AdvanceAllowance;
}

/** What the employee already owes, and where the request would leave the limit. */
export function RequestLimitCard({ advance, allowance }: RequestProps): ReactNode {
  const { t } = useTranslation('employment');
  const { formatRefusal, formatRupiah } = useFormat();
  const { monthlySalary, openAmount, limitAmount, availableAmount } = allowance;
  const refusal = checkAdvanceAmount(advance.amount, availableAmount);
  const usedAmount = openAmount + advance.amount;
  const usage = t('decision.usage', { usedAmount, limitAmount });
  return (
    <Card>
      <DetailRow label={t('monthlySalary')} value={formatRupiah(monthlySalary)} />
      <DetailRow label={t('decision.alreadyOwes')} value={formatRupiah(openAmount)} />
      <Meter label={usage} fraction={usedAmount / limitAmount} color={refusal ? 'bad' : 'accent'} />
      <Text variant="caption" color="secondaryText">
        {usage}
      </Text>
      {refusal && <Notice tone="bad" message={formatRefusal(refusal)} />}
    </Card>
  );
}

export function RequestDecisionButtons({
  advance,
  allowance,
  onApproved,
}: RequestProps & { onApproved: (advance: AdvanceDetail) => void }): ReactNode {
  const { t } = useTranslation('employment');
  const [isRejecting, setIsRejecting] = useState(false);
  const { id, employeeName, amount, totalAmount } = advance;
  const approveAdvance = useMoneyAction(employmentRoutes.approveAdvance, {
    target: { type: 'advance', id },
    onSuccess: onApproved,
  });
  const summary = t('decision.summary', { employeeName, amount, totalAmount });
  return (
    <>
      <Row>
        <Button
          fills
          needsConnection
          variant="outline"
          label={t('decision.reject')}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          fills
          needsConnection
          label={t('decision.approve')}
          isDisabled={checkAdvanceAmount(amount, allowance.availableAmount) !== null}
          onPress={() => approveAdvance({ params: { id } }, summary)}
        />
      </Row>
      <ReasonSheet
        route={employmentRoutes.declineAdvance}
        subjectId={id}
        title={t('decision.rejectTitle')}
        hint={t('decision.reasonHint', { employeeName })}
        confirmLabel={t('decision.rejectConfirm')}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
