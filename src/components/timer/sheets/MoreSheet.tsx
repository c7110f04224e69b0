import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  getMoreOptions,
  getOccasionalCommands,
  SIDES,
  type MoreOption,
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
import {TimerSheet, type TimerPanelProps} from './TimerSheet';

const OPTION_ICONS: Record<MoreOption['name'], IconComponent> = {
  restart: RotateCcwIcon,
  startOver: RotateCcwIcon,
  holdCollect: WrenchIcon,
  makeUp: WrenchIcon,
  cancelMakeUp: WrenchIcon,
  practice: TargetIcon,
  shootOff: SwordsIcon,
  break: CoffeeIcon,
  endBreak: CoffeeIcon,
  skip: SkipForwardIcon,
  finishEarly: FlagIcon,
};

const SIDE_OPTIONS = SIDES.map(side => ({
  value: side,
  label: `${side} shoots first`,
}));

/** `children` are the screen's own rows, which follow the timer's. */
export function MoreSheet({
  panel,
  onChangeFormat,
  children,
}: TimerPanelProps & {onChangeFormat(): void; children: ReactNode}) {
  const {session, sendCommand, openOverlay} = panel;
  return (
    <TimerSheet panel={panel} title="More">
      {getOccasionalCommands(session).includes('chooseFirstSide') && (
        <SegmentedControl
          label="First shooter"
          options={SIDE_OPTIONS}
          value={session.firstSide}
          onChange={side => sendCommand({type: 'chooseFirstSide', side})}
        />
      )}
      <View>
        {getMoreOptions(session).map(option => (
          <ListRow
            key={option.name}
            icon={OPTION_ICONS[option.name]}
            title={option.title}
            subtitle={option.subtitle}
            onPress={() =>
              'command' in option
                ? sendCommand(option.command)
                : openOverlay(option.name)
            }
          />
        ))}
        <ListRow
          icon={TimerIcon}
          title="Change format"
          subtitle={session.format.name}
          onPress={onChangeFormat}
        />
        {children}
      </View>
    </TimerSheet>
  );
}
