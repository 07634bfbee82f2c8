import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useDevice';
import { dismissToast, useToastStore } from '../../store/toastStore';
import { CircleAlertIcon, CircleCheckIcon, XIcon } from '../../theme/icons';
import { colors, radii, shadows, sizes, spacing } from '../../theme/tokens';

const DURATIONS_MS = { success: 3000, error: 7000 };
// The tab bar and the floating button above it.
const BOTTOM_CONTROLS_HEIGHT = 144;

/** Announces each toast, plays its haptic and times it out. A toast with Retry stays. */
export function useToastEffects() {
  const { system } = useDevice();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast?.kind === 'success') system.playSuccessHaptic();
    if (!toast || toast.onRetry) return undefined;
    const timeoutId = setTimeout(dismissToast, DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timeoutId);
  }, [toast, system]);
}

/** Shows the toast. A native modal covers the app's host, so each Sheet mounts one of its own. */
export function ToastHost({ isAtTop }) {
  const { t } = useTranslation();
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const position =
    isAtTop || isKeyboardVisible
      ? { top: insets.top + spacing.sm }
      : { bottom: insets.bottom + BOTTOM_CONTROLS_HEIGHT };
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  if (!toast) return null;
  const isError = toast.kind === 'error';
  return (
    <View
      role="alert"
      style={[styles.toast, position, { pointerEvents: isError ? 'auto' : 'none' }]}
    >
      <Icon icon={isError ? CircleAlertIcon : CircleCheckIcon} color={colors.textInverse} />
      <AppText variant="captionMedium" color={colors.textInverse} style={styles.message}>
        {toast.message}
      </AppText>
      {toast.onRetry && (
        <TextButton label={t('common.retry')} color={colors.accentTint} onPress={toast.onRetry} />
      )}
      {isError && (
        <IconButton
          icon={XIcon}
          label={t('common.dismiss')}
          color={colors.textInverse}
          onPress={dismissToast}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.ms },
});
