import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { SheetActions } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';

function DiscardConfirmation({ onKeep, onDiscard }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice isAlert title={t('drafts.discardTitle')} />
      <ButtonRow>
        <Button label={t('common.discard')} variant="secondaryDanger" onPress={onDiscard} />
        <Button label={t('forms.keepEditing')} onPress={onKeep} />
      </ButtonRow>
    </>
  );
}

/** A short form in a sheet. It closes when `onSubmit` succeeds, and asks before it drops changes. */
export function FormSheet({ form, submitButton, onSubmit, onClose, children, ...sheetProps }) {
  const { isDirty } = useFormState({ control: form.control });
  const confirmation = useDisclosure();
  const requestClose = isDirty ? confirmation.open : onClose;
  const [submitForm, isSubmitting] = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  const actions = confirmation.isOpen ? (
    <DiscardConfirmation onKeep={confirmation.close} onDiscard={onClose} />
  ) : (
    <SheetActions
      {...submitButton}
      isLoading={isSubmitting}
      onPress={submitForm}
      onCancel={requestClose}
    />
  );

  return (
    <Sheet {...sheetProps} actions={actions} onClose={requestClose}>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
