/** A connection that exceeds one of these limits is closed. */
export const MAX_CONNECTION_COUNT = 32;
export const MAX_HTTP_HEAD_BYTES = 8 * 1024;
export const MAX_MESSAGE_BYTES = 16 * 1024;
export const MAX_MESSAGES_PER_SECOND = 100;
export const MAX_UNSENT_BYTES = 256 * 1024;

/** From the start of a TCP connection to its Socket.IO CONNECT packet. */
export const CONNECT_TIMEOUT_MS = 5000;
