export {useControls} from './useControls';
export {useCountdownSeconds} from './useCountdownSeconds';
export {
  RuntimeContext,
  useActions,
  useAppSelector,
  useServices,
} from './useRuntime';
