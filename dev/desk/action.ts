import { amountSchema } from '@bekal/core/api/schemas';
import { z } from 'zod';
import type { Environment } from '../environment';

export const MAX_OPTION_COUNT = 100;

export const amountFieldSchema = z.coerce.number().pipe(amountSchema);

export interface FieldOption {
  value: string;
  label: string;
}

interface DeskField {
  name: string;
  label: string;
  defaultValue?: string;
  /** Makes the field a drop-down list. */
  listOptions?: (environment: Environment) => Promise<FieldOption[]> | FieldOption[];
}

/** One form on the desk's page, and the JSON route behind it. */
export interface DeskAction {
  path: string;
  title: string;
  description?: string;
  fields: DeskField[];
  runAction(environment: Environment, body: unknown): Promise<object> | object;
}

export interface DeskSection {
  title: string;
  actions: DeskAction[];
}

/** The page posts every field as a string, so `schema` should coerce numbers. */
export function defineDeskAction<Input>(
  action: Omit<DeskAction, 'runAction'> & {
    schema: z.ZodType<Input>;
    runAction: (environment: Environment, input: Input) => Promise<object> | object;
  },
): DeskAction {
  return {
    ...action,
    runAction: (environment, body) => action.runAction(environment, action.schema.parse(body)),
  };
}

export function createOptions(values: readonly string[]): FieldOption[] {
  return values.map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
