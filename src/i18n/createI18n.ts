// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import { en } from './en/catalog';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  // With bundled resources and `initAsync: false`, initialization completes before `init` returns.
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // The text is rendered by React Native, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
