import {View} from 'react-native';
import {EmptyState, UsersIcon} from '../../components';
import {PeerRow, TimerSheet, type TimerPanel} from '../../components/timer';
import type {HostClient} from '../../network';

interface LinkedDevicesSheetProps {
  panel: TimerPanel;
  clients: readonly HostClient[];
  onRemove(deviceId: string): void;
}

export function LinkedDevicesSheet({
  panel,
  clients,
  onRemove,
}: LinkedDevicesSheetProps) {
  return (
    <TimerSheet panel={panel} title="Linked devices">
      {clients.length === 0 && (
        <EmptyState
          icon={UsersIcon}
          title="No linked devices"
          message="Show pairing to link a remote, a computer or a TV."
        />
      )}
      <View>
        {clients.map(client => (
          <PeerRow
            key={client.deviceId}
            peer={client}
            onRemove={() => onRemove(client.deviceId)}
          />
        ))}
      </View>
    </TimerSheet>
  );
}
