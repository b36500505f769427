import { createInstance, type i18n } from 'i18next';

import { en } from './en';

/** Returns an instance that is ready synchronously, so the first render awaits nothing. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
