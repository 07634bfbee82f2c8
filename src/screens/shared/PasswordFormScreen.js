import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AuthFormScreen } from '../../components/account/AuthFormScreen';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { PasswordField } from '../../components/forms/TextField';
import { useUpdatePasswordMutation } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../store/toastStore';
import { currentPasswordSchema, newPasswordSchema } from '../../utils/fieldSchemas';

const schema = object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function PasswordFormScreen({ navigation }) {
  const { t } = useTranslation();
  const updatePassword = useUpdatePasswordMutation();
  const form = useValidatedForm(schema, { currentPassword: '', newPassword: '' });

  const [submitForm, isLoading] = useFormSubmit(form, async (values) => {
    await updatePassword(values);
    showSuccessToast(t('auth.passwordChanged'));
    navigation.goBack();
  });

  return (
    <AuthFormScreen
      title={t('auth.changePasswordTitle')}
      message={t('auth.changePasswordMessage')}
      form={form}
      submitButton={{ label: t('auth.savePassword'), onPress: submitForm, isLoading }}
    >
      <PasswordField
        name="currentPassword"
        label={t('auth.currentPassword')}
        autoComplete="current-password"
        nextField="newPassword"
      />
      <NewPasswordField name="newPassword" onSubmit={submitForm} />
    </AuthFormScreen>
  );
}
