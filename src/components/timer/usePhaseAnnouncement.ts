import type {TimerView} from '../../timer';
import {useAnnouncement} from '../content/useAnnouncement';

function describePhase(view: TimerView): string {
  if (view.isEmergency) {
    return 'Emergency stop. Do not shoot';
  }
  const isWarning = view.color === 'amber';
  const position = [view.detailLabel, view.progressLabel].filter(Boolean);
  return [
    isWarning ? 'Time is running out' : view.phaseLabel.toLowerCase(),
    view.caption.toLowerCase(),
    `${view.isUpcoming ? 'Next: ' : ''}${position.join(', ')}`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** The text has no seconds in it, so it is spoken once for each phase. */
export function usePhaseAnnouncement(view: TimerView): void {
  useAnnouncement(describePhase(view));
}
