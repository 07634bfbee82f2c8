import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { buildBoxStyle } from './TextBox';
import { colors } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { ButtonRow } from '../common/ButtonRow';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

function ChoiceCard({ label, icon, isSelected, isInvalid, onPress }) {
  const color = isSelected ? colors.primary : colors.text;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        buildBoxStyle({ isFocused: isSelected, isInvalid }),
        styles.card,
        isSelected && styles.selectedCard,
      ]}
    >
      {icon && <Icon icon={icon} color={isSelected ? color : colors.textMuted} />}
      <AppText variant="label" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Two or three options as cards, all visible at once. */
export function ChoiceField({ name, label, hint, options, onPicked }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });

  function pickValue(pickedValue) {
    if (pickedValue === value) return;
    onChange(pickedValue);
    onPicked?.(pickedValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} focusRef={ref}>
      <View role="radiogroup" aria-label={label}>
        <ButtonRow>
          {options.map((option) => (
            <ChoiceCard
              key={option.value}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              isInvalid={Boolean(error)}
              onPress={() => pickValue(option.value)}
            />
          ))}
        </ButtonRow>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: 6, paddingHorizontal: 6 },
  selectedCard: { backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
});
