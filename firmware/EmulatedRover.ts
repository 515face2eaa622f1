import {
  avrInstruction,
  AVRIOPort,
  AVRTimer,
  AVRUSART,
  CPU,
  PinState,
  portDConfig,
  timer0Config,
  usart0Config,
} from 'avr8js';

import { createEmitter } from '@/lib/createEmitter';
import type { PairedDevice } from '@/lib/devices';
import type { RoverLink } from '@/services/RoverLink';

const CLOCK_HZ = 16_000_000;
const FLASH_BYTE_COUNT = 32_768;
const SRAM_BYTE_COUNT = 2048;
const STEP_DURATION_MS = 1;

/** Uno pins 0 to 7 are bits 0 to 7 of port D. */
const STATE_PIN = 2;
const MOTOR_PINS = [4, 5, 6, 7];

/** An Uno with a serial module, as a RoverLink. Its clock advances with the JavaScript timers. */
export class EmulatedRover implements RoverLink {
  private readonly cpu: CPU;
  private readonly portD: AVRIOPort;
  private readonly usart: AVRUSART;
  private readonly receiveQueue: number[] = [];
  private readonly lossEmitter = createEmitter();
  private readonly dataEmitter = createEmitter<string>();
  private isConnected = false;

  readonly onDisconnect = this.lossEmitter.subscribe;
  readonly onData = this.dataEmitter.subscribe;

  constructor(
    flashImage: Uint8Array,
    private readonly isStatePinWired: boolean,
  ) {
    const flash = new Uint8Array(FLASH_BYTE_COUNT);
    flash.set(flashImage);
    this.cpu = new CPU(new Uint16Array(flash.buffer), SRAM_BYTE_COUNT);
    this.portD = new AVRIOPort(this.cpu, portDConfig);
    this.usart = new AVRUSART(this.cpu, usart0Config, CLOCK_HZ);
    this.usart.onByteTransmit = (byte) => {
      if (this.isConnected) this.dataEmitter.emit(String.fromCharCode(byte));
    };
    // The timer attaches itself to the CPU and drives millis().
    new AVRTimer(this.cpu, timer0Config);
    setInterval(() => this.runStep(), STEP_DURATION_MS);
  }

  async listBonded(): Promise<PairedDevice[]> {
    return [];
  }

  async connect(): Promise<void> {
    this.isConnected = true;
  }

  async write(char: string): Promise<void> {
    this.receiveQueue.push(char.charCodeAt(0));
  }

  async disconnect(): Promise<void> {
    this.isConnected = false;
  }

  dropConnection(): void {
    this.isConnected = false;
    this.lossEmitter.emit();
  }

  /** The levels of IN1 to IN4, such as "1010". */
  getMotorPins(): string {
    return MOTOR_PINS.map((pin) => (this.portD.pinState(pin) === PinState.High ? 1 : 0)).join('');
  }

  getBaudRate(): number {
    return this.usart.baudRate;
  }

  private runStep(): void {
    // avr8js does not model pull-ups. An unwired pin is high only if the sketch enabled one.
    const hasPullUp = this.portD.pinState(STATE_PIN) === PinState.InputPullUp;
    this.portD.setPin(STATE_PIN, this.isStatePinWired ? this.isConnected : hasPullUp);

    // writeByte returns false while the previous frame is still arriving.
    const [nextByte] = this.receiveQueue;
    if (nextByte !== undefined && this.usart.writeByte(nextByte)) this.receiveQueue.shift();

    const endCycle = this.cpu.cycles + (CLOCK_HZ / 1000) * STEP_DURATION_MS;
    while (this.cpu.cycles < endCycle) {
      avrInstruction(this.cpu);
      this.cpu.tick();
    }
  }
}
