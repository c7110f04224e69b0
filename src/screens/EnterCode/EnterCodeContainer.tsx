import {Screen} from '../../components';
import type {ScreenProps} from '../routes';
import {ManualEntry} from './ManualEntry';

export function EnterCodeContainer({
  navigation,
  route,
}: ScreenProps<'EnterCode'>) {
  return (
    <Screen title="Enter code" onBack={navigation.goBack}>
      <ManualEntry {...route.params} />
    </Screen>
  );
}
