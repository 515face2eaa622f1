import { getDeviceName } from '@/lib/devices';
import type { Connection } from '@/store/connection';

export function getConnectionLabel({ state, device }: Connection): string {
  if (!device) return 'Disconnected';
  return state === 'connected' ? `Connected to ${getDeviceName(device)}` : 'Connecting';
}
