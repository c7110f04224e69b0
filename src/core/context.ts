import type {CommandFailure, SessionClock} from '../network';
import type {Services} from '../services';
import type {Notice} from './notices';
import type {AppStore} from './store';

/** What the roles, actions and effects of one launch share. */
export interface CoreContext {
  services: Services;
  store: AppStore;
  clock: SessionClock;
  /** New on each launch. */
  pairCode: string;
  notify(notice: Notice): void;
  reportCommandFailure(failure: CommandFailure): void;
}
