import type { Figures, Language } from '../i18n/language';
import { formatMessage } from '../i18n/messages';
import { REFUSAL_CATALOG, type RefusalCode } from './catalog';
import type { RefusalDefinition } from './definition';

/** A broken rule, independent of language. Rule functions named `check…` return one, or null. */
export interface Refusal {
  code: RefusalCode;
  figures?: Figures;
  /** The dotted path of the input that caused it. */
  field?: string;
}

/** The JSON body of a refused request. The figures are additional top-level properties. */
export interface RefusalBody {
  code: RefusalCode;
  message: string;
  field?: string;
  [figureName: string]: string | number | undefined;
}

const DEFAULT_REFUSAL_STATUS = 422;

function getDefinition(code: RefusalCode): RefusalDefinition {
  return REFUSAL_CATALOG[code];
}

function getFigures(refusal: Refusal): Figures {
  return { ...getDefinition(refusal.code).figures, ...refusal.figures };
}

export function getRefusalStatus(refusal: Refusal): number {
  return getDefinition(refusal.code).status ?? DEFAULT_REFUSAL_STATUS;
}

export function formatRefusal(refusal: Refusal, language: Language): string {
  return formatMessage(getDefinition(refusal.code), getFigures(refusal), language);
}

export function createRefusalBody(refusal: Refusal, language: Language): RefusalBody {
  return {
    ...getFigures(refusal),
    code: refusal.code,
    message: formatRefusal(refusal, language),
    field: refusal.field,
  };
}
