import {useEffect, useState} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from '../../components';
import {useServices} from '../../hooks';

const VISIBLE_DURATION_MS = 5000;
const FADE_DURATION_MS = 200;

/** `pinned` controls were asked for by a screen reader or a keyboard. */
type Visibility = 'hidden' | 'shown' | 'pinned';

/** The controls show after a tap and then fade, unless `isFadeDisabled` is true. */
export function useControlsVisibility(isFadeDisabled: boolean) {
  const {clock} = useServices();
  const isMotionReduced = useReducedMotion();
  const [visibility, setVisibility] = useState<Visibility>('hidden');
  const [touchCount, setTouchCount] = useState(0);
  const [opacity] = useState(() => new Animated.Value(1));
  if (isFadeDisabled && visibility === 'hidden') {
    setVisibility('shown');
  }

  useEffect(() => {
    if (visibility !== 'shown' || isFadeDisabled) {
      return undefined;
    }
    const cancelFade = clock.startTimer(VISIBLE_DURATION_MS, () => {
      if (!isMotionReduced) {
        Animated.timing(opacity, {
          toValue: 0,
          duration: FADE_DURATION_MS,
          useNativeDriver: true,
        }).start();
      }
    });
    const cancelHide = clock.startTimer(
      VISIBLE_DURATION_MS + FADE_DURATION_MS,
      () => setVisibility('hidden'),
    );
    return () => {
      cancelFade();
      cancelHide();
      opacity.setValue(1);
    };
  }, [clock, visibility, isFadeDisabled, touchCount, isMotionReduced, opacity]);

  const restartTimeout = () => setTouchCount(count => count + 1);

  return {
    isVisible: visibility !== 'hidden',
    opacity,
    restartTimeout,
    revealControls() {
      setVisibility('shown');
      restartTimeout();
    },
    pinControls: () => setVisibility('pinned'),
  };
}
