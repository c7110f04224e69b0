import {Text} from 'react-native';
import type {Services} from './services';

export function App({services}: {services: Services}) {
  return <Text>Linelight {services.clock.getNowMs()}</Text>;
}
