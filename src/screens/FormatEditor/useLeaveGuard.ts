import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/**
 * Holds back the back button, Android's back and the iOS swipe while `isDirty`.
 * The return to an open timer cannot wait for an answer, so it is reported to
 * `onInterrupt` and goes ahead.
 */
export function useLeaveGuard(isDirty: boolean, onInterrupt: () => void) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(isDirty && !isLeaving, ({data: {action}}) => {
    if (action.type === 'POP_TO_TOP') {
      onInterrupt();
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  // An effect, because the guard is lifted only by the render that precedes it.
  useEffect(() => {
    if (isLeaving) {
      navigation.goBack();
    }
  }, [isLeaving, navigation]);

  return {
    isAsking: blockedAction !== null,
    cancelLeaving: () => setBlockedAction(null),
    confirmLeaving() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    leaveWithoutAsking: () => setIsLeaving(true),
  };
}
