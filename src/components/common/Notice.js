import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Chevron, Icon } from './Icon';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, tones } from '../../theme/tokens';

/** A tinted message. With `onPress` it is a link; with `isAlert` a screen reader announces it. */
export function Notice({ tone = 'warning', icon, title, message, isAlert, onPress, children }) {
  const { text: color, fill: backgroundColor } = tones[tone];
  const Container = onPress ? Touchable : View;
  useAnnouncement(isAlert && [title, message].filter(Boolean).join('. '));

  return (
    <Container onPress={onPress} style={[styles.notice, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        ) : null}
        {message ? <AppText>{message}</AppText> : null}
        {children}
      </View>
      {onPress && <Chevron color={color} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
    borderRadius: radii.card,
  },
  text: { flex: 1, gap: spacing.xs },
});
