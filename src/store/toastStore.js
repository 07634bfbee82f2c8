import { create } from 'zustand';

import { describeError } from '../i18n/errorMessages';

/** `hostIds` lists the mounted toast hosts. The last one is on top and shows the toast. */
export const useToastStore = create(() => ({ toast: null, hostIds: [] }));

export function showSuccessToast(message) {
  useToastStore.setState({ toast: { kind: 'success', message } });
}

export function showErrorToast(error, onRetry) {
  useToastStore.setState({ toast: { kind: 'error', message: describeError(error), onRetry } });
}

export function dismissToast() {
  useToastStore.setState({ toast: null });
}

/** Dismisses the toast only if it offers `onRetry`. */
export function dismissRetryToast(onRetry) {
  if (onRetry && useToastStore.getState().toast?.onRetry === onRetry) dismissToast();
}
