import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';
import {CoveredTimerContext} from '../components/timer';
import {selectRole, selectSession, type RootState} from '../core';
import {useActions, useAppSelector, useServices} from '../hooks';
import {getTimerView, isRunning} from '../timer';

/** What the archers have to see on this device. A remote faces no archers. */
function selectUrgency(state: RootState): 'emergency' | 'running' | null {
  const session = selectSession(state);
  const role = selectRole(state);
  // A device that is still pairing has a session too, but no role yet.
  if (!session || (role !== 'simple' && role !== 'display')) {
    return null;
  }
  if (session.isEmergency) {
    return 'emergency';
  }
  return isRunning(session) ? 'running' : null;
}

/**
 * Wraps each screen that can open above a timer. It keeps Emergency stop in
 * reach, and uncovers a display when its clock starts or an emergency begins.
 */
export function CoveringScreenLayout({children}: {children: ReactNode}) {
  const navigation = useNavigation();
  const {sendCommand} = useActions();
  const {haptics} = useServices();
  const session = useAppSelector(selectSession);
  const hasRole = useAppSelector(selectRole) !== null;
  const urgency = useAppSelector(selectUrgency);
  const previousUrgency = useRef(urgency);

  useEffect(() => {
    const hasBegun = urgency !== null && urgency !== previousUrgency.current;
    previousUrgency.current = urgency;
    if (hasBegun && navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [navigation, urgency]);

  function raiseEmergency() {
    navigation.dispatch(StackActions.popToTop());
    sendCommand({type: 'emergency'});
    haptics.play('press');
  }

  const coveredTimer =
    hasRole && session ? {view: getTimerView(session), raiseEmergency} : null;
  return (
    <CoveredTimerContext value={coveredTimer}>{children}</CoveredTimerContext>
  );
}
