import {useState} from 'react';
import {View} from 'react-native';
import {EmptyState, UsersIcon} from '../../components';
import {
  PeerRow,
  TimerDialog,
  TimerSheet,
  type TimerPanel,
} from '../../components/timer';
import type {HostClient} from '../../network';

const REMOVAL_MESSAGES: Record<HostClient['role'], string> = {
  controller:
    'It will no longer control this display, not even for an emergency stop.',
  display: 'It will stop showing the timer.',
  arena_remote:
    'That archer will no longer be able to press Done or Emergency stop.',
};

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
  const [clientToRemove, setClientToRemove] = useState<HostClient | null>(null);
  if (clientToRemove) {
    return (
      <TimerDialog
        panel={panel}
        title={`Remove ${clientToRemove.name}?`}
        message={REMOVAL_MESSAGES[clientToRemove.role]}
        confirmLabel="Remove"
        onConfirm={() => {
          onRemove(clientToRemove.deviceId);
          setClientToRemove(null);
        }}
        onCancel={() => setClientToRemove(null)}
      />
    );
  }
  return (
    <TimerSheet panel={panel} title="Linked devices">
      {clients.length === 0 && (
        <EmptyState
          icon={UsersIcon}
          title="No linked devices"
          message="Tap Pairing to link a remote, a computer or a TV."
        />
      )}
      <View>
        {clients.map(client => (
          <PeerRow
            key={client.deviceId}
            peer={client}
            onRemove={() => setClientToRemove(client)}
          />
        ))}
      </View>
    </TimerSheet>
  );
}
