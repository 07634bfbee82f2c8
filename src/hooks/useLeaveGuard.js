import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

/**
 * Holds back any navigation away from a changed form: the header button, Android's back button
 * and the iOS swipe. FormLayout asks the user; `leaveScreen` leaves without asking.
 */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(action = blockedAction ?? CommonActions.goBack()) {
    isLeavingRef.current = true;
    setBlockedAction(null);
    // A slow save can finish after the user has already left.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  return {
    isAsking: blockedAction !== null,
    leaveScreen,
    stayOnScreen: () => setBlockedAction(null),
  };
}
