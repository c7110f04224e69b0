import {
  PHASE_COLORS,
  type PhaseColor,
  type SideView,
  type TimerView,
} from '../../src/timer';
import {createElement, createIcon} from '../dom';
import type {ClockFace} from './clockFace';
import {createFittedText} from './fittedText';

const ARROW_PATH = 'M3 12l8-8v5h10v6H11v5z';
const ALERT_PATH = 'M8 2h8l6 6v8l-6 6H8l-6-6V8zM12 7v6M12 17v.1';

/** Returns false for an empty `text`, which createElement omits. */
function createText(className: string, text: string, testId?: string) {
  return text !== '' && createFittedText(className, text, testId).box;
}

export function applyPhaseColor(element: HTMLElement, color: PhaseColor): void {
  element.style.setProperty('--phase', PHASE_COLORS[color].background);
  element.style.setProperty('--on-phase', PHASE_COLORS[color].text);
}

function createPosition({position}: TimerView): HTMLElement {
  const {box, label} = createFittedText('position-number', '');
  const number = createElement('', [String(position.number)]);
  number.dataset.testid = 'end-number';
  label.append(number);
  if (position.total !== null) {
    label.append(createElement('position-total muted', [`/${position.total}`]));
  }
  return createElement('position', [
    createText('position-word muted', position.word.toUpperCase()),
    box,
  ]);
}

export function createSingleLayout(view: TimerView, face: ClockFace) {
  const {countdown, phaseLabel} = view;
  const stageContent = countdown
    ? face.start(countdown, 'countdown')
    : [createText('word', phaseLabel, 'phase-label')];
  const upcomingText = view.isUpcoming ? 'NEXT' : '';
  return createElement('layout single', [
    createElement('heading', [
      countdown ? createText('phase', phaseLabel, 'phase-label') : false,
    ]),
    createElement('stage', [
      ...stageContent,
      createText('caption', view.caption),
    ]),
    createElement(countdown ? 'rail' : 'rail is-tall', [
      createElement('shooters', [
        createText('upcoming', upcomingText),
        createText('detail', view.detailLabel, 'detail-label'),
        createText('next muted', view.nextLabel),
      ]),
      createPosition(view),
    ]),
  ]);
}

function createSide(side: SideView, face: ClockFace): HTMLElement {
  const {isActive} = side;
  const element = createElement(isActive ? 'side' : 'side is-waiting', [
    createElement('side-heading', [
      createText('side-name', side.side, isActive ? 'detail-label' : undefined),
      createText(
        'phase',
        side.phaseLabel,
        isActive ? 'phase-label' : undefined,
      ),
    ]),
    ...face.start(side.countdown, isActive ? 'countdown' : 'waiting-countdown'),
  ]);
  applyPhaseColor(element, side.color);
  return element;
}

function createCounter(word: string, number: number, testId?: string) {
  return createElement('counter', [
    createText('counter-word muted', word.toUpperCase()),
    createText('counter-number', String(number), testId),
  ]);
}

export function createMatchLayout(
  view: TimerView,
  sides: SideView[],
  faces: Record<SideView['side'], ClockFace>,
) {
  const {position, step} = view;
  const rail = createElement('rail', [
    createCounter(position.word, position.number, 'end-number'),
    step !== null && createCounter(step.word, step.number),
    createElement(`turn turn-${view.detailLabel}`, [createIcon(ARROW_PATH)]),
  ]);
  return createElement('layout match', [
    ...sides.map(side => createSide(side, faces[side.side])),
    rail,
  ]);
}

export function createEmergencyLayout(view: TimerView) {
  return createElement('layout emergency', [
    createElement('emergency-frame', [
      createElement('emergency-sign', [
        createIcon(ALERT_PATH),
        createText('word', view.phaseLabel, 'phase-label'),
      ]),
      createText('caption', view.caption),
    ]),
  ]);
}
