import {Screen} from '../../components';
import type {ScreenProps} from '../routes';

export function EnterCodeContainer({navigation}: ScreenProps<'EnterCode'>) {
  return (
    <Screen title="Enter code" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
