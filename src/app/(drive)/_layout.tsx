import { Slot } from 'expo-router';
import type { ReactNode } from 'react';

import { DriveLayout } from '@/components/drive/DriveLayout';

/** The frame stays mounted across modes, so STOP is never absent and a tab renders one panel. */
export default function DriveGroupLayout(): ReactNode {
  return (
    <DriveLayout>
      <Slot />
    </DriveLayout>
  );
}
