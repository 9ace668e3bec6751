export const LANGUAGES = ['en', 'id'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every supported language. */
export type LocalizedText = Record<Language, string>;

/** The values that a message interpolates, keyed by placeholder name. */
export type Figures = Record<string, string | number>;
