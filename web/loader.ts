/**
 * The page's script is embedded compressed, because with Socket.IO and Yup it
 * exceeds the size limit. TV browsers have no DecompressionStream.
 */
import {inflate} from 'pako';

/** The bundle of main.ts, deflated and in Base64. build.ts defines it. */
declare const COMPRESSED_SCRIPT: string;

const bytes = Uint8Array.from(atob(COMPRESSED_SCRIPT), character =>
  character.charCodeAt(0),
);
const script = document.createElement('script');
script.textContent = inflate(bytes, {to: 'string'});
document.body.append(script);
