import type { LocalizedText } from '@bekal/core/i18n/language';

/** Each language's name in that language, so that its speakers can always find it. */
export const LANGUAGE_NAMES: LocalizedText = { en: 'English', id: 'Bahasa Indonesia' };
