import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { MinusIcon, PlusIcon } from '../../theme/icons';
import { colors, radii } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { MAX_HOURS_PER_DAY } from '../../utils/limits';
import { parseDecimal, sumDecimals } from '../../utils/numbers';
import { IconButton } from '../common/IconButton';

const MAX_HOURS_TEXT_LENGTH = 5;

function StepButton(props) {
  return <IconButton {...props} style={styles.button} />;
}

export function HoursStepper({ dayName, value, isInvalid, inputRef, onChange }) {
  const { t } = useTranslation();
  const hours = parseDecimal(value) || 0;

  function stepHours(step) {
    onChange(String(Math.min(Math.max(sumDecimals([hours, step]), 0), MAX_HOURS_PER_DAY)));
  }

  return (
    <View style={styles.stepper}>
      <StepButton
        icon={MinusIcon}
        label={t('timesheets.decreaseHours', { day: dayName })}
        disabled={hours <= 0}
        onPress={() => stepHours(-1)}
      />
      <TextInput
        ref={inputRef}
        aria-label={t('timesheets.dayHours', { day: dayName })}
        value={value}
        onChangeText={onChange}
        inputMode="decimal"
        maxLength={MAX_HOURS_TEXT_LENGTH}
        maxFontSizeMultiplier={1.2}
        selectTextOnFocus
        style={[styles.input, hours === 0 && styles.zero, isInvalid && styles.invalid]}
      />
      <StepButton
        icon={PlusIcon}
        label={t('timesheets.increaseHours', { day: dayName })}
        disabled={hours >= MAX_HOURS_PER_DAY}
        onPress={() => stepHours(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  button: { borderRadius: radii.card, backgroundColor: colors.fill },
  input: {
    ...typography.stepperInput,
    width: 46,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
  },
  zero: { color: colors.textMuted },
  invalid: { color: colors.danger },
});
