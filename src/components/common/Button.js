import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsOffline } from '../../store/networkStore';
import { colors, radii, sizes, spacing, tones } from '../../theme/tokens';

const VARIANTS = {
  primary: { text: colors.textInverse, fill: colors.primary, pressedFill: colors.primaryPressed },
  success: { text: colors.textInverse, fill: colors.success, pressedFill: colors.successPressed },
  danger: { text: colors.textInverse, fill: colors.danger, pressedFill: colors.dangerPressed },
  secondary: { text: colors.text, fill: colors.card, pressedFill: colors.fill, isOutlined: true },
  secondaryDanger: {
    text: colors.danger,
    fill: colors.card,
    pressedFill: tones.danger.fill,
    isOutlined: true,
  },
  disabled: { text: colors.textMuted, fill: colors.fill },
};

/** `requiresConnection` disables the button offline; the caller shows an OfflineHint beside it. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isCompact,
  disabled,
  requiresConnection,
  style,
}) {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (requiresConnection && isOffline));
  const palette = VARIANTS[isDisabled && !isLoading ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        palette.isOutlined && styles.outlined,
        { backgroundColor: pressed ? palette.pressedFill : palette.fill },
        style,
      ]}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} size={sizes.smallIcon} color={palette.text} />}
        <AppText
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={palette.text}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator color={palette.text} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.ms },
  outlined: { borderWidth: 1, borderColor: colors.inputBorder },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
