import { useEffect, useRef, useState } from 'react';

import { dismissRetryToast, showErrorToast } from '../store/toastStore';

/**
 * Runs a user's action once at a time. A failure shows a toast, with Retry where that can help.
 * @returns {[(...args: unknown[]) => Promise<void>, boolean]} The runner and whether it is running.
 */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);
  const retryRef = useRef(null);
  // Retry runs the action of the latest render, which reads the current form values and version.
  const actionRef = useRef(action);

  useEffect(() => {
    actionRef.current = action;
  });
  useEffect(() => () => dismissRetryToast(retryRef.current), []);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    dismissRetryToast(retryRef.current);
    try {
      await actionRef.current(...args);
    } catch (error) {
      if (error.code === 'cancelled') return;
      if (!error.code) console.error(error);
      retryRef.current = error.isTransient ? () => runAction(...args) : null;
      showErrorToast(error, retryRef.current);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
