import { createInstance } from 'i18next';

import en from '../../assets/locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders text as text, so HTML escapes would show up as they are.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
