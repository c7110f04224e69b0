import {
  AppText,
  Card,
  EmptyState,
  Notice,
  PlusIcon,
  TvIcon,
} from '../../components';
import {selectDisplays} from '../../core';
import {useAppSelector} from '../../hooks';
import {LINK_FAILURE_MESSAGES, type DisplayInfo} from '../../network';
import {colors} from '../../theme';
import type {TimerView} from '../../timer';
import {ActionRow} from './ActionRow';
import {DisplayRow, getDisplayName} from './DisplayRow';
import {styles} from './styles';

/** From this many displays, some rows are out of view on a phone. */
const MIN_COUNT_FOR_SUMMARY = 4;

function describeState(display: DisplayInfo, view: TimerView): string {
  // A listed display has accepted this code before, so it has restarted since.
  if (display.failure === 'Wrong code') {
    return 'It has a new code. Tap Pairing on that display.';
  }
  if (display.failure && display.failure !== 'unreachable') {
    return LINK_FAILURE_MESSAGES[display.failure];
  }
  if (display.status !== 'connected') {
    return 'Not answering';
  }
  if (display.isHeadless) {
    return display.isShowing
      ? 'For computers and TVs'
      : 'No computer or TV is connected';
  }
  return display.isSynchronized
    ? [
        view.phaseLabel,
        !view.isEmergency && !view.isUpcoming && view.detailLabel,
      ]
        .filter(Boolean)
        .join(' · ')
    : 'Catching up';
}

/** The display and its pages, as far as they may lack the current emergency. */
function getUnconfirmedNames(display: DisplayInfo): string[] {
  const pageNames = display.peers
    .filter(peer => peer.role === 'display' && peer.status !== 'connected')
    .map(peer => peer.name);
  return display.isEmergencyUnconfirmed
    ? [getDisplayName(display), ...pageNames]
    : pageNames;
}

interface DisplayListProps {
  view: TimerView;
  onRemove(display: DisplayInfo): void;
  onReconnect(display: DisplayInfo): void;
  onAdd(): void;
  onUseComputer(): void;
}

/** Selects the displays itself, so that their changes render no other part. */
export function DisplayList({
  view,
  onRemove,
  onReconnect,
  onAdd,
  onUseComputer,
}: DisplayListProps) {
  const displays = useAppSelector(selectDisplays);
  const unconfirmedNames = view.isEmergency
    ? displays.flatMap(getUnconfirmedNames)
    : [];
  const connectedDisplays = displays.filter(display => display.isShowing);
  // Only a few rows are in view, so those that need attention come first.
  const sortedDisplays = [
    ...displays.filter(display => !display.isShowing),
    ...connectedDisplays,
  ];
  return (
    <>
      {unconfirmedNames.length > 0 && (
        <Notice
          tone="error"
          title={`Not stopped yet: ${unconfirmedNames.join(', ')}`}
          message="Stop the line by voice or whistle. The emergency stop has not been confirmed there."
        />
      )}
      <Card isList testID="display-list">
        {displays.length === 0 && (
          <EmptyState
            title="No display is linked"
            message="Add one, and it goes on from here."
          />
        )}
        {displays.length >= MIN_COUNT_FOR_SUMMARY && (
          <AppText
            role="heading"
            variant="subheading"
            color={colors.textSecondary}
            style={styles.summary}>
            {`${connectedDisplays.length} of ${displays.length} displays connected`}
          </AppText>
        )}
        {sortedDisplays.map(display => (
          <DisplayRow
            key={display.deviceId}
            display={display}
            description={describeState(display, view)}
            onRemove={onRemove}
            onReconnect={onReconnect}
          />
        ))}
        <ActionRow label="Add a display" icon={PlusIcon} onPress={onAdd} />
        <ActionRow
          label="Use a computer or TV"
          icon={TvIcon}
          onPress={onUseComputer}
        />
      </Card>
    </>
  );
}
