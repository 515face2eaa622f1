import type { ReactNode } from 'react';

import { RemotePad } from '@/components/remote/RemotePad';
import { useDriveMode } from '@/hooks/useDriveMode';

export default function RemoteRoute(): ReactNode {
  useDriveMode('remote');
  return <RemotePad />;
}
