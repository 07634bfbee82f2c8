import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { Chevron, IconCircle } from './Icon';
import { Touchable } from './Touchable';
import { useTextWidth } from '../../hooks/useTextWidth';
import { sizes, spacing } from '../../theme/tokens';

// Below this text width, a badge beside the title would leave the title no room.
const MIN_BADGE_ROW_WIDTH = 300;

/**
 * One row of a list or a RowGroup. `icon` is shorthand for a leading IconCircle.
 * A pressable row without `badge` or `trailing` ends in a chevron.
 * `action` is a second button beside the row, which a screen reader reaches separately.
 */
export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  icon,
  tone,
  leading,
  badge,
  trailing,
  action,
  onPress,
  children,
  ...pressableProps
}) {
  const isBadgeStacked = useTextWidth() < MIN_BADGE_ROW_WIDTH;
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {children}
        {isBadgeStacked && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      {!isBadgeStacked && badge}
      {trailing}
      {onPress && !badge && !action && trailing === undefined && <Chevron />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.row} {...pressableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  action: { marginStart: -spacing.ms, marginEnd: spacing.xs },
  row: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  text: { flex: 1 },
  stackedBadge: { alignItems: 'flex-start' },
});
