/** The client alone, so that the served page bundles no server code. */
export {INVALID_CODE_MESSAGE, parseTypedCode} from '../pairing';
export type {Peer} from '../protocol';
export {createSessionClock} from '../sessionClock';
export type {SessionClock} from '../sessionClock';
export {COMMAND_FAILURE_MESSAGES} from './commandSender';
export type {CommandFailure} from './commandSender';
export type {ConnectChannel} from './connection';
export {LINK_FAILURE_MESSAGES} from './displayLink';
export type {LinkFailure, LinkState} from './displayLink';
export {openSessionMirror} from './sessionMirror';
export type {DisplayIdentity, SessionMirror} from './sessionMirror';
