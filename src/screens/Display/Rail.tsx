/** The dark band with the detail and the end, in each of its shapes. */
import {StyleSheet, View} from 'react-native';
import {ClockText, wrapCaption, type Size} from '../../components/timer';
import {spacing} from '../../theme';
import type {Position, TimerView} from '../../timer';
import {getBadgesHeight, LinkBadges, type LinkSummary} from './LinkBadges';

interface RailProps extends Size {
  view: TimerView;
  link: LinkSummary;
}

/** False before a drill, whose note already begins with "NEXT". */
function hasNextHeading({isUpcoming, detailLabel, nextLabel}: TimerView) {
  return isUpcoming && (detailLabel !== '' || nextLabel === '');
}

/** The phase's word while the main area shows digits, otherwise "NEXT". */
function Heading({view, ...box}: {view: TimerView} & Size) {
  return view.countdown ? (
    <ClockText {...box} text={view.phaseLabel} testID="phase-label" />
  ) : (
    <ClockText {...box} text={hasNextHeading(view) ? 'NEXT' : ''} />
  );
}

function getNote(view: TimerView): string {
  return (view.countdown && view.caption) || view.nextLabel;
}

/** "END" over "3/20". */
function PositionBlock({
  position: {word, number, total},
  width,
  height,
  isCentered = false,
}: Size & {position: Position; isCentered?: boolean}) {
  return (
    <View style={[isCentered ? styles.center : styles.end, {gap: height / 8}]}>
      <ClockText
        text={word.toUpperCase()}
        width={width}
        height={height * 0.22}
        isMuted
      />
      <View style={styles.baseline}>
        <ClockText
          text={`${number}`}
          width={total === null ? width : width * 0.56}
          height={height * 0.65}
          testID="end-number"
        />
        <ClockText
          text={total === null ? '' : `/${total}`}
          width={width * 0.42}
          height={height * 0.28}
          isMuted
        />
      </View>
    </View>
  );
}

export function ColumnRail({view, link, ...size}: RailProps) {
  const width = size.width * 0.82;
  const unit = Math.min(size.height - getBadgesHeight(link), width * 2.7) / 100;
  const small = {width, height: unit * 5.5, isMuted: true};
  const {position, detailLabel} = view;
  return (
    <View style={styles.column}>
      <Heading view={view} width={width} height={unit * 8.5} />
      <View style={[styles.center, {gap: unit * 3.5}]}>
        {view.countdown && view.isUpcoming && (
          <ClockText {...small} text="NEXT" />
        )}
        {detailLabel ? (
          <ClockText
            text={detailLabel}
            width={width}
            height={unit * 27}
            testID="detail-label"
          />
        ) : (
          <PositionBlock
            position={position}
            width={width}
            height={unit * 36}
            isCentered
          />
        )}
        {wrapCaption(getNote(view)).map(line => (
          <ClockText {...small} key={line} text={line} />
        ))}
      </View>
      {detailLabel !== '' && (
        <View style={[styles.baseline, {gap: unit * 1.5}]}>
          <ClockText
            {...small}
            text={position.word.toUpperCase()}
            width={width * 0.66}
          />
          <ClockText
            text={`${position.number}`}
            width={width * 0.6}
            height={unit * 16}
            testID="end-number"
          />
        </View>
      )}
      <LinkBadges {...link} />
    </View>
  );
}

/** The detail on the left and the end on the right, exactly of this size. */
function DetailAndPosition({view, width, height}: {view: TimerView} & Size) {
  const {detailLabel, position} = view;
  const note = getNote(view);
  const small = {width: width * 0.52, height: height * 0.2, isMuted: true};
  if (!detailLabel && !note) {
    return (
      <PositionBlock
        position={position}
        width={width}
        height={height}
        isCentered
      />
    );
  }
  const noteLines = detailLabel ? [note] : wrapCaption(note);
  return (
    <View style={[styles.row, {width, height}]}>
      <View style={{gap: height * 0.1}}>
        {hasNextHeading(view) && <ClockText {...small} text="NEXT" />}
        <ClockText
          text={detailLabel}
          width={width * 0.5}
          height={height * (view.isUpcoming || note ? 0.7 : 1)}
          testID="detail-label"
        />
        {!(view.isUpcoming && detailLabel) &&
          noteLines.map(line => (
            <ClockText
              {...small}
              key={line}
              text={line}
              height={height * (detailLabel ? 0.2 : 0.3)}
            />
          ))}
      </View>
      <PositionBlock position={position} width={width * 0.44} height={height} />
    </View>
  );
}

export function RowRail({view, width, height}: Omit<RailProps, 'link'>) {
  return (
    <View style={styles.column}>
      <DetailAndPosition
        view={view}
        width={width * 0.86}
        height={height * 0.72}
      />
    </View>
  );
}

/** What is left of the column above the controls. */
export function FoldedRail({view, link, ...size}: RailProps) {
  const width = size.width - 2 * spacing.md;
  const height = Math.min(size.height - getBadgesHeight(link), width);
  return (
    <View style={styles.column}>
      <Heading view={view} width={width} height={height * 0.22} />
      <DetailAndPosition view={view} width={width} height={height * 0.48} />
      <LinkBadges {...link} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, alignItems: 'center', justifyContent: 'space-evenly'},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  center: {alignItems: 'center'},
  end: {alignItems: 'flex-end'},
  baseline: {flexDirection: 'row', alignItems: 'flex-end'},
});
