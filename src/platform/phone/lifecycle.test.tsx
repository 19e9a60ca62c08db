import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

function collectChanges(states) {
  AppState.currentState = 'active';
  const changes = [];
  lifecycle.subscribe((isInForeground) => changes.push(isInForeground));
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  states.forEach((state) => handleChange(state));
  return changes;
}

it('stays in the foreground under a system alert', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});

it('reports a visit to the background once in each direction', () => {
  expect(collectChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});
