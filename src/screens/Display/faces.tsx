/** The Display with one clock or one word, and in an emergency. */
import {StyleSheet, View} from 'react-native';
import {OctagonAlertIcon} from '../../components';
import {ClockText, CountdownClock} from '../../components/timer';
import {colors, PHASE_COLORS, radii, spacing} from '../../theme';
import type {TimerView} from '../../timer';
import type {DisplayLayout} from './displayLayout';
import {LinkBadges, type LinkSummary} from './LinkBadges';
import {ColumnRail, FoldedRail, RowRail} from './Rail';
import {RegionView} from './RegionView';

export const PROGRESS_BAR_HEIGHT = 10;

const BADGES_WIDTH = 124;
const FRAME_WIDTH = 14;
/** A tablet has this much height above its controls. */
const MIN_COLUMN_RAIL_HEIGHT = 380;

export interface FaceProps {
  view: TimerView;
  link: LinkSummary;
  layout: DisplayLayout;
}

function PortraitHeader({view, link, layout}: FaceProps) {
  const {headerHeight, main} = layout;
  return (
    <View style={[styles.header, {height: headerHeight}]}>
      <View>
        {view.countdown && (
          <ClockText
            text={view.phaseLabel}
            color={PHASE_COLORS[view.color].text}
            width={main.content.width - BADGES_WIDTH - 2 * spacing.xl}
            height={headerHeight * 0.5}
            testID="phase-label"
          />
        )}
      </View>
      <LinkBadges {...link} />
    </View>
  );
}

function PhaseWord({view, layout}: Omit<FaceProps, 'link'>) {
  const {width, height} = layout.main.content;
  const color = PHASE_COLORS[view.color].text;
  const captionHeight = Math.min(height, width * 0.8) * 0.09;
  const spacingStyle = {gap: captionHeight, marginBottom: layout.headerHeight};
  return (
    <View style={[styles.centered, spacingStyle]}>
      <ClockText
        text={view.phaseLabel}
        color={color}
        width={width * 0.88}
        height={height * 0.42}
        testID="phase-label"
      />
      <ClockText
        text={view.caption}
        color={color}
        width={width * 0.88}
        height={captionHeight}
      />
    </View>
  );
}

export function SingleFace({view, link, layout}: FaceProps) {
  const {background, text} = PHASE_COLORS[view.color];
  const {main, rail, isLandscape, isRailFolded} = layout;
  const isRailShort =
    isRailFolded && rail.content.height < MIN_COLUMN_RAIL_HEIGHT;
  const LandscapeRail = isRailShort ? FoldedRail : ColumnRail;
  return (
    <>
      <RegionView region={main} color={background}>
        {!isLandscape && (
          <PortraitHeader view={view} link={link} layout={layout} />
        )}
        {view.countdown ? (
          <CountdownClock
            countdown={view.countdown}
            color={text}
            box={layout.digits}
            barHeight={PROGRESS_BAR_HEIGHT}
            style={styles.centered}
          />
        ) : (
          <PhaseWord view={view} layout={layout} />
        )}
      </RegionView>
      <RegionView region={rail} color={colors.rail}>
        {isLandscape ? (
          <LandscapeRail view={view} link={link} {...rail.content} />
        ) : (
          <RowRail view={view} {...rail.content} />
        )}
      </RegionView>
    </>
  );
}

export function EmergencyFace({view, link, layout}: FaceProps) {
  const {width, height} = layout.main.content;
  const isWide = width > height * 1.3;
  const wordHeight = isWide
    ? Math.min(height * 0.48, width * 0.21)
    : Math.min(height * 0.24, width * 0.3);
  return (
    <RegionView region={layout.main} color={colors.card}>
      <View style={styles.emergencyFill} />
      <View style={[styles.centered, {gap: wordHeight * 0.16}]}>
        <View style={[isWide ? styles.row : styles.column, {gap: width / 28}]}>
          <OctagonAlertIcon size={wordHeight} color={colors.textOnDark} />
          <ClockText
            text={view.phaseLabel}
            width={width * 0.8}
            height={wordHeight}
            testID="phase-label"
          />
        </View>
        <ClockText
          text={view.caption}
          width={width * 0.8}
          height={wordHeight * (isWide ? 0.2 : 0.28)}
        />
        <LinkBadges {...link} arenaSides={null} />
      </View>
    </RegionView>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 20,
  },
  centered: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row', alignItems: 'center'},
  column: {alignItems: 'center'},
  emergencyFill: {
    position: 'absolute',
    inset: FRAME_WIDTH,
    borderRadius: radii.card,
    backgroundColor: PHASE_COLORS.red.background,
  },
});
