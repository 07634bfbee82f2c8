import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';
import { EyeIcon, EyeOffIcon } from '../../theme/icons';
import { colors } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';

/** A text input of the enclosing form. The return key moves to `nextField`, if there is one. */
export function TextField({ name, label, hint, isOptional, nextField, ...inputProps }) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  const returnKeyProps = nextField && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };

  return (
    <FieldFrame
      label={label}
      labelDetail={isOptional && t('common.optional')}
      hint={hint}
      error={error}
    >
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(error)}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

/** Holds the typed text; the form's schema casts it to a number. */
export function DecimalField(props) {
  return <TextField inputMode="decimal" maxLength={12} selectTextOnFocus {...props} />;
}

export function EmailField(props) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOffIcon : EyeIcon}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          color={colors.textMuted}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
