import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextWidth } from '../../hooks/useTextWidth';
import { spacing } from '../../theme/tokens';

/** Equal columns, fewer of them when the window or the font scale leaves too little room. */
export function Grid({ columnCount, minColumnWidth, children }) {
  const fittingColumnCount = Math.floor(useTextWidth() / minColumnWidth);
  const rowLength = Math.max(1, Math.min(columnCount, fittingColumnCount));
  const cells = Children.toArray(children);
  const rows = Array.from({ length: Math.ceil(cells.length / rowLength) }, (_, rowIndex) =>
    cells.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );

  return (
    <View style={styles.grid}>
      {rows.map((row) => (
        <View key={row[0].key} style={styles.row}>
          {row.map((cell) => (
            <View key={cell.key} style={styles.cell}>
              {cell}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
