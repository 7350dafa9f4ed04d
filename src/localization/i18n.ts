import { createInstance } from 'i18next';
import en from './locales/en.json';

export type TranslationKey = keyof typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

i18n.init();

export default i18n;
