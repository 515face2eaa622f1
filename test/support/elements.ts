import { screen } from 'expo-router/testing-library';
import type { ReactTestInstance } from 'react-test-renderer';

/** The tile label on Home of each screen other than Home. "Connect" opens the picker. */
export const SCREEN_LABELS = [
  'Connect',
  'Remote',
  'Voice',
  'Tilt',
  'Configuration',
  'Monitor',
  'Help',
];

export function hasAncestor(
  element: ReactTestInstance,
  matches: (ancestor: ReactTestInstance) => boolean,
) {
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (matches(ancestor)) return true;
  }
  return false;
}

export function isInScrollView(element: ReactTestInstance) {
  return hasAncestor(element, (ancestor) => ancestor.type === 'RCTScrollView');
}

export function getAllTexts() {
  return screen.getAllByText(/./);
}
