import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import common from '../locales/en.json';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  resources: { en: { common } },
  initAsync: false,
  showSupportNotice: false,
  // Makes i18n emit 'missingKey', which fails a test.
  saveMissing: true,
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});
