import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../utils/limits';
import { PasswordField } from '../forms/TextField';

export function NewPasswordField({ name, onSubmit }) {
  const { t } = useTranslation();
  return (
    <PasswordField
      name={name}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}
