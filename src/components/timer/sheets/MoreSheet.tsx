import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  formatCount,
  getEndNoun,
  getOccasionalCommands,
  getPendingPracticeCount,
  getSessionNoun,
  SIDES,
  type CommandType,
} from '../../../timer';
import {ListRow} from '../../content/ListRow';
import {SegmentedControl} from '../../controls/SegmentedControl';
import {
  CoffeeIcon,
  FlagIcon,
  RotateCcwIcon,
  SkipForwardIcon,
  SwordsIcon,
  TargetIcon,
  TimerIcon,
  WrenchIcon,
  type IconComponent,
} from '../../icons';
import type {TimerPanel} from '../useTimerPanel';
import {isSkipOffered} from './SkipSheet';
import {TimerSheet, type PanelProps} from './TimerSheet';

interface Option {
  isOffered: boolean;
  title: string;
  subtitle: string;
  icon: IconComponent;
  onPress(): void;
}

const SIDE_OPTIONS = SIDES.map(side => ({
  value: side,
  label: `${side} shoots first`,
}));

function getOptions(
  {session, openOverlay, sendCommand}: TimerPanel,
  commands: CommandType[],
): Option[] {
  const practiceCount = getPendingPracticeCount(session);
  const isOnBreak = session.breakEndsAt !== null;
  return [
    {
      isOffered: commands.includes('restartDetail'),
      title: 'Restart',
      subtitle: 'Choose the time to go on with',
      icon: RotateCcwIcon,
      onPress: () => openOverlay('restart'),
    },
    {
      isOffered: commands.includes('holdCollect'),
      title: 'Hold for make-up arrows',
      subtitle: 'The line waits on red instead of collecting',
      icon: WrenchIcon,
      onPress: () => sendCommand({type: 'holdCollect'}),
    },
    {
      isOffered: commands.includes('makeUp'),
      title: 'Make-up arrows',
      subtitle: 'Give them, or go on to collect',
      icon: WrenchIcon,
      onPress: () => openOverlay('makeUp'),
    },
    {
      isOffered:
        commands.includes('cancelMakeUp') && !commands.includes('makeUp'),
      title: 'Cancel make-up arrows',
      subtitle: 'Collect as usual after this end',
      icon: WrenchIcon,
      onPress: () => sendCommand({type: 'cancelMakeUp'}),
    },
    {
      isOffered: commands.includes('practice'),
      title: 'Practice ends',
      subtitle:
        practiceCount > 0
          ? `${formatCount(practiceCount, 'end')} still to shoot`
          : 'Shoot some before scoring starts',
      icon: TargetIcon,
      onPress: () => openOverlay('practice'),
    },
    {
      isOffered: commands.includes('shootOff'),
      title: 'Shoot-off',
      subtitle: 'Set one up to break a tie',
      icon: SwordsIcon,
      onPress: () => sendCommand({type: 'shootOff'}),
    },
    {
      isOffered: commands.includes('startBreak') && !isOnBreak,
      title: 'Break',
      subtitle: 'Count down until shooting goes on',
      icon: CoffeeIcon,
      onPress: () => openOverlay('break'),
    },
    {
      isOffered: commands.includes('startBreak') && isOnBreak,
      title: 'End the break',
      subtitle: 'The line waits for Start',
      icon: CoffeeIcon,
      onPress: () => sendCommand({type: 'stop'}),
    },
    {
      isOffered: isSkipOffered(session),
      title: 'Skip to end',
      subtitle: 'Finish now, or go to another point',
      icon: SkipForwardIcon,
      onPress: () => openOverlay('skip'),
    },
    {
      isOffered: commands.includes('finish'),
      title: `Finish the ${getSessionNoun(session.format)} early`,
      subtitle: `Leave out the remaining ${getEndNoun(session.format)}s`,
      icon: FlagIcon,
      onPress: () => openOverlay('finishEarly'),
    },
  ];
}

/** `children` are the screen's own rows, which follow the timer's. */
export function MoreSheet({
  panel,
  onChangeFormat,
  children,
}: PanelProps & {onChangeFormat(): void; children: ReactNode}) {
  const commands = getOccasionalCommands(panel.session);
  return (
    <TimerSheet panel={panel} title="More">
      {commands.includes('chooseFirstSide') && (
        <SegmentedControl
          label="First shooter"
          options={SIDE_OPTIONS}
          value={panel.session.firstSide}
          onChange={side => panel.sendCommand({type: 'chooseFirstSide', side})}
        />
      )}
      <View>
        {getOptions(panel, commands).map(
          ({isOffered, ...row}) =>
            isOffered && <ListRow key={row.title} {...row} />,
        )}
        <ListRow
          icon={TimerIcon}
          title="Change format"
          subtitle={panel.session.format.name}
          onPress={onChangeFormat}
        />
        {children}
      </View>
    </TimerSheet>
  );
}
