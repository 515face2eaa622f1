/** Makes the preset's AppState mock deliver events, in the order that React Native does. */
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<{ type: string; handler: (state?: AppStateStatus) => void }>();

export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, handler) => {
    const listener = { type, handler };
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function emitAppStateEvent(type: 'change' | 'blur' | 'focus', state?: AppStateStatus) {
  if (state) AppState.currentState = state;
  for (const listener of [...listeners]) {
    if (listener.type === type) listener.handler(state);
  }
}

export function getAppStateListenerCount() {
  return listeners.size;
}
