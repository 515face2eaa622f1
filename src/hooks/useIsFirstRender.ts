import { useDeferredValue } from 'react';

/**
 * True while the component mounts. An interruptible render follows in which it is false, so that
 * decoration and off-screen content do not delay a screen's first frame.
 */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
