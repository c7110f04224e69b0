/** Replaces Bluetooth between the device `deviceName` and its watch. */
export function openWatchChannel(deviceName: string): BroadcastChannel {
  return new BroadcastChannel(`watch/${deviceName}`);
}
