import { useAsyncAction } from './useAsyncAction';
import { describeError } from '../i18n/errorMessages';

/** Shows the field errors of a 422 on their fields, and rethrows what has no field in `form`. */
function showFieldErrors(form, error) {
  const fieldErrors = Object.entries(error.fields ?? {});
  const visibleErrors = fieldErrors.filter(([name]) => form.getValues(name) !== undefined);
  if (visibleErrors.length === 0) throw fieldErrors[0]?.[1] ?? error;

  visibleErrors.forEach(([name, fieldError], index) => {
    const message = describeError(fieldError);
    form.setError(name, { type: fieldError.code, message }, { shouldFocus: index === 0 });
  });
}

/** Like useAsyncAction, for an action that takes the validated values of `form`. */
export function useFormSubmit(form, submitValues) {
  return useAsyncAction(() =>
    form.handleSubmit(async (values) => {
      try {
        await submitValues(values);
      } catch (error) {
        showFieldErrors(form, error);
      }
    })(),
  );
}
