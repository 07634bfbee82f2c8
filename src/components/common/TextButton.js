import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useIsOffline } from '../../store/networkStore';
import { colors, sizes, spacing } from '../../theme/tokens';

export function TextButton({
  label,
  onPress,
  icon,
  color = colors.primary,
  isLoading = false,
  disabled,
  requiresConnection,
}) {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || isLoading || (requiresConnection && isOffline));
  const textColor = isDisabled ? colors.textMuted : color;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading && <ActivityIndicator color={textColor} />}
      {icon && !isLoading && <Icon icon={icon} size={sizes.smallIcon} color={textColor} />}
      <AppText variant="bodyStrong" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
