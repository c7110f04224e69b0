import {createRestartableTimer} from '../../src/network/restartableTimer';
import type {Clock} from '../../src/services';
import {
  getControls,
  getMainAction,
  getNextControlsChangeMs,
  isRunning,
  type Command,
  type Session,
} from '../../src/timer';
import {getElement} from '../dom';
import {PAGE_NAME, type PageLink, type PageState} from '../pageLink';
import {createDialog} from './dialog';
import {bindKeyboard} from './keyboard';
import {getDecisionMenu, getMoreMenu, type Menu} from './menus';
import {createToolbarVisibility} from './toolbarVisibility';

function describeLink({role, link, displayName}: PageState, session: Session) {
  const controller = link.peers.find(
    peer => peer.role === 'controller' && peer.status !== 'lost',
  );
  const isControlledElsewhere = role === 'display' && controller !== undefined;
  const source = isControlledElsewhere
    ? `Controlled by ${controller.name}`
    : `${PAGE_NAME} on ${displayName}`;
  return {isControlledElsewhere, text: `${session.format.name}\n${source}`};
}

/** `clock` is the session's clock. */
export function createToolbar(
  clock: Clock,
  link: Pick<PageLink, 'send' | 'switchRole'>,
) {
  const dialog = createDialog(link.send);
  const refreshTimer = createRestartableTimer(clock);
  let hasControl = false;
  let isWaitingForStart = false;
  const {showToolbar} = createToolbarVisibility(
    clock,
    () => dialog.isOpen() || isWaitingForStart,
  );

  /** A null `action` disables the button. */
  function bindButton(id: string, action: Command | Menu | null): void {
    const button = getElement<HTMLButtonElement>(id);
    button.disabled = action === null;
    button.onclick = () => {
      if (action && 'choices' in action) {
        dialog.open(action);
      } else if (action) {
        link.send(action);
      }
    };
  }

  function showCommandButtons(session: Session, isOnline: boolean): void {
    const nowMs = clock.getNowMs();
    const controls = getControls(session, nowMs);
    const main = getMainAction(session, controls);
    const mainAction = main.dialogName
      ? getDecisionMenu(session, main.dialogName)
      : {type: controls.mainCommand};
    const moreMenu = getMoreMenu(session);
    getElement('main').setAttribute('aria-label', main.label);
    getElement('main-label').textContent = main.label;
    getElement('main-caption').textContent = isOnline
      ? main.caption
      : 'The phone is not connected';
    bindButton('main', isOnline && main.isEnabled ? mainAction : null);
    bindButton(
      'pause',
      isOnline && controls.isPauseEnabled ? {type: 'pause'} : null,
    );
    bindButton(
      'stop',
      isOnline && controls.isStopEnabled ? {type: 'stop'} : null,
    );
    bindButton(
      'more',
      isOnline && moreMenu.choices.length > 0 ? moreMenu : null,
    );

    const changeMs = getNextControlsChangeMs(session, nowMs);
    if (changeMs !== null) {
      refreshTimer.start(changeMs - nowMs, () =>
        showCommandButtons(session, isOnline),
      );
    }
  }

  const roleButton = getElement<HTMLButtonElement>('role');
  roleButton.onclick = () =>
    link.switchRole(hasControl ? 'display' : 'controller');
  bindButton('emergency', {type: 'emergency'});
  bindKeyboard(dialog, () => hasControl);

  return {
    show(state: PageState, session: Session): void {
      const isOnline = state.link.status === 'connected';
      const {isControlledElsewhere, text} = describeLink(state, session);
      hasControl = state.role === 'controller';
      isWaitingForStart = hasControl && !isRunning(session);

      getElement('toolbar').classList.toggle('has-control', hasControl);
      getElement('source').textContent = text;
      roleButton.textContent = hasControl
        ? 'Give back control'
        : 'Take control';
      roleButton.disabled = !isOnline || isControlledElsewhere;
      refreshTimer.cancel();
      dialog.setSubject(session);
      if (hasControl) {
        showCommandButtons(session, isOnline);
      }
      if (!hasControl || !isOnline) {
        dialog.close();
      }
      if (isWaitingForStart) {
        showToolbar();
      }
    },
    clear(): void {
      hasControl = false;
      isWaitingForStart = false;
      refreshTimer.cancel();
      dialog.close();
    },
  };
}
