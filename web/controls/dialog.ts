import {isRunning, type Command, type Session} from '../../src/timer';
import {getElement, replaceChildren} from '../dom';
import type {Choice, Menu, Stepper} from './menus';

/** The phases of one running end are one subject; any command ends it. */
function getSubjectKey(session: Session): string {
  return [session.id, session.seq, isRunning(session)].join();
}

function createButton(label = ''): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  return button;
}

/** It never covers the toolbar, so that Emergency stop stays within reach. */
export function createDialog(sendCommand: (command: Command) => void) {
  const dialog = getElement('dialog');
  const cancelButton = getElement('dialog-cancel');
  let subjectKey = '';

  function close(): void {
    if (!dialog.hidden) {
      (document.activeElement as HTMLElement).blur();
      dialog.hidden = true;
    }
  }

  function bindChoice(button: HTMLButtonElement, [label, action]: Choice) {
    button.textContent = label;
    button.onclick = () => {
      if ('choices' in action) {
        open(action);
      } else {
        close();
        sendCommand(action);
      }
    };
    return button;
  }

  /** The buttons stay in the DOM as the value changes, and so keep the focus. */
  function createStepperButtons(stepper: Stepper): HTMLButtonElement[] {
    const {min, max, step, unit} = stepper;
    const decreaseButton = createButton(`− ${step} ${unit}`);
    const increaseButton = createButton(`+ ${step} ${unit}`);
    const confirmButton = createButton();
    confirmButton.className = 'primary is-wide';

    function setValue(requestedValue: number): void {
      const value = Math.min(max, Math.max(min, requestedValue));
      decreaseButton.onclick = () => setValue(value - step);
      increaseButton.onclick = () => setValue(value + step);
      bindChoice(confirmButton, stepper.getChoice(value));
    }

    setValue(stepper.initialValue);
    return [decreaseButton, increaseButton, confirmButton];
  }

  function open({title, message, choices, stepper}: Menu): void {
    const container = getElement('dialog-choices');
    getElement('dialog-title').textContent = title;
    getElement('dialog-message').textContent = message;
    container.className = message ? 'is-grid' : 'is-list';
    replaceChildren(container, [
      ...(stepper ? createStepperButtons(stepper) : []),
      ...choices.map(choice => bindChoice(createButton(), choice)),
    ]);
    dialog.hidden = false;
    dialog.scrollTop = 0;
    // A second press of Enter must not confirm.
    cancelButton.focus({preventScroll: true});
  }

  cancelButton.onclick = close;
  return {
    open,
    close,
    isOpen: () => !dialog.hidden,
    /** Closes the dialog if its choices were made for another subject. */
    setSubject(session: Session): void {
      if (subjectKey !== getSubjectKey(session)) {
        subjectKey = getSubjectKey(session);
        close();
      }
    },
  };
}

export type Dialog = ReturnType<typeof createDialog>;
