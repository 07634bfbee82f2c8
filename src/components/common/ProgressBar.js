import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';

export function ProgressBar({ ratio, label }) {
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.fill },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
});
