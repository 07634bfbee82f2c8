import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { Chevron, IconCircle } from './Icon';
import { Touchable } from './Touchable';
import { useIsNarrow } from '../../hooks/useTextWidth';
import { sizes, spacing } from '../../theme/tokens';

const MIN_TITLE_WIDTH = 112;

/** The badge drops under a title that leaves it no room. */
function TitleLine({ title, variant, badge }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.titleLine}>
      <AppText variant={variant} style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        {title}
      </AppText>
      {badge}
    </View>
  );
}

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
  hasLongSubtitle,
  trailing,
  action,
  onPress,
  children,
  ...pressableProps
}) {
  const isNarrow = useIsNarrow();
  // In the title's line, the badge leaves the subtitle the whole width of the row.
  const isBadgeInTitle = isNarrow || hasLongSubtitle;
  const content = (
    <>
      {icon ? (
        <IconCircle icon={icon} tone={tone} size={isNarrow ? spacing.xl : sizes.touchTarget} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <TitleLine title={title} variant={titleVariant} badge={isBadgeInTitle && badge} />
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {children}
      </View>
      {!isBadgeInTitle && badge}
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
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
