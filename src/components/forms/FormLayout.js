import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../theme/tokens';
import { ActionBar, OfflineHint } from '../common/ActionBar';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ScrollBody } from '../common/ScrollBody';
import { Sheet } from '../common/Sheet';

function UnsavedChangesSheet({ guard, saveButton }) {
  const { t } = useTranslation();

  function saveChanges() {
    guard.stayOnScreen();
    saveButton.onPress();
  }

  return (
    <Sheet
      title={t('forms.unsavedTitle')}
      message={t('forms.unsavedMessage')}
      onClose={guard.stayOnScreen}
      actions={
        <>
          {saveButton.requiresConnection && <OfflineHint />}
          <ButtonRow>
            <Button
              label={t('common.discard')}
              variant="secondaryDanger"
              onPress={guard.leaveScreen}
            />
            <Button {...saveButton} onPress={saveChanges} />
          </ButtonRow>
        </>
      }
    />
  );
}

/**
 * The body of a form screen: scrolling fields, pinned buttons, and the question before leaving.
 * @param {object} props
 * @param {ReturnType<import('../../hooks/useLeaveGuard').useLeaveGuard>} props.guard
 * @param {object} props.saveButton The props of the Button that saves and leaves.
 * @param {object} [props.submitButton] The props of a second, primary Button.
 */
export function FormLayout({ form, guard, saveButton, submitButton, hint, children }) {
  const { t } = useTranslation();
  return (
    <FormProvider {...form}>
      <ScrollBody gap={spacing.md}>{children}</ScrollBody>
      <ActionBar hint={hint} offlineHint={submitButton && t('offline.submitHint')}>
        <Button {...saveButton} variant={submitButton ? 'secondary' : 'primary'} />
        {submitButton && <Button requiresConnection {...submitButton} />}
      </ActionBar>
      {guard.isConfirming && <UnsavedChangesSheet guard={guard} saveButton={saveButton} />}
    </FormProvider>
  );
}
