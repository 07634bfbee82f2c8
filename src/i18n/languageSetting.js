import { DEFAULT_LANGUAGE, i18n, LANGUAGES } from './index';

const LANGUAGE_KEY = 'crewdesk:language';

async function applyLanguage(device, language) {
  await i18n.changeLanguage(language);
  await device.locale.applyLayoutDirection(i18n.dir());
}

/** Applies the language that was chosen on this phone, or else the phone's own. */
export async function restoreLanguage(device) {
  const candidates = [
    await device.keyValueStorage.getItem(LANGUAGE_KEY),
    ...device.locale.getPreferredLanguages(),
  ];
  const language = candidates.find((candidate) => LANGUAGES.includes(candidate));
  await applyLanguage(device, language ?? DEFAULT_LANGUAGE);
}

export async function saveLanguage(device, language) {
  await device.keyValueStorage.setItem(LANGUAGE_KEY, language);
  await applyLanguage(device, language);
}
