import type { Language } from '@bekal/core/i18n/language';
import { registerFigureFormatters } from '@bekal/core/i18n/messages';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '@/store/preferences';
import { NAMESPACES } from './namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]['en'] };
  }
}

function collectResources(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, text]) => [name, text[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  initAsync: false,
  lng: usePreferences.getState().language,
  fallbackLng: false,
  defaultNS: 'common',
  resources: { en: collectResources('en'), id: collectResources('id') },
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`missing translation ${namespace}:${key}`),
});
registerFigureFormatters(i18n);

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
