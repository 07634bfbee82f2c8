import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncDraft } from './drafts';
import { useAsyncAction } from './useAsyncAction';
import { useFormSubmit } from './useFormSubmit';
import { useLeaveGuard } from './useLeaveGuard';
import { useOnChange } from './useOnChange';
import { useHasFormSnapshot, useScreenForm } from './useScreenForm';
import { removeFormSnapshot, saveDraft } from '../store/draftStore';
import { useIsOffline } from '../store/networkStore';
import { showSuccessToast } from '../store/toastStore';

/**
 * The FormLayout props of a request or a week. Save and Submit both queue the draft first, so no
 * failure loses it. The `base` value holds the version and content from which the edit started.
 * @param {object} options
 * @param {(values: object) => object} options.buildDraft
 * @param {(values: object) => string[]} options.listDraftFields The fields that even a draft checks.
 * @param {(record: object) => Promise<object | void>} options.submitRecord Runs when the server
 *   holds the draft. It may return a navigation action that replaces going back.
 */
export function useDraftForm({
  schema,
  defaultValues,
  isReturned,
  saveLabel,
  buildDraft,
  listDraftFields,
  submitRecord,
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const syncQueuedDraft = useSyncDraft();
  const form = useScreenForm(schema, defaultValues);
  const guard = useLeaveGuard(form.formState.isDirty);

  const route = useRoute();
  const isEdited = useHasFormSnapshot();
  useOnChange(defaultValues.base.version, () => {
    if (isEdited) return;
    form.reset(defaultValues);
    removeFormSnapshot(route.key);
  });

  function queueDraft() {
    const values = form.getValues();
    const draft = buildDraft(values);
    const storageWrite = saveDraft(draft, values.base);
    form.reset({ ...values, base: { ...values.base, content: draft.content } });
    return { draft, storageWrite };
  }

  const [saveForm, isSaving] = useAsyncAction(async () => {
    if (!(await form.trigger(listDraftFields(form.getValues()), { shouldFocus: true }))) return;
    await queueDraft().storageWrite;
    showSuccessToast(t(isOffline ? 'drafts.savedOffline' : 'drafts.saved'));
    guard.leaveScreen();
  });

  const [submitForm, isSubmitting] = useFormSubmit(form, async () => {
    const { draft, storageWrite } = queueDraft();
    const [record] = await Promise.all([syncQueuedDraft(draft), storageWrite]);
    guard.leaveScreen(await submitRecord(record));
  });

  return {
    form,
    guard,
    saveButton: {
      label: saveLabel,
      onPress: saveForm,
      isLoading: isSaving,
      disabled: isSubmitting,
    },
    submitButton: {
      label: t(isReturned ? 'actions.resubmit' : 'actions.submit'),
      onPress: submitForm,
      isLoading: isSubmitting,
    },
  };
}
