import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldFrame } from './FieldFrame';
import { buildBoxStyle } from './TextBox';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ChevronDownIcon } from '../../theme/icons';
import { colors, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';

/**
 * A field that shows its value as text and opens a picker to change it.
 * @param {object} props
 * @param {(value: unknown) => string} props.formatValue
 * @param {(picker: { title, value, onPick, onClose }) => import('react').ReactNode} props.renderPicker
 */
export function PickerField({
  name,
  label,
  hint,
  icon,
  placeholder,
  isOptional,
  disabled,
  formatValue,
  renderPicker,
  onPicked,
}) {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name });
  const isEmpty = value === null || value === '';
  const text = isEmpty ? (placeholder ?? t('common.choose')) : formatValue(value);

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  function pickValue(pickedValue) {
    picker.close();
    onChange(pickedValue);
    onPicked?.(pickedValue);
  }

  return (
    <FieldFrame
      label={label}
      labelDetail={isOptional && t('common.optional')}
      hint={hint}
      error={error}
      focusRef={ref}
    >
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        disabled={disabled}
        onPress={openPicker}
        style={[buildBoxStyle({ isInvalid: Boolean(error) }), disabled && styles.disabled]}
      >
        {icon && <Icon icon={icon} />}
        <AppText color={isEmpty || disabled ? colors.textMuted : colors.text} style={styles.text}>
          {text}
        </AppText>
        {!icon && <Icon icon={ChevronDownIcon} />}
      </Touchable>
      {isOptional && !isEmpty && (
        <TextButton label={t('common.clear')} onPress={() => onChange(null)} />
      )}
      {picker.isOpen &&
        renderPicker({ title: label, value, onPick: pickValue, onClose: picker.close })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.xs },
  disabled: { borderColor: colors.border, backgroundColor: colors.fill },
});
