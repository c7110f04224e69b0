/**
 * The page's script is embedded compressed, because with Socket.IO and Yup it
 * exceeds the size limit. TV browsers have no DecompressionStream.
 */
import {inflate} from 'pako';
import {getElement} from './dom';

/** The bundle of main.ts, deflated and in Base64. build.ts defines it. */
declare const COMPRESSED_SCRIPT: string;

const bytes = Uint8Array.from(atob(COMPRESSED_SCRIPT), character =>
  character.charCodeAt(0),
);
const script = document.createElement('script');
script.textContent = inflate(bytes, {to: 'string'});

// An inline script runs, and reports any error, while it is being appended.
window.onerror = () => {
  getElement('code-error').textContent =
    'This browser is too old. Use a newer one, or connect a computer to the TV.';
  getElement<HTMLButtonElement>('connect').disabled = true;
};
document.body.appendChild(script);
window.onerror = null;
