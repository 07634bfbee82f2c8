import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { Linking, Share } from 'react-native';

export function createUuid() {
  return randomUUID();
}

export function playSuccessHaptic() {
  return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function openSystemSettings() {
  return Linking.openSettings();
}

export function shareText(message) {
  return Share.share({ message });
}
