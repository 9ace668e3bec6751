import type { Refusal } from '@bekal/core/refusals/refusal';
import { validateInput } from '@bekal/core/refusals/schema-issues';
import { useEffect, useState } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { findRefusal } from '@/services/api/problem';
import { showError } from '@/services/toast';
import { getDraft, saveDraft } from '@/store/user-data';
import { useFormat } from './use-format';

interface SchemaFormOptions<Input extends FieldValues> {
  defaultValues: DefaultValues<Input>;
  /** Keeps the values on the device under this key until `clearDraft`. */
  draftKey?: string;
  /** Names of fields, at any depth, that must not be stored, such as an ID number. */
  sensitiveFields?: readonly string[];
  /** Values carried over from another screen. They override the draft. */
  prefilledValues?: Partial<Input>;
  /** Shows errors from the first keystroke. By default a field's errors show once it has been left. */
  validatesWhileTyping?: boolean;
  /** Rules that need data outside the form, such as the balance. Values may still be invalid. */
  checkRules?: (values: Partial<Input>) => (Refusal | null)[];
}

export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<
  Input,
  unknown,
  Output
> & {
  clearDraft: () => void;
  /** Shows a refusal at its field, or any other error as a toast. */
  showServerError: (error: unknown) => void;
};

const NO_FIELDS: readonly string[] = [];

/** A cleared field holds null, because react-hook-form replaces undefined with the default value. */
function omitNullValues<Values>(values: Values): Values {
  return JSON.parse(
    JSON.stringify(values, (_name, value: unknown) => value ?? undefined),
  ) as Values;
}

/** A react-hook-form that validates with a schema from core, usually a route's `body`. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options: SchemaFormOptions<NoInfer<Input>>,
): SchemaForm<Input, Output> {
  const { draftKey, sensitiveFields = NO_FIELDS, checkRules } = options;
  const { formatRefusal } = useFormat();
  const [defaultValues] = useState(() => ({
    ...options.defaultValues,
    ...(draftKey && getDraft<Input>(draftKey)),
    ...omitNullValues(options.prefilledValues ?? {}),
  }));

  const form = useForm<Input, unknown, Output>({
    defaultValues,
    mode: options.validatesWhileTyping ? 'onChange' : 'onTouched',
    resolver(formValues) {
      const values = omitNullValues(formValues);
      const result = validateInput(schema, values);
      const refusals = [
        ...(result.isValid ? [] : result.refusals),
        ...(checkRules?.(values) ?? []),
      ].filter((refusal) => refusal !== null);
      if (result.isValid && refusals.length === 0) return { values: result.value, errors: {} };

      const errors: FieldErrors<Input> = {};
      for (const refusal of refusals) {
        const path = refusal.field ?? 'form';
        if (!get(errors, path))
          set(errors, path, { type: refusal.code, message: formatRefusal(refusal) });
      }
      return { values: {}, errors };
    },
  });

  const { subscribe } = form;
  useEffect(() => {
    if (!draftKey) return undefined;
    const omitSensitiveField = (name: string, value: unknown): unknown =>
      sensitiveFields.includes(name) ? undefined : value;
    let savedJson = JSON.stringify(defaultValues, omitSensitiveField);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        const json = JSON.stringify(values, omitSensitiveField);
        if (json !== savedJson) saveDraft(draftKey, JSON.parse(json));
        savedJson = json;
      },
    });
  }, [subscribe, draftKey, sensitiveFields, defaultValues]);

  return {
    ...form,
    clearDraft() {
      if (draftKey) saveDraft(draftKey, undefined);
    },
    showServerError(error) {
      const refusal = findRefusal(error);
      const field = refusal?.field as FieldPath<Input> | undefined;
      if (refusal && field && form.getValues(field) !== undefined)
        form.setError(field, { type: refusal.code, message: refusal.message });
      else showError(error);
    },
  };
}
