import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

export function Chip({ label, isSelected, role = 'radio', onPress }) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <AppText variant="captionMedium" color={isSelected ? colors.textInverse : colors.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** @param {{ options: { value: unknown, label: string, count?: number }[] }} props */
export function FilterChips({ options, value, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginTop: spacing.ms },
  row: { gap: spacing.sm, paddingHorizontal: spacing.md },
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
});
