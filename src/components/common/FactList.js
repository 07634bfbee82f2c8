import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { RowGroup } from './Card';
import { spacing } from '../../theme/tokens';

export function FactRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Caption>{label}</Caption>
      <AppText variant="bodyMedium" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

/**
 * Label and value rows. A fact without a value is left out, and a long value wraps under its label.
 * @param {{ facts: [label: string, value: string | number | null | false][] }} props
 */
export function FactList({ facts }) {
  return (
    <RowGroup>
      {facts
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <FactRow key={label} label={label} value={value} />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.ms,
  },
  value: { flexShrink: 1 },
});
