import type { Unsubscribe } from '@/lib/createEmitter';
import type { PairedDevice } from '@/lib/devices';

/** A serial link to at most one rover. */
export interface RoverLink {
  listBonded(): Promise<PairedDevice[]>;
  /**
   * Closes the open link or cancels the pending attempt, then connects to `address`. Rejects on a
   * refusal, a cancellation, or after `timeoutMs`; a rejected attempt leaves no link open.
   */
  connect(address: string, timeoutMs: number): Promise<void>;
  /** Writes one ASCII character. Resolving does not prove delivery; rejecting means link loss. */
  write(char: string): Promise<void>;
  /** Closes the open link or cancels the pending attempt. Never rejects. */
  disconnect(): Promise<void>;
  /** Reports the loss of the open link once. A call to `disconnect` is not a loss. */
  onDisconnect(listener: () => void): Unsubscribe;
  /** Reports the text that the connected rover prints, in reads of any length. */
  onData(listener: (text: string) => void): Unsubscribe;
}
