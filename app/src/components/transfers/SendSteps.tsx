import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepPills } from '@/components/ui/StepPills';

const STEP_NAMES = ['payee', 'details', 'review'] as const;

export function SendSteps({ current }: { current: (typeof STEP_NAMES)[number] }): ReactNode {
  const { t } = useTranslation('transfers');
  return (
    <StepPills
      labels={STEP_NAMES.map((name) => t(`steps.${name}`))}
      currentIndex={STEP_NAMES.indexOf(current)}
    />
  );
}
