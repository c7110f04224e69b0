import type {Peer} from '../../network';
import {MonitorIcon, SmartphoneIcon, UserIcon} from '../icons';
import {DeviceRow} from './DeviceRow';

const ROLES = {
  controller: {icon: SmartphoneIcon, description: 'Remote control'},
  display: {icon: MonitorIcon, description: 'Computer or TV'},
  arena_remote: {icon: UserIcon, description: 'Archer'},
};

interface PeerRowProps {
  peer: Peer;
  isNested?: boolean;
  onRemove?(): void;
}

/** A device that is linked to a display. */
export function PeerRow({peer, ...rowProps}: PeerRowProps) {
  const {icon, description} = ROLES[peer.role];
  return (
    <DeviceRow
      {...rowProps}
      name={peer.name}
      description={
        peer.arenaSide ? `${description} ${peer.arenaSide}` : description
      }
      icon={icon}
      status={peer.status}
    />
  );
}
