export {useControls} from './useControls';
export {useCountdownSeconds} from './useCountdownSeconds';
export {
  RuntimeContext,
  useActions,
  useAppSelector,
  useRuntime,
  useServices,
} from './useRuntime';
