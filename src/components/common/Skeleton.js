import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from './Card';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

const TITLE_WIDTH_PERCENTS = [64, 52, 72, 58, 68, 48];

export function Skeleton({ rowCount = TITLE_WIDTH_PERCENTS.length, isFlush }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={!isFlush && styles.margins}
    >
      <RowGroup>
        {TITLE_WIDTH_PERCENTS.slice(0, rowCount).map((percent) => (
          <View key={percent} style={styles.row}>
            <View style={[styles.shape, styles.circle]} />
            <View style={styles.lines}>
              <View style={[styles.shape, { height: 14, width: `${percent}%` }]} />
              <View style={[styles.shape, { height: 10, width: `${percent + 22}%` }]} />
            </View>
            <View style={[styles.shape, styles.badge]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { padding: spacing.md },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingHorizontal: spacing.md,
  },
  lines: { flex: 1, gap: 6 },
  shape: { borderRadius: radii.pill, backgroundColor: colors.fill },
  circle: { width: sizes.touchTarget, height: sizes.touchTarget },
  badge: { width: 72, height: spacing.lg },
});
