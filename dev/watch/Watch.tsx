import type {LucideIcon} from 'lucide-react-native';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import {useEffect, useReducer} from 'react';
import type {WatchRequest, WatchState} from '../../src/core/watch/messages';
import {usePhoneLink, type ReceivedState} from './usePhoneLink';
import './watch.css';

function formatClock(seconds: number, style: WatchState['clockStyle']): string {
  return style === 'minutes'
    ? `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
    : String(seconds);
}

function Countdown({state, receivedAtMs}: ReceivedState) {
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const elapsedMs = state.isCounting ? performance.now() - receivedAtMs : 0;
  const remainingMs = Math.max(0, state.remainingMs - elapsedMs);

  useEffect(() => {
    if (!state.isCounting || remainingMs === 0) {
      return undefined;
    }
    const timerId = setTimeout(renderAgain, Math.ceil(remainingMs % 1000));
    return () => clearTimeout(timerId);
  });

  return (
    <div
      className={`watch-clock watch-${state.clockStyle}`}
      data-testid="watch-countdown">
      {formatClock(Math.ceil(remainingMs / 1000), state.clockStyle)}
    </div>
  );
}

interface TimerFaceProps {
  received: ReceivedState;
  sendRequest(type: WatchRequest['type']): void;
}

function TimerFace({received, sendRequest}: TimerFaceProps) {
  const {state} = received;
  const phaseColors = {
    background: state.backgroundColor,
    color: state.textColor,
  };
  const hasClock = state.clockStyle !== 'none';
  const phaseLabel = (
    <span data-testid="watch-phase-label">{state.phaseLabel}</span>
  );
  const iconButtons = [
    ['pause', 'Pause', Pause, state.isPauseEnabled],
    ['stop', 'Stop', Square, state.isStopEnabled],
    ['emergency', 'Emergency stop', OctagonAlert, true],
  ] as const;

  return (
    <>
      {/* A new key restarts the animation that represents the haptic. */}
      <div key={state.phaseKey} className="watch-phase" style={phaseColors}>
        <div className="watch-labels">
          {hasClock && phaseLabel}
          <span>{state.detailLabel}</span>
        </div>
        {hasClock ? (
          <Countdown {...received} />
        ) : (
          <div className="watch-word">{phaseLabel}</div>
        )}
        <div className="watch-progress">
          {state.notice || state.progressLabel}
        </div>
      </div>
      <button
        className="watch-main"
        disabled={!state.isMainEnabled}
        onClick={() => sendRequest(state.mainCommand)}>
        {state.mainLabel}
      </button>
      <div className="watch-buttons">
        {iconButtons.map(([type, label, Icon, isEnabled]) => (
          <button
            key={type}
            className={`watch-${type}`}
            aria-label={label}
            disabled={!isEnabled}
            onClick={() => sendRequest(type)}>
            <Icon size={16} />
          </button>
        ))}
      </div>
    </>
  );
}

function Message(props: {Icon: LucideIcon; title: string; text: string}) {
  return (
    <div className="watch-message">
      <props.Icon size={30} color="#FFC933" />
      <strong>{props.title}</strong>
      {props.text}
    </div>
  );
}

export function Watch({deviceName}: {deviceName: string}) {
  const {received, isUnreachable, sendRequest} = usePhoneLink(deviceName);
  return (
    <section className="watch" aria-label="Watch" data-testid="watch">
      <div className="watch-face">
        {!received && (
          <>
            <Message
              Icon={Smartphone}
              title={isUnreachable ? 'Phone unreachable' : 'Connecting…'}
              text="Move closer and open Linelight on the phone."
            />
            <button
              className="watch-emergency"
              onClick={() => sendRequest('emergency')}>
              Emergency stop
            </button>
          </>
        )}
        {received?.state.hasSession === false && (
          <Message
            Icon={Timer}
            title="No timer open"
            text="Choose a format on your phone."
          />
        )}
        {received?.state.hasSession && (
          <TimerFace received={received} sendRequest={sendRequest} />
        )}
      </div>
    </section>
  );
}
