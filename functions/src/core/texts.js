import { createInstance } from 'i18next';

/** A feature's `t` for mail and notifications. Both are plain text, so nothing is escaped. */
export function createTexts(english) {
  const i18n = createInstance();
  i18n.init({
    lng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
