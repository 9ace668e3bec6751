import { z } from 'zod';
import { REFUSAL_CATALOG, type RefusalCode } from './catalog';
import type { Refusal } from './refusal';

/** Makes a zod check report `code`: `z.int().min(10_000, refuseWith('amount_too_small'))`. */
export function refuseWith(code: RefusalCode): { error: RefusalCode } {
  return { error: code };
}

/**
 * Turns a `check…` rule into a check on an object schema. The rule runs once `inputFields` are
 * valid, even if other fields are not, so each step of a form shows its own errors.
 */
export function applyRule<Value>(
  inputFields: readonly NoInfer<keyof Value>[],
  checkRule: (value: Value) => Refusal | Refusal[] | null,
): z.core.$ZodCheck<Value> {
  const reportRefusals = (value: Value, context: z.RefinementCtx<Value>): void => {
    for (const { code, figures, field } of [checkRule(value) ?? []].flat()) {
      context.addIssue({
        code: 'custom',
        message: code,
        params: figures,
        path: field ? [field] : [],
      });
    }
  };
  const areInputsValid = ({ issues }: z.core.ParsePayload): boolean =>
    issues.every(
      ({ path = [] }) => path.length > 0 && !inputFields.some((field) => field === path[0]),
    );
  return z.superRefine(reportRefusals, { when: areInputsValid });
}

function isRefusalCode(text: string): text is RefusalCode {
  return Object.hasOwn(REFUSAL_CATALOG, text);
}

function convertIssue(issue: z.core.$ZodIssue): Refusal {
  if (issue.code !== 'custom' && (issue.input ?? '') === '') return { code: 'field_required' };
  if (isRefusalCode(issue.message)) {
    return { code: issue.message, figures: issue.code === 'custom' ? issue.params : undefined };
  }
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'text_too_long' : 'value_too_large';
    return { code, figures: { maximum: Number(issue.maximum) } };
  }
  if (issue.code === 'too_small' && issue.origin !== 'string') {
    return { code: 'value_too_small', figures: { minimum: Number(issue.minimum) } };
  }
  return { code: 'field_invalid' };
}

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; refusals: Refusal[] };

/** Validates a request or a form. Both sides call this, so they show the same messages. */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { isValid: true, value: result.data };
  const refusals = result.error.issues.map((issue) => ({
    ...convertIssue(issue),
    field: issue.path.join('.') || undefined,
  }));
  return { isValid: false, refusals };
}
