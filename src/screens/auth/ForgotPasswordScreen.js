import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AuthFormScreen } from '../../components/account/AuthFormScreen';
import { Notice } from '../../components/common/Notice';
import { EmailField } from '../../components/forms/TextField';
import { useSignInSteps } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { InfoIcon } from '../../theme/icons';
import { emailSchema } from '../../utils/fieldSchemas';

const schema = object({ email: emailSchema });

export function ForgotPasswordScreen({ route }) {
  const { t } = useTranslation();
  const form = useValidatedForm(schema, { email: route.params.email });
  const [submitForm, isLoading] = useFormSubmit(form, useSignInSteps().requestPasswordReset);

  return (
    <AuthFormScreen
      title={t('auth.forgotTitle')}
      message={t('auth.forgotMessage')}
      form={form}
      submitButton={{ label: t('auth.sendCode'), onPress: submitForm, isLoading }}
    >
      <EmailField
        name="email"
        label={t('fields.email')}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Notice tone="info" icon={InfoIcon} message={t('auth.forgotHint')} />
    </AuthFormScreen>
  );
}
