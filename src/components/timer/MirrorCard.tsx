import {StyleSheet, View} from 'react-native';
import {PHASE_COLORS, radii, shadows, spacing} from '../../theme';
import type {SideView, TimerView} from '../../timer';
import {AppText} from '../content/AppText';
import {wrapCaption, type Size} from './clockFont';
import {ClockText} from './ClockText';
import {CountdownClock} from './CountdownClock';

const PADDING = 20;
const LARGE_CARD_HEIGHT = 280;
const PROGRESS_LINE_HEIGHT = 28;

/** One side's clock, under its letter and its word. */
function SideClock({view, width, height}: {view: SideView} & Size) {
  const {background, text} = PHASE_COLORS[view.color];
  const label = {width: width * 0.6, height: height * 0.13, color: text};
  return (
    <View style={[styles.side, {width, height, backgroundColor: background}]}>
      <View style={styles.sideLabels}>
        <ClockText
          {...label}
          text={view.side}
          testID={view.isActive ? 'detail-label' : undefined}
        />
        <ClockText
          {...label}
          text={view.phaseLabel}
          testID={view.isActive ? 'phase-label' : undefined}
        />
      </View>
      <CountdownClock
        countdown={view.countdown}
        color={text}
        box={{width: width - spacing.lg, height: height * 0.54}}
        isWaiting={!view.isActive}
      />
    </View>
  );
}

function SingleClock({view, width, height}: {view: TimerView} & Size) {
  const {background, text: color} = PHASE_COLORS[view.color];
  const {countdown, phaseLabel, detailLabel, caption} = view;
  const innerWidth = width - 2 * PADDING;
  const mainWidth = innerWidth * (view.isEmergency ? 1 : 0.62);
  const label = {width: innerWidth * 0.34, height: height * 0.12, color};
  const word = {text: phaseLabel, color, testID: 'phase-label'};
  return (
    <View style={[styles.single, {height, backgroundColor: background}]}>
      {countdown ? (
        <CountdownClock
          countdown={countdown}
          color={color}
          box={{width: mainWidth, height: height * 0.68}}
        />
      ) : (
        <View style={[styles.words, view.isEmergency && styles.centered]}>
          <ClockText {...word} width={mainWidth} height={height * 0.4} />
          <ClockText {...label} text={caption} width={mainWidth} />
        </View>
      )}
      {!view.isEmergency && (
        <View style={[styles.labels, {width: label.width, gap: height / 22}]}>
          {countdown && <ClockText {...label} {...word} />}
          {countdown &&
            wrapCaption(caption).map(line => (
              <ClockText
                {...label}
                key={line}
                text={line}
                height={height * 0.09}
              />
            ))}
          {view.isUpcoming && !countdown && (
            <ClockText {...label} text="NEXT" />
          )}
          <ClockText
            {...label}
            text={detailLabel}
            height={height * 0.27}
            testID="detail-label"
          />
          <AppText
            variant={height >= LARGE_CARD_HEIGHT ? 'title' : 'subheading'}
            color={color}
            maxFontSizeMultiplier={1.1}
            style={styles.progress}>
            {view.progressLabel.replace(' · ', '\n')}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** What the displays show, on a card of the given size. */
export function MirrorCard({view, width, height}: {view: TimerView} & Size) {
  if (!view.sides) {
    return (
      <View style={styles.card}>
        <SingleClock view={view} width={width} height={height} />
      </View>
    );
  }
  return (
    <View style={[styles.card, styles.headToHead]}>
      <View style={styles.sides}>
        {view.sides.map(side => (
          <SideClock
            key={side.side}
            view={side}
            width={width / 2 - 1}
            height={height - PROGRESS_LINE_HEIGHT}
          />
        ))}
      </View>
      <AppText
        variant="subheading"
        color={PHASE_COLORS.navy.text}
        allowFontScaling={false}
        isCentered
        style={styles.progressLine}>
        {view.progressLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outline separates a navy card from the navy header.
  card: {
    ...shadows.outlineOnDark,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  headToHead: {backgroundColor: PHASE_COLORS.navy.background},
  single: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PADDING,
  },
  words: {flex: 1, gap: spacing.md},
  centered: {alignItems: 'center'},
  labels: {alignItems: 'flex-end'},
  progress: {textAlign: 'right', marginTop: -spacing.xs},
  sides: {flexDirection: 'row', justifyContent: 'space-between'},
  side: {
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.xs,
  },
  sideLabels: {flexDirection: 'row', gap: spacing.md},
  progressLine: {lineHeight: PROGRESS_LINE_HEIGHT},
});
