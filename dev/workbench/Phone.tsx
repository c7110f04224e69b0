import type {LucideIcon} from 'lucide-react-native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Eraser from 'lucide-react-native/icons/eraser';
import Moon from 'lucide-react-native/icons/moon';
import Power from 'lucide-react-native/icons/power';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Sun from 'lucide-react-native/icons/sun';
import Unplug from 'lucide-react-native/icons/unplug';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WatchIcon from 'lucide-react-native/icons/watch';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {DEFAULT_CONDITIONS, type DeviceConditions} from '../device/options';
import {eraseStorage} from '../services/storage';
import {Watch} from '../watch/Watch';
import {usePhoneFrame} from './usePhoneFrame';

type ConditionName = keyof DeviceConditions;

/** Each switch toggles one condition between a value and its default. */
const SWITCHES: [string, LucideIcon, ConditionName, string | boolean][] = [
  ['Wi-Fi off', WifiOff, 'wifi', 'off'],
  ['Drop packets', Unplug, 'wifi', 'dropping'],
  ['Deny camera', CameraOff, 'isCameraDenied', true],
  ['Deny network', ShieldOff, 'isLocalNetworkDenied', true],
  ['Mute', VolumeX, 'isMuted', true],
  ['Watch', WatchIcon, 'watch', 'connected'],
  ['Watch away', BluetoothOff, 'watch', 'unreachable'],
];

interface ToolProps {
  label: string;
  Icon: LucideIcon;
  isPressed?: boolean;
  onClick(): void;
}

function Tool({label, Icon, isPressed, onClick}: ToolProps) {
  return (
    <button className="tool" aria-pressed={isPressed} onClick={onClick}>
      <Icon size={18} />
      {label}
    </button>
  );
}

export function Phone({name, onRemove}: {name: string; onRemove(): void}) {
  const [isLandscape, setIsLandscape] = useState(false);
  const phone = usePhoneFrame(name);
  const {activity, conditions} = phone;

  function eraseDevice(): void {
    eraseStorage(name);
    phone.restartDevice();
  }

  return (
    <section className="phone" aria-label={name}>
      <div className="phone-title">
        <h2>{name}</h2>
        <span className={activity?.isKeptAwake ? 'chip is-on' : 'chip'}>
          {activity?.isKeptAwake ? <Sun size={13} /> : <Moon size={13} />}
          {activity?.isKeptAwake ? 'Screen stays on' : 'Screen may sleep'}
        </span>
        {activity?.listeningPorts.map(port => (
          <span key={port} className="chip">
            Port {port}
          </span>
        ))}
        <button aria-label={`Remove ${name}`} onClick={onRemove}>
          <X size={16} />
        </button>
      </div>
      <div className={isLandscape ? 'bezel is-landscape' : 'bezel'}>
        <iframe
          key={phone.frameKey}
          ref={phone.frameRef}
          src={phone.framePath}
          title={name}
          allow="autoplay"
        />
      </div>
      <div className="tools">
        <Tool
          label="Rotate"
          Icon={RotateCwSquare}
          isPressed={isLandscape}
          onClick={() => setIsLandscape(!isLandscape)}
        />
        {SWITCHES.map(([label, Icon, conditionName, value]) => {
          const isPressed = conditions[conditionName] === value;
          const nextValue = isPressed
            ? DEFAULT_CONDITIONS[conditionName]
            : value;
          return (
            <Tool
              key={label}
              label={label}
              Icon={Icon}
              isPressed={isPressed}
              onClick={() =>
                phone.updateConditions({[conditionName]: nextValue})
              }
            />
          );
        })}
        <Tool label="Restart" Icon={Power} onClick={phone.restartDevice} />
        <Tool label="Erase" Icon={Eraser} onClick={eraseDevice} />
      </div>
      {conditions.watch !== 'absent' && <Watch deviceName={name} />}
    </section>
  );
}
