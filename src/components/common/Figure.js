import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { Card } from './Card';
import { Grid } from './Grid';
import { Touchable } from './Touchable';
import { radii, sizes, spacing, tones } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';

/** A number above its label. `tone` adds a coloured dot. */
export function Figure({ value, label, tone, isCentered, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${label} ${value}`}
      onPress={onPress}
      style={[styles.figure, isCentered && styles.centered]}
    >
      <AppText variant="title">{formatNumber(value)}</AppText>
      <View style={styles.labelRow}>
        {tone && <View style={[styles.dot, { backgroundColor: tones[tone].text }]} />}
        <Caption isCentered={isCentered} style={styles.label}>
          {label}
        </Caption>
      </View>
    </Container>
  );
}

export function FigureGrid({ columnCount = 3, minColumnWidth = 100, children }) {
  return (
    <View style={styles.grid}>
      <Grid columnCount={columnCount} minColumnWidth={minColumnWidth}>
        {children}
      </Grid>
    </View>
  );
}

export function FigureCard(props) {
  return (
    <Card>
      <FigureGrid {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.md, paddingVertical: spacing.ms },
  figure: { minHeight: sizes.touchTarget, alignItems: 'flex-start' },
  centered: { alignItems: 'center' },
  labelRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
});
