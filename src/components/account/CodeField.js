import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { isRtl } from '../../i18n';
import { colors } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { normalizeDigits } from '../../utils/numbers';
import { FieldFrame } from '../forms/FieldFrame';

export const CODE_LENGTH = 6;

export function CodeField({ name, label, onFilled }) {
  const inputRef = useRef(null);
  const {
    field: { onChange },
    fieldState: { error },
  } = useController({ name });

  useEffect(() => {
    if (error?.type === 'invalid_code' || error?.type === 'code_expired') inputRef.current.clear();
  }, [error]);

  // OtpInput rejects Arabic-Indic digits, so the text is normalized before it gets there.
  function changeText(text) {
    inputRef.current.setValue(normalizeDigits(text).replace(/\D/g, ''));
  }

  return (
    <FieldFrame error={error}>
      <OtpInput
        ref={inputRef}
        numberOfDigits={CODE_LENGTH}
        hideStick
        focusColor={colors.primary}
        onTextChange={onChange}
        onFilled={() => onFilled()}
        textInputProps={{
          'aria-label': label,
          autoComplete: 'one-time-code',
          onChangeText: changeText,
        }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        theme={{
          containerStyle: isRtl() ? styles.leftToRight : undefined,
          pinCodeContainerStyle: [styles.cell, error && styles.invalidCell],
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: styles.digit,
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // A number reads left to right in every language.
  leftToRight: { flexDirection: 'row-reverse' },
  cell: { width: '15%', borderColor: colors.inputBorder, backgroundColor: colors.card },
  invalidCell: { borderColor: colors.danger },
  focusedCell: { borderWidth: 2 },
  digit: { ...typography.headline, color: colors.text },
});
