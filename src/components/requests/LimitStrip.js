import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';
import { AppText, Caption } from '../common/AppText';

/** What a request uses, beside what is left of its limit. It turns red when the limit is exceeded. */
export function LimitStrip({ title, caption, remainder, remainderLabel }) {
  const tone = tones[remainder < 0 ? 'danger' : 'primary'];
  return (
    <View accessible aria-live="polite" style={[styles.strip, { backgroundColor: tone.fill }]}>
      <View style={styles.summary}>
        <AppText variant="title">{title}</AppText>
        {caption ? <Caption>{caption}</Caption> : null}
      </View>
      {remainder !== undefined && (
        <View style={styles.remainder}>
          <AppText variant="title" color={tone.text}>
            {formatNumber(remainder)}
          </AppText>
          <Caption>{remainderLabel}</Caption>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.ms, padding: spacing.md, borderRadius: radii.card },
  summary: { flex: 1 },
  remainder: { maxWidth: '40%', alignItems: 'flex-end' },
});
