import { EventEmitter } from 'node:events';

import { AppState, Platform } from 'react-native';

import { appState } from '../../../src/services/adapters/appState';

let emitter;

function changeStates(states) {
  states.forEach((state) => emitter.emit('change', state));
}

beforeEach(() => {
  emitter = new EventEmitter();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    emitter.on(type, listener);
    return { remove: () => emitter.off(type, listener) };
  });
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('isActive maps the state %s to %s', (state, expected) => {
  AppState.currentState = state;

  expect(appState.isActive()).toBe(expected);
});

test('subscribe reports leaving and returning', () => {
  const onActiveChange = jest.fn();
  appState.subscribe(onActiveChange);

  changeStates(['inactive', 'background', 'active']);

  expect(onActiveChange.mock.calls).toEqual([[false], [true]]);
});

test('subscribe reports the first activation after a background launch', () => {
  AppState.currentState = 'background';
  const onActiveChange = jest.fn();
  appState.subscribe(onActiveChange);

  changeStates(['active']);

  expect(onActiveChange.mock.calls).toEqual([[true]]);
});

test('unsubscribing stops the reports', () => {
  const onActiveChange = jest.fn();
  appState.subscribe(onActiveChange)();

  changeStates(['background']);

  expect(onActiveChange).not.toHaveBeenCalled();
});

test('subscribeToFocus ignores a system prompt', () => {
  const onFocus = jest.fn();
  appState.subscribeToFocus(onFocus);

  changeStates(['inactive', 'active']);

  expect(onFocus).not.toHaveBeenCalled();
});

test('subscribeToFocus waits for window focus on Android only', () => {
  const onFocus = jest.fn();
  appState.subscribeToFocus(onFocus);

  changeStates(['background', 'active']);

  expect(onFocus).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('subscribeToFocus reports a return once', () => {
  const onFocus = jest.fn();
  appState.subscribeToFocus(onFocus);

  changeStates(['background', 'active']);
  emitter.emit('focus');

  expect(onFocus).toHaveBeenCalledTimes(1);
});
