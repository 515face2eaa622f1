import type { ReactNode } from 'react';

import { TiltPanel } from '@/components/tilt/TiltPanel';
import { useDriveMode } from '@/hooks/useDriveMode';

export default function TiltRoute(): ReactNode {
  useDriveMode('tilt');
  return <TiltPanel />;
}
