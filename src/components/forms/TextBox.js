import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { isRtl } from '../../i18n';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { MAX_FREE_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../utils/limits';
import { Icon } from '../common/Icon';

/** The outline that text inputs and picker fields share. A thicker border keeps the same size. */
export function buildBoxStyle({ isFocused, isInvalid, borderColor = colors.inputBorder }) {
  if (isInvalid) return [styles.box, styles.emphasizedBox, { borderColor: colors.danger }];
  if (isFocused) return [styles.box, styles.emphasizedBox, { borderColor: colors.primary }];
  return [styles.box, { borderColor }];
}

export function TextBox({ icon, trailing, isInvalid, borderColor, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline } = inputProps;

  return (
    <View style={buildBoxStyle({ isFocused, isInvalid, borderColor })}>
      {icon && <Icon icon={icon} />}
      <TextInput
        maxLength={multiline ? MAX_FREE_TEXT_LENGTH : MAX_NAME_LENGTH}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, multiline && styles.multiline, isRtl() && styles.rightToLeft]}
      />
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.ms + 1,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  emphasizedBox: { paddingHorizontal: spacing.ms, paddingVertical: 0, borderWidth: 2 },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
  },
  multiline: { minHeight: 92, paddingTop: spacing.ms, textAlignVertical: 'top' },
  // Unlike Text, TextInput does not mirror its alignment, and it has no "start" value.
  rightToLeft: { textAlign: 'right' },
  trailing: { marginEnd: -spacing.sm },
});
