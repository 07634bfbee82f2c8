import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

export function getPreferredLanguages() {
  return getLocales().map((locale) => locale.languageCode);
}

/** React Native reads the direction once at start-up, so a change reloads the app. */
export async function applyLayoutDirection(direction) {
  const isRtl = direction === 'rtl';
  // allowRTL(false) keeps English left to right on a phone that is set to Arabic.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync('layout direction changed');
}
