import {Notice} from '../content/Notice';
import {VolumeXIcon} from '../icons';

export function MutedNotice() {
  return (
    <Notice
      tone="warning"
      icon={VolumeXIcon}
      message="The volume is at zero. Turn it up to hear the signals."
    />
  );
}
