import {createSessionRunner} from '../../network';
import {replaceSession} from '../../timer';
import type {Session} from '../../timer';
import type {CoreContext} from '../context';
import {sessionChanged} from '../slices/timer.slice';
import type {ActiveRole} from './activeRole';
import {createHosting} from './hosting';

/** Simple mode and "Be a display": this device runs the session. */
export function openLocalRole(
  context: CoreContext,
  session: Session,
): ActiveRole {
  const {store, clock} = context;
  const runner = createSessionRunner(clock, session);
  runner.subscribe(changed => store.dispatch(sessionChanged(changed)));
  store.dispatch(sessionChanged(runner.getSession()));
  const hosting = createHosting(context, runner);

  return {
    send(command) {
      const refusal = runner.applyCommand(command);
      if (refusal) {
        context.reportCommandFailure(refusal);
      }
    },
    changeFormat(format) {
      const nowMs = clock.getTimestampMs();
      runner.setSession(replaceSession(runner.getSession(), format, nowMs));
    },
    openHosting() {
      void hosting.listen();
      return hosting;
    },
    close() {
      hosting.close();
      runner.close();
    },
  };
}
