import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {View} from 'react-native';
import {SmartphoneIcon, TabletIcon} from '../../components';
import {DeviceRow, PeerRow} from '../../components/timer';
import type {DisplayInfo} from '../../network';

export function getDisplayName(display: DisplayInfo): string {
  return display.isHeadless ? 'This phone' : display.name;
}

interface DisplayRowProps {
  display: DisplayInfo;
  description: string;
  onRemove(display: DisplayInfo): void;
  onReconnect(display: DisplayInfo): void;
}

/** Each display confirms a command by itself, which renders only its own row. */
export const DisplayRow = memo(function DisplayAndPeers({
  display,
  description,
  onRemove,
  onReconnect,
}: DisplayRowProps) {
  return (
    <View>
      <DeviceRow
        name={getDisplayName(display)}
        description={description}
        icon={display.isHeadless ? SmartphoneIcon : TabletIcon}
        status={
          display.isHeadless && !display.isShowing ? 'waiting' : display.status
        }
        onRemove={() => onRemove(display)}
        onReconnect={() => onReconnect(display)}
      />
      {display.peers
        .filter(peer => peer.role !== 'controller')
        .map((peer, index) => (
          <PeerRow key={index} peer={peer} isNested />
        ))}
    </View>
  );
}, isEqual);
