import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';

export function Card({ isPadded, style, children }) {
  return <View style={[styles.card, isPadded && styles.padded, style]}>{children}</View>;
}

/** A card whose children are rows between hairlines. Renders nothing without rows. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children).filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <Card>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.ms, padding: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
