import {Button, Card, EmptyState, ListRow, TabletIcon} from '../../components';
import type {RememberedDevice} from '../../core';
import {styles} from './styles';

export interface RememberedDevicesCardProps {
  rememberedDevices: readonly RememberedDevice[];
  onForget(device: RememberedDevice): void;
}

export function RememberedDevicesCard({
  rememberedDevices,
  onForget,
}: RememberedDevicesCardProps) {
  if (rememberedDevices.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={TabletIcon}
          title="No remembered devices"
          message="A display appears here once you have linked to it with Remote control."
        />
      </Card>
    );
  }
  return (
    <Card isList>
      {rememberedDevices.map(device => (
        <ListRow
          key={device.deviceId}
          title={device.name}
          subtitle={device.target.hosts[0]}
          trailing={
            <Button
              label="Forget"
              accessibilityLabel={`Forget ${device.name}`}
              variant="outline"
              onPress={() => onForget(device)}
              style={styles.forgetButton}
            />
          }
        />
      ))}
    </Card>
  );
}
