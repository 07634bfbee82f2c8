import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { spacing } from '../../theme/tokens';
import { toggleValue } from '../../utils/options';
import { Chip } from '../common/FilterChips';

/** Options as wrapping chips. A field whose value is an array takes several of them. */
export function ChipField({ name, label, hint, options }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const isMultiple = Array.isArray(value);

  return (
    <FieldFrame label={label} hint={hint} error={error} focusRef={ref}>
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={isMultiple ? value.includes(option.value) : value === option.value}
            onPress={() => onChange(isMultiple ? toggleValue(value, option.value) : option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
