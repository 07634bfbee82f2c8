import { useTranslation } from 'react-i18next';

import { useFormSubmit } from './useFormSubmit';
import { useLeaveGuard } from './useLeaveGuard';
import { useOnChange } from './useOnChange';
import { useScreenForm } from './useScreenForm';
import { showSuccessToast } from '../store/toastStore';

/**
 * The FormLayout props of a form that saves one record online and then leaves.
 * When `version` changes, the fields that the user has not edited take the record's new values.
 * @param {object} options
 * @param {(values: object) => Promise<object>} options.saveRecord
 * @param {(result: object) => object} [options.buildExitAction] Replaces going back.
 */
export function useRecordForm({
  schema,
  defaultValues,
  version,
  saveLabel,
  successMessage,
  saveRecord,
  buildExitAction,
}) {
  const { t } = useTranslation();
  const form = useScreenForm(schema, defaultValues, { storesChangesOnly: true });
  const guard = useLeaveGuard(form.formState.isDirty);
  useOnChange(version, () => form.reset(defaultValues, { keepDirtyValues: true, keepDirty: true }));

  const [saveForm, isSaving] = useFormSubmit(form, async (values) => {
    const result = await saveRecord({ ...values, version });
    showSuccessToast(successMessage ?? t('common.saved'));
    guard.leaveScreen(buildExitAction?.(result));
  });

  const label = saveLabel ?? t('common.save');
  return {
    form,
    guard,
    saveButton: { label, onPress: saveForm, isLoading: isSaving, requiresConnection: true },
  };
}
