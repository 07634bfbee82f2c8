import { FormProvider } from 'react-hook-form';

import { colors, spacing } from '../../theme/tokens';
import { ActionBar } from '../common/ActionBar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';

/** The frame of a form that holds a password or a code, and so is never stored on the phone. */
export function AuthFormScreen({ title, message, form, submitButton, children }) {
  return (
    <Screen title={title}>
      <ScrollBody gap={spacing.md}>
        <AppText color={colors.textMuted}>{message}</AppText>
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollBody>
      <ActionBar>
        <Button requiresConnection {...submitButton} />
      </ActionBar>
    </Screen>
  );
}
