import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AuthFormScreen } from '../../components/account/AuthFormScreen';
import { NewPasswordField } from '../../components/account/NewPasswordField';
import { useSignInSteps } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { newPasswordSchema } from '../../utils/fieldSchemas';

const schema = object({ password: newPasswordSchema });

export function SetPasswordScreen({ route }) {
  const { challengeToken } = route.params;
  const { t } = useTranslation();
  const { setPassword } = useSignInSteps();
  const form = useValidatedForm(schema, { password: '' });
  const [submitForm, isLoading] = useFormSubmit(form, ({ password }) =>
    setPassword({ challengeToken, password }),
  );

  return (
    <AuthFormScreen
      title={t('auth.setPasswordTitle')}
      message={t('auth.setPasswordMessage')}
      form={form}
      submitButton={{ label: t('auth.savePassword'), onPress: submitForm, isLoading }}
    >
      <NewPasswordField name="password" onSubmit={submitForm} />
    </AuthFormScreen>
  );
}
