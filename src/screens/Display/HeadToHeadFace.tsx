import {StyleSheet, View} from 'react-native';
import {ArrowBigLeftIcon, ArrowBigRightIcon} from '../../components';
import {ClockText, CountdownClock, type Size} from '../../components/timer';
import {colors, PHASE_COLORS} from '../../theme';
import type {SideView} from '../../timer';
import type {DisplayLayout} from './displayLayout';
import {PROGRESS_BAR_HEIGHT, type FaceProps} from './faces';
import {getBadgesHeight, LinkBadges} from './LinkBadges';
import {RegionView} from './RegionView';

function SideArea({side, layout}: {side: SideView; layout: DisplayLayout}) {
  const {background, text: color} = PHASE_COLORS[side.color];
  const region = side.side === 'A' ? layout.main : layout.opponent;
  const {headerHeight} = layout;
  const label = {
    color,
    width: region.content.width * 0.6,
    height: Math.min(headerHeight * 0.55, region.content.width * 0.17),
  };
  return (
    <RegionView region={region} color={background}>
      <View
        style={[styles.labels, {height: headerHeight, gap: label.height / 2}]}>
        <ClockText
          {...label}
          text={side.side}
          testID={side.isActive ? 'detail-label' : undefined}
        />
        <ClockText
          {...label}
          text={side.phaseLabel}
          height={label.height * 0.7}
          testID={side.isActive ? 'phase-label' : undefined}
        />
      </View>
      <CountdownClock
        countdown={side.countdown}
        color={color}
        box={layout.digits}
        barHeight={PROGRESS_BAR_HEIGHT}
        isWaiting={!side.isActive}
        style={styles.clock}
      />
    </RegionView>
  );
}

interface CounterProps extends Size {
  word: string;
  number: number;
  testID?: string;
}

function Counter({word, number, width, height, testID}: CounterProps) {
  return (
    <View style={[styles.counter, {gap: height * 0.13}]}>
      <ClockText
        text={word.toUpperCase()}
        width={width}
        height={height * 0.2}
        isMuted
      />
      <ClockText
        text={`${number}`}
        width={width}
        height={height * 0.66}
        testID={testID}
      />
    </View>
  );
}

function CenterRail({view, link, layout}: FaceProps) {
  const {isLandscape, rail} = layout;
  const {width, height} = rail.content;
  const counterSize = isLandscape
    ? {width: width * 0.8, height: (height - getBadgesHeight(link)) * 0.3}
    : {width: width * 0.24, height: height * 0.76};
  const Arrow = view.detailLabel === 'A' ? ArrowBigLeftIcon : ArrowBigRightIcon;
  return (
    <RegionView
      region={rail}
      color={colors.rail}
      style={[styles.rail, !isLandscape && styles.row]}>
      <Counter
        {...counterSize}
        word={view.position.word}
        number={view.position.number}
        testID="end-number"
      />
      {view.step && <Counter {...counterSize} {...view.step} />}
      <View style={!isLandscape && styles.rotated}>
        <Arrow size={counterSize.height * 0.55} color={colors.textOnDark} />
      </View>
      <LinkBadges {...link} />
    </RegionView>
  );
}

export function HeadToHeadFace({view, link, layout}: FaceProps) {
  return (
    <>
      {view.sides?.map(side => (
        <SideArea key={side.side} side={side} layout={layout} />
      ))}
      <CenterRail view={view} link={link} layout={layout} />
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  clock: {flex: 1, marginBottom: PROGRESS_BAR_HEIGHT / 2},
  rail: {alignItems: 'center', justifyContent: 'space-evenly'},
  row: {flexDirection: 'row'},
  counter: {alignItems: 'center'},
  rotated: {transform: [{rotate: '90deg'}]},
});
