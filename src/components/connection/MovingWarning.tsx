import type { ReactNode } from 'react';

import { Text } from '../ui/Text';

export function MovingWarning(): ReactNode {
  return (
    <Text variant="labelSmall" color="warningText">
      Your rover may still be moving.
    </Text>
  );
}
