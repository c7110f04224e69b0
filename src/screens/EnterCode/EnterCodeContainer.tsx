import {PairingScreen} from '../Pair/PairingScreen';
import type {ScreenProps} from '../routes';
import {ManualEntry} from './ManualEntry';

export function EnterCodeContainer({route}: ScreenProps<'EnterCode'>) {
  return (
    <PairingScreen title="Enter code">
      <ManualEntry {...route.params} />
    </PairingScreen>
  );
}
