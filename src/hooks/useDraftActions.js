import { useTranslation } from 'react-i18next';

import { useSyncDraft } from './drafts';
import { useAsyncAction } from './useAsyncAction';
import { useFormSubmit } from './useFormSubmit';
import { saveDraft } from '../store/draftStore';
import { useIsOffline } from '../store/networkStore';
import { showSuccessToast } from '../store/toastStore';

/**
 * Save and Submit for a request or a week. Both put the draft in the queue first, so no failure
 * loses it. The form's `base` value holds the version and content from which the edit started.
 * @param {object} options
 * @param {(values: object) => object} options.buildDraft
 * @param {(values: object) => string[]} options.listDraftFields The fields that even a draft checks.
 * @param {(record: object) => Promise<void>} options.submitRecord Runs when the server holds the draft.
 */
export function useDraftActions({ form, guard, buildDraft, listDraftFields, submitRecord }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const syncQueuedDraft = useSyncDraft();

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
    await submitRecord(record);
  });

  return {
    saveButton: { onPress: saveForm, isLoading: isSaving, disabled: isSubmitting },
    submitButton: { onPress: submitForm, isLoading: isSubmitting },
  };
}
