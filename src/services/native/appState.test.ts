import {AppState} from 'react-native';
import {appState} from './appState';

function emitStatuses(...statuses: ('active' | 'inactive' | 'background')[]) {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  statuses.forEach(status => listener?.(status));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test('a permission prompt on iOS does not count as the background', () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  emitStatuses('inactive', 'active');

  expect(listener).not.toHaveBeenCalled();
});

test('locking and unlocking the screen report one change each', () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  emitStatuses('inactive', 'background', 'inactive', 'active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
