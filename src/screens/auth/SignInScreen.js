import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object } from 'yup';

import { SignInHero } from '../../components/account/SignInHero';
import { AppText, Caption } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { FocusedStatusBar } from '../../components/common/Screen';
import { TextButton } from '../../components/common/TextButton';
import { EmailField, PasswordField } from '../../components/forms/TextField';
import { useSignInSteps } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { describeError } from '../../i18n/errorMessages';
import { useIsOffline } from '../../store/networkStore';
import { useSessionStore } from '../../store/sessionStore';
import { CircleAlertIcon, WifiOffIcon } from '../../theme/icons';
import { colors, radii, spacing } from '../../theme/tokens';
import { currentPasswordSchema, emailSchema } from '../../utils/fieldSchemas';

const schema = object({ email: emailSchema, password: currentPasswordSchema });
// Keeps the password field and the button visible while the e-mail field has the focus.
const KEYBOARD_CLEARANCE = 200;

function SignInNotice({ error }) {
  const { t } = useTranslation();
  const endReason = useSessionStore((state) => state.endReason);
  const isOffline = useIsOffline();
  const cause = error ?? (endReason && { code: endReason });

  return (
    <>
      {cause && (
        <Notice
          isAlert
          tone={cause.code.startsWith('session') ? 'info' : 'danger'}
          icon={CircleAlertIcon}
          title={describeError(cause)}
        />
      )}
      {isOffline && !error && <Notice icon={WifiOffIcon} title={t('auth.offline')} />}
    </>
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const form = useValidatedForm(schema, { email: '', password: '' });
  const { signIn } = useSignInSteps();
  const [signInError, setSignInError] = useState(null);

  const [submitForm, isSubmitting] = useFormSubmit(form, async (values) => {
    setSignInError(null);
    try {
      await signIn(values);
    } catch (error) {
      if (!error.isClientError) throw error;
      setSignInError(Object.values(error.fields)[0] ?? error);
    }
  });

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <SignInHero />
        <View style={[styles.form, { paddingBottom: insets.bottom + spacing.lg }]}>
          <AppText variant="headline" role="heading">
            {t('auth.signIn')}
          </AppText>
          <SignInNotice error={signInError} />
          <FormProvider {...form}>
            <EmailField
              name="email"
              label={t('fields.email')}
              autoComplete="username"
              nextField="password"
            />
            <PasswordField
              name="password"
              label={t('auth.password')}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={submitForm}
            />
          </FormProvider>
          <View style={styles.buttons}>
            <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submitForm} />
            <TextButton
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
            />
          </View>
          <Caption isCentered style={styles.footnote}>
            {t('auth.noAccount')}
          </Caption>
        </View>
      </KeyboardAwareScrollView>
      <View style={[styles.statusBarFill, { height: insets.top }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  scrollContent: { flexGrow: 1 },
  statusBarFill: { position: 'absolute', top: 0, width: '100%', backgroundColor: colors.primary },
  form: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
  footnote: { marginTop: 'auto' },
});
