import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Lays out buttons side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }) {
  const buttons = Children.toArray(children);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, buttons.length === 2 && styles.half]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  half: { minWidth: '48%' },
});
