import {Screen} from '../../components';
import type {ScreenProps} from '../routes';

export function PairContainer({navigation}: ScreenProps<'Pair'>) {
  return (
    <Screen title="Remote control" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
