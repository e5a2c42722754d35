import './pluralRules';
import type { Language } from '@turnwell/domain';
import { createInstance, type TFunction } from 'i18next';
import ar from './locales/ar.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: TFunction;
}

const i18n = createInstance();
void i18n.init({
  resources: {
    ar: { translation: ar },
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    hi: { translation: hi },
  } satisfies Record<Language, unknown>,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Results are plain text; printed documents escape them when they build their HTML.
  interpolation: { escapeValue: false },
});

/** Patient-facing text follows the clinic, not the device, so there is no current language. */
export function getLocale(language: Language): Locale {
  return { language, direction: i18n.dir(language), t: i18n.getFixedT(language) };
}
