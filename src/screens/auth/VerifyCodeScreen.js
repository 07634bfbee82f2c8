import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { AuthFormScreen } from '../../components/account/AuthFormScreen';
import { CODE_LENGTH, CodeField } from '../../components/account/CodeField';
import { TextButton } from '../../components/common/TextButton';
import { useSignInSteps } from '../../hooks/auth';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { showSuccessToast } from '../../store/toastStore';
import { buildMessage } from '../../utils/fieldSchemas';

const schema = object({ code: string().length(CODE_LENGTH, buildMessage('incomplete_code')) });

export function VerifyCodeScreen({ route }) {
  const { challengeToken, email } = route.params;
  const { t } = useTranslation();
  const { verifyCode, resendCode } = useSignInSteps();
  const form = useValidatedForm(schema, { code: '' }, { reValidateMode: 'onSubmit' });

  const [submitForm, isLoading] = useFormSubmit(form, ({ code }) =>
    verifyCode({ challengeToken, code }),
  );
  const [sendNewCode, isResending] = useAsyncAction(async () => {
    await resendCode({ challengeToken });
    form.clearErrors();
    showSuccessToast(t('auth.codeResent'));
  });

  return (
    <AuthFormScreen
      title={t('auth.codeTitle')}
      message={t('auth.codeMessage', { email })}
      form={form}
      submitButton={{ label: t('common.continue'), onPress: submitForm, isLoading }}
    >
      <CodeField name="code" label={t('auth.code')} onFilled={submitForm} />
      <TextButton
        label={t('auth.resendCode')}
        requiresConnection
        isLoading={isResending}
        onPress={sendNewCode}
      />
    </AuthFormScreen>
  );
}
