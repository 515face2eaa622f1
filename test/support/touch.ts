/**
 * Touches on a TouchButton. `fireEvent.press` does not reach Gesture Handler and
 * `fireGestureHandler` cannot hold a touch, so these emit the native state changes.
 */
import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getButton } from './renderApp';

function emitStateChange(label: string, oldState: State, state: State) {
  const { handlerTag, config } = getByGestureTestId(getButton(label).props.testID);
  // The native side emits nothing for a disabled gesture.
  if (!config.enabled) return;
  act(() => {
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
  });
}

export function touchDown(label: string) {
  emitStateChange(label, State.UNDETERMINED, State.BEGAN);
}

export function releaseTouch(label: string) {
  emitStateChange(label, State.BEGAN, State.FAILED);
}

export function cancelTouch(label: string) {
  emitStateChange(label, State.BEGAN, State.CANCELLED);
}

export function tapTouchButton(label: string) {
  touchDown(label);
  releaseTouch(label);
}
