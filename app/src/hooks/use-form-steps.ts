import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { SchemaForm } from '@/hooks/use-schema-form';
import { goBack } from '@/navigation/actions';
import { findRefusal } from '@/services/api/problem';
import { showError } from '@/services/toast';

export interface FormStep<Values extends FieldValues, Name extends string> {
  name: Name;
  /** The fields that must be valid to leave this step. */
  fields: FieldPath<Values>[];
}

interface FormSteps<Name> {
  stepName: Name;
  stepIndex: number;
  isLastStep: boolean;
  goToStep: (stepIndex: number) => void;
  goToNextStep: () => void;
  /** Leaves the screen from the first step. */
  goToPreviousStep: () => void;
  /** Shows a refusal at its field, on the step that has that field. */
  showServerError: (error: unknown) => void;
}

/** Moves through a form of several steps. Pass `goToPreviousStep` to the screen as `onBack`. */
export function useFormSteps<Values extends FieldValues, Output, Name extends string>(
  form: SchemaForm<Values, Output>,
  steps: FormStep<Values, Name>[],
  initialStepIndex = 0,
): FormSteps<Name> {
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const navigation = useNavigation();

  // The back swipe of iOS would leave the whole form instead of one step.
  useEffect(() => {
    if (stepIndex === 0) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return (): void => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, stepIndex]);

  const step = steps[stepIndex];
  if (!step) throw new RangeError(`stepIndex ${stepIndex} is outside the ${steps.length} steps`);

  async function validateAndAdvance(fields: FieldPath<Values>[]): Promise<void> {
    // A touched field is validated on every change, so its error clears as it is corrected.
    for (const field of fields) form.setValue(field, form.getValues(field), { shouldTouch: true });
    if (await form.trigger(fields, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  return {
    stepName: step.name,
    stepIndex,
    isLastStep: stepIndex === steps.length - 1,
    goToStep: setStepIndex,
    goToNextStep: () => void validateAndAdvance(step.fields),
    goToPreviousStep: () => (stepIndex === 0 ? goBack() : setStepIndex(stepIndex - 1)),
    showServerError(error) {
      const refusedField = findRefusal(error)?.field;
      const refusedStepIndex = steps.findIndex(({ fields }) =>
        fields.some((field) => field === refusedField),
      );
      if (refusedStepIndex < 0) return showError(error);
      setStepIndex(refusedStepIndex);
      form.showServerError(error);
    },
  };
}
