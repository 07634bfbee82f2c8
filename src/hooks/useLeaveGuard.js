import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * While `isGuarding`, holds back the header button, Android's back button and the iOS swipe.
 * The caller asks the user while `isConfirming`; `leaveScreen` leaves without asking.
 */
export function useLeaveGuard(isGuarding) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(isGuarding, ({ data }) => {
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
    isConfirming: blockedAction !== null,
    leaveScreen,
    stayOnScreen: () => setBlockedAction(null),
  };
}
