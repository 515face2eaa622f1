import { BackHandler, DeviceEventEmitter } from 'react-native';

import { emitAppStateEvent, resetAppState } from '@test/support/appState';

import { createNativeAppLifecycle } from './appLifecycle';

let appLifecycle;
let listener;

beforeEach(() => {
  resetAppState();
  appLifecycle = createNativeAppLifecycle();
  listener = jest.fn();
  appLifecycle.onForegroundChange(listener);
});

test('a loss of window focus ends the foreground', () => {
  emitAppStateEvent('blur');

  expect([appLifecycle.isForeground(), listener.mock.calls]).toEqual([false, [[false]]]);
});

test('regaining window focus restores the foreground', () => {
  emitAppStateEvent('blur');
  emitAppStateEvent('focus');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a pause with a loss of focus is reported once', () => {
  emitAppStateEvent('change', 'background');
  emitAppStateEvent('blur');

  expect(listener.mock.calls).toEqual([[false]]);
});

test('window focus in the background is not the foreground', () => {
  emitAppStateEvent('change', 'background');
  emitAppStateEvent('focus');

  expect(appLifecycle.isForeground()).toBe(false);
});

test('a Back press reaches the listener and then the router', () => {
  const calls: string[] = [];
  BackHandler.addEventListener('hardwareBackPress', () => calls.push('router') > 0);
  appLifecycle.onBackPress(() => calls.push('listener'));

  DeviceEventEmitter.emit('hardwareBackPress');

  expect(calls).toEqual(['listener', 'router']);
});
