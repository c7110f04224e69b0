import {
  Animated,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TextScaleLimit} from '../../components';
import {
  DoubleTapShield,
  MutedNotice,
  type TimerPanel,
} from '../../components/timer';
import {colors} from '../../theme';
import type {TimerView} from '../../timer';
import {DisplayControls} from './DisplayControls';
import {getDisplayLayout, type FaceKind} from './displayLayout';
import {EmergencyFace, SingleFace} from './faces';
import {HeadToHeadFace} from './HeadToHeadFace';
import type {LinkSummary} from './LinkBadges';
import {RegionView} from './RegionView';
import {styles} from './styles';
import {useControlsVisibility} from './useControlsVisibility';

/** A slow, firm press still counts as a tap. */
const MAX_TAP_DURATION_MS = 5000;

const FACES = {
  clock: SingleFace,
  word: SingleFace,
  sides: HeadToHeadFace,
  emergency: EmergencyFace,
};

function getFaceKind(view: TimerView): FaceKind {
  if (view.isEmergency) {
    return 'emergency';
  }
  if (view.sides) {
    return 'sides';
  }
  return view.countdown ? 'clock' : 'word';
}

interface DisplayViewProps {
  view: TimerView;
  link: LinkSummary;
  panel: TimerPanel;
  hasController: boolean;
  isMuted: boolean;
  onShowPairing(): void;
  onExit(): void;
}

export function DisplayView({
  view,
  link,
  hasController,
  isMuted,
  ...controlsProps
}: DisplayViewProps) {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCounting = Boolean(view.countdown?.endsAt);
  const controls = useControlsVisibility(!isCounting && !hasController);
  const kind = getFaceKind(view);
  const layout = getDisplayLayout({
    windowSize,
    insets,
    kind,
    hasControls: controls.isVisible,
  });
  const Face = FACES[kind];
  const tap = Gesture.Tap()
    .withTestId('reveal-controls')
    .runOnJS(true)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(controls.revealControls);

  return (
    <View style={styles.fill}>
      {/* Beneath the face, where only a screen reader or a keyboard reaches it. */}
      {!controls.isVisible && (
        <Pressable
          role="button"
          aria-label="Show controls"
          onPress={controls.pinControls}
          onAccessibilityTap={controls.pinControls}
          style={StyleSheet.absoluteFill}
        />
      )}
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={styles.fill}>
          <Face view={view} link={link} layout={layout} />
          {isMuted && kind === 'word' && (
            <RegionView
              region={layout.main}
              color="transparent"
              style={styles.mutedRegion}>
              <View style={styles.mutedNotice}>
                <TextScaleLimit value={1}>
                  <MutedNotice />
                </TextScaleLimit>
              </View>
            </RegionView>
          )}
        </View>
      </GestureDetector>
      {controls.isVisible && (
        <RegionView region={layout.controls} color={colors.rail}>
          <Animated.View
            onTouchStart={controls.restartTimeout}
            style={[styles.fill, {opacity: controls.opacity}]}>
            <DisplayControls {...controlsProps} layout={layout} />
          </Animated.View>
          <DoubleTapShield />
        </RegionView>
      )}
    </View>
  );
}
