import type { Figures, LocalizedText } from '../i18n/language';

/** The HTTP status and user-facing text of one refusal code. */
export interface RefusalDefinition extends LocalizedText {
  /** Defaults to 422. */
  status?: number;
  /** Constant figures, such as a limit. Figures supplied with a refusal override them. */
  figures?: Figures;
}

export type RefusalDefinitions = Record<string, RefusalDefinition>;
