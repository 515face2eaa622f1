import type { ReactNode } from 'react';

import { VoicePanel } from '@/components/voice/VoicePanel';
import { useDriveMode } from '@/hooks/useDriveMode';

export default function VoiceRoute(): ReactNode {
  useDriveMode('voice');
  return <VoicePanel />;
}
