import {
  LOWEST_GRADES,
  MAX_TARGET_YIELD,
  MIN_TARGET_YIELD,
  RISK_PREFERENCES,
  type RiskPreference,
} from '@bekal/core/auto-funding/limits';
import type { PlanRequest } from '@bekal/core/auto-funding/routes';
import { YIELD_BAND_FIELDS } from '@bekal/core/auto-funding/rules';
import { FUNDING_UNIT } from '@bekal/core/loans/limits';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormPercentField } from '@/components/form/FormPercentField';
import { Card } from '@/components/ui/Card';
import { ChoiceCards } from '@/components/ui/ChoiceCards';
import type { IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const AMOUNT_OPTIONS = [1_000_000, 5_000_000, 10_000_000, 25_000_000];

const RISK_APPEARANCE: Record<RiskPreference, { icon: IconName; tone: Tone }> = {
  low: { icon: 'shield-checkmark', tone: 'good' },
  medium: { icon: 'speedometer', tone: 'info' },
  high: { icon: 'flame', tone: 'waiting' },
};

export function PlanFields({ control }: { control: Control<PlanRequest> }): ReactNode {
  const { t } = useTranslation(['autoFunding', 'funding']);
  const { formatCompactNumber } = useFormat();
  const { field: riskField } = useController({ control, name: 'risk' });
  return (
    <>
      <Card>
        <FormAmountField
          control={control}
          name="amount"
          label={t('settings.amount')}
          hint={t('funding:form.amountHint', { unit: FUNDING_UNIT })}
          presets={AMOUNT_OPTIONS.map((value) => ({ value, label: formatCompactNumber(value) }))}
          isLarge
        />
      </Card>
      <Section title={t('settings.risk')}>
        <ChoiceCards
          label={t('settings.risk')}
          value={riskField.value}
          onChange={riskField.onChange}
          options={RISK_PREFERENCES.map((risk) => ({
            ...RISK_APPEARANCE[risk],
            value: risk,
            label: t(`risks.${risk}`),
            description: t(`riskDescriptions.${risk}`, { grade: LOWEST_GRADES[risk] }),
          }))}
        />
      </Section>
      <Section title={t('settings.band')}>
        <Card>
          <Row align="flex-start">
            {YIELD_BAND_FIELDS.map((name) => (
              <Column key={name} fills>
                <FormPercentField control={control} name={name} label={t(`form.${name}`)} />
              </Column>
            ))}
          </Row>
          <Text variant="caption" color="secondaryText">
            {t('form.bandHint', { minimum: MIN_TARGET_YIELD, maximum: MAX_TARGET_YIELD })}
          </Text>
        </Card>
      </Section>
    </>
  );
}
