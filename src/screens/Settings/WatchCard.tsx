import {Card, ListRow, WatchIcon} from '../../components';
import type {WatchStatus} from '../../services';
import type {Tone} from '../../theme';

const WATCH_ROWS: Record<
  WatchStatus,
  {title: string; subtitle: string; iconTone: Tone}
> = {
  absent: {
    title: 'No watch found',
    subtitle:
      'Install Linelight on the Apple Watch or Wear OS watch that is paired with this phone.',
    iconTone: 'neutral',
  },
  unreachable: {
    title: 'Watch out of reach',
    subtitle: 'Bring it near this phone and open Linelight on it.',
    iconTone: 'warning',
  },
  connected: {
    title: 'Watch connected',
    subtitle: 'Open a timer here, then start and stop it from your wrist.',
    iconTone: 'success',
  },
};

export function WatchCard({status}: {status: WatchStatus}) {
  return (
    <Card isList>
      <ListRow icon={WatchIcon} {...WATCH_ROWS[status]} />
    </Card>
  );
}
