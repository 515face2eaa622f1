import { createEmitter } from '@/lib/createEmitter';
import type { PairedDevice } from '@/lib/devices';
import type { RoverLink } from '@/services/RoverLink';

export const PAIRED_ROVERS = [
  { name: 'HC-05', address: '98:D3:31:F5:2A:7C', bonded: true },
  { name: 'HC-06', address: '00:21:13:01:9B:E4', bonded: true },
  { name: 'ESP32 Rover', address: '24:6F:28:B1:70:0A', bonded: true },
] as const satisfies PairedDevice[];

/** The reply lines of the example sketch in firmware/. */
const REPLIES_BY_CHAR = new Map([
  ['w', 'going forward'],
  ['s', 'going backward'],
  ['a', 'turning left'],
  ['d', 'turning right'],
  ['x', 'stopped'],
]);

export const REPLY_DELAY_MS = 30;
export const DEFAULT_CONNECT_DELAY_MS = 300;

export type WriteBehavior = 'succeed' | 'fail' | 'stall';

export class FakeRoverLink implements RoverLink {
  private devices: PairedDevice[] = [...PAIRED_ROVERS];
  private connectDelayMs = DEFAULT_CONNECT_DELAY_MS;
  private isRefusing = false;
  private isListFailing = false;
  private writeBehavior: WriteBehavior = 'succeed';
  private connectedAddress: string | null = null;
  private cancelAttempt: (() => void) | null = null;
  private lastRepliedChar = 'x';
  private readonly writtenCharsByAddress = new Map<string, string>();
  private readonly lossEmitter = createEmitter();
  private readonly dataEmitter = createEmitter<string>();
  private readonly writeEmitter = createEmitter<string>();

  readonly onDisconnect = this.lossEmitter.subscribe;
  readonly onData = this.dataEmitter.subscribe;
  /** Reports each character that a rover receives. */
  readonly onWrite = this.writeEmitter.subscribe;

  async listBonded(): Promise<PairedDevice[]> {
    if (this.isListFailing) throw new Error('Simulated failure of listBonded');
    return this.devices;
  }

  connect(address: string, timeoutMs: number): Promise<void> {
    void this.disconnect();
    const willConnect = !this.isRefusing && this.connectDelayMs < timeoutMs;

    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => {
          this.cancelAttempt = null;
          if (!willConnect) return reject(new Error(`Simulated refusal or timeout of ${address}`));
          this.connectedAddress = address;
          resolve();
        },
        Math.min(this.connectDelayMs, timeoutMs),
      );
      this.cancelAttempt = () => {
        clearTimeout(timer);
        reject(new Error(`Connection attempt to ${address} was cancelled`));
      };
    });
  }

  async write(char: string): Promise<void> {
    const address = this.connectedAddress;
    if (!address) throw new Error(`Cannot write "${char}": no link is open`);
    if (this.writeBehavior === 'fail') throw new Error(`Simulated failure to write "${char}"`);

    this.writtenCharsByAddress.set(address, this.getWrittenChars(address) + char);
    this.writeEmitter.emit(char);
    this.scheduleReply(address, char);
    if (this.writeBehavior === 'stall') await new Promise(() => {});
  }

  async disconnect(): Promise<void> {
    this.cancelAttempt?.();
    this.cancelAttempt = null;
    this.connectedAddress = null;
    this.lastRepliedChar = 'x';
  }

  setDevices(devices: PairedDevice[]): void {
    this.devices = devices;
  }

  setConnectDelay(delayMs: number): void {
    this.connectDelayMs = delayMs;
  }

  setRefusing(isRefusing: boolean): void {
    this.isRefusing = isRefusing;
  }

  setListFailing(isListFailing: boolean): void {
    this.isListFailing = isListFailing;
  }

  setWriteBehavior(writeBehavior: WriteBehavior): void {
    this.writeBehavior = writeBehavior;
  }

  getConnectedAddress(): string | null {
    return this.connectedAddress;
  }

  getWrittenChars(address: string): string {
    return this.writtenCharsByAddress.get(address) ?? '';
  }

  emitData(text: string): void {
    if (this.connectedAddress) this.dataEmitter.emit(text);
  }

  dropConnection(): void {
    if (!this.connectedAddress) return;
    void this.disconnect();
    this.lossEmitter.emit();
  }

  private scheduleReply(address: string, char: string): void {
    const reply = REPLIES_BY_CHAR.get(char);
    if (!reply || char === this.lastRepliedChar) return;
    this.lastRepliedChar = char;
    setTimeout(() => {
      if (this.connectedAddress === address) this.emitData(`${reply}\r\n`);
    }, REPLY_DELAY_MS);
  }
}
