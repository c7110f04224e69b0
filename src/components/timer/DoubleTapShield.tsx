import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Covers its parent for a moment after it mounts. Buttons that appear under a
 * finger must not receive the second half of a double tap.
 */
export function DoubleTapShield() {
  const {clock} = useServices();
  const [isActive, setIsActive] = useState(true);
  useEffect(
    () => clock.startTimer(DOUBLE_TAP_INTERVAL_MS, () => setIsActive(false)),
    [clock],
  );
  return isActive ? (
    <View
      collapsable={false}
      style={StyleSheet.absoluteFill}
      testID="double-tap-shield"
    />
  ) : null;
}
