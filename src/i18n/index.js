// Hermes has no Intl.PluralRules, which i18next needs for the six Arabic plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from './languages/ar.json';
import en from './languages/en.json';

const resources = { en: { translation: en }, ar: { translation: ar } };

const RTL_LETTER_PATTERN = /[\u0590-\u08FF]/;

export const LANGUAGES = Object.keys(resources);
export const DEFAULT_LANGUAGE = 'en';

export const i18n = createInstance();

// Every text asks for the direction, and i18n.dir() parses the language tag on each call.
let direction = 'ltr';
i18n.on('languageChanged', () => {
  direction = i18n.dir();
});

export function isRtl() {
  return direction === 'rtl';
}

/** Keeps a Latin code in an Arabic line, or an Arabic name in an English one, from reordering it. */
export function isolateText(text) {
  return isRtl() || RTL_LETTER_PATTERN.test(text) ? `\u2068${text}\u2069` : String(text);
}

/** Isolates a whole line, such as a comment, that is not written in the direction of the app. */
export function isolateForeignText(text) {
  const isForeign = RTL_LETTER_PATTERN.test(text) !== isRtl() && !text.includes('\u2068');
  return isForeign ? isolateText(text) : text;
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
