// Hermes has no Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from './languages/ar.json';
import en from './languages/en.json';

const resources = { en: { translation: en }, ar: { translation: ar } };

export const LANGUAGES = Object.keys(resources);
export const DEFAULT_LANGUAGE = 'en';

export const i18n = createInstance();

export function isRtl() {
  return i18n.dir() === 'rtl';
}

/** Keeps a value such as a Latin site code from reordering the right-to-left text around it. */
export function isolateText(text) {
  return isRtl() ? `\u2068${text}\u2069` : String(text);
}

i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escape: isolateText },
});

/** Translates outside a component. */
export const t = i18n.t.bind(i18n);

/** The name of `language` in that language. */
export function getLanguageName(language) {
  return t('languageName', { lng: language });
}
