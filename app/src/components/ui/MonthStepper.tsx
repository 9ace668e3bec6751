import { shiftMonth, type CalendarMonth } from '@bekal/core/dates/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/use-format';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface MonthStepperProps {
  month: CalendarMonth;
  minMonth?: CalendarMonth;
  maxMonth?: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

export function MonthStepper({
  month,
  minMonth = '2000-01',
  maxMonth = '2099-12',
  onChange,
}: MonthStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <Row wraps={false} justify="space-between">
      <IconButton
        label={t('previousMonth')}
        icon="chevron-back"
        isFilled
        isDisabled={month <= minMonth}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="section" aria-live="polite">
        {formatMonth(month)}
      </Text>
      <IconButton
        label={t('nextMonth')}
        icon="chevron-forward"
        isFilled
        isDisabled={month >= maxMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
