import {
  INVALID_CODE_MESSAGE,
  LINK_FAILURE_MESSAGES,
  parseTypedCode,
  type LinkState,
} from '../src/network/client';
import {getElement} from './dom';

/** The screen that asks for the code, until the page has linked. */
export function createJoinScreen(onCode: (code: string) => void) {
  const screen = getElement('join');
  const input = getElement<HTMLInputElement>('code');
  const submitButton = getElement<HTMLButtonElement>('connect');

  function showError(message: string): void {
    getElement('code-error').textContent = message;
    input.setAttribute('aria-invalid', String(message !== ''));
  }

  input.oninput = () => showError('');
  getElement('join-form').onsubmit = event => {
    event.preventDefault();
    const code = parseTypedCode(input.value);
    if (code) {
      onCode(code);
    } else {
      showError(INVALID_CODE_MESSAGE);
    }
  };

  return {
    /** `link` is null before the first attempt. */
    show(link: LinkState | null): void {
      const isConnecting = link !== null && link.failure === null;
      screen.hidden = false;
      input.value = link?.target.code ?? '';
      input.disabled = isConnecting;
      submitButton.disabled = isConnecting;
      submitButton.textContent = isConnecting ? 'Connecting…' : 'Connect';
      showError(link?.failure ? LINK_FAILURE_MESSAGES[link.failure] : '');
      input.focus();
      input.select();
    },
    hide(): void {
      screen.hidden = true;
    },
  };
}
