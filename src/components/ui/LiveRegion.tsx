import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A screen reader announces changes inside this view. It must be mounted before they happen. */
export function LiveRegion(props: ViewProps): ReactNode {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
