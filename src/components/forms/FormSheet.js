import { FormProvider } from 'react-hook-form';

import { useFormSubmit } from '../../hooks/useFormSubmit';
import { SheetActions } from '../common/ConfirmSheet';
import { Sheet } from '../common/Sheet';

/** A short form in a sheet. It closes when `onSubmit` succeeds, and keeps its values otherwise. */
export function FormSheet({ form, submitButton, onSubmit, onClose, children, ...sheetProps }) {
  const [submitForm, isSubmitting] = useFormSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      // A stray tap outside the sheet must not discard typed text.
      closesOnBackdrop={!form.formState.isDirty}
      onClose={onClose}
      actions={
        <SheetActions
          {...submitButton}
          isLoading={isSubmitting}
          onPress={submitForm}
          onCancel={onClose}
        />
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
