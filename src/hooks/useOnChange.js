import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `handleChange` after `value` has changed, but not for its first value. */
export function useOnChange(value, handleChange) {
  const previousValueRef = useRef(value);
  const notifyChange = useEffectEvent(() => handleChange());

  useEffect(() => {
    if (previousValueRef.current !== value) notifyChange();
    previousValueRef.current = value;
  }, [value]);
}
