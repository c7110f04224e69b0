import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';

/** Holds back the back button, Android's back and the iOS swipe while `isDirty`. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(isDirty && !isLeaving, ({data}) =>
    setBlockedAction(data.action),
  );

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
