import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Command } from '@/lib/commands';
import type { Unsubscribe } from '@/lib/createEmitter';
import {
  advanceTiltHold,
  convertAndroidReading,
  getTiltAngles,
  getTiltCommand,
  INITIAL_TILT_HOLD,
  isFiniteReading,
  type DisplayRotation,
  type Reading,
  type TiltAngles,
  type TiltHold,
} from '@/lib/tilt';
import type { Services } from '@/services/Services';

import type { DriveStore } from './drive';

const SENSOR_TIMEOUT_MS = 500;

export type TiltStatus =
  'off' | 'awaitingNeutral' | 'active' | 'noSensor' | 'sensorTimeout' | 'displayRotated';

export interface TiltState extends TiltAngles {
  enabled: boolean;
  current: Command;
  status: TiltStatus;
  toggleTilt: () => void;
}

export type TiltStore = StoreApi<TiltState>;

const OFF = { enabled: false, pitch: 0, roll: 0, current: 'stop', status: 'off' } as const;

export function createTiltStore(
  { accelerometer, display }: Services,
  drive: DriveStore,
): TiltStore {
  let subscriptions: Unsubscribe[] = [];
  let sensorTimer: ReturnType<typeof setTimeout> | undefined;
  let rotation: DisplayRotation | null = null;
  let hold: TiltHold = INITIAL_TILT_HOLD;

  const store = createStore<TiltState>(() => ({ ...OFF, toggleTilt }));

  function toggleTilt(): void {
    const { enabled, status } = store.getState();
    if (enabled) endTilt('off');
    else if (status !== 'noSensor' && drive.getState().canDrive('tilt')) startTilt();
  }

  function startTilt(): void {
    rotation = null;
    hold = INITIAL_TILT_HOLD;
    store.setState({ enabled: true, status: 'awaitingNeutral' });
    display.setOrientationLocked(true);
    restartSensorTimer();
    subscriptions = [
      drive.getState().registerInput({ source: 'tilt', onStop: releaseSensor }),
      display.onRotation(handleRotation),
      accelerometer.onReading(handleReading),
    ];
  }

  function endTilt(status: TiltStatus): void {
    drive.getState().stopDriving('tiltEnded');
    store.setState({ status });
  }

  function releaseSensor(): void {
    clearTimeout(sensorTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    display.setOrientationLocked(false);
    store.setState(OFF);
  }

  function restartSensorTimer(): void {
    clearTimeout(sensorTimer);
    sensorTimer = setTimeout(() => endTilt('sensorTimeout'), SENSOR_TIMEOUT_MS);
  }

  function handleRotation(nextRotation: DisplayRotation): void {
    if (rotation === null) rotation = nextRotation;
    else endTilt('displayRotated');
  }

  function handleReading(rawReading: Reading): void {
    if (rotation === null || !isFiniteReading(rawReading)) return;
    const angles = getTiltAngles(convertAndroidReading(rawReading, rotation));
    const command = getTiltCommand(angles);
    const { current, status } = store.getState();

    // A phone at a normal reading angle would otherwise drive backward as soon as tilt starts.
    const isActive = status === 'active' || command === 'stop';
    if (isActive) hold = advanceTiltHold(hold, command);
    if (hold.current !== current) drive.getState().sendCommand(hold.current, 'tilt');

    restartSensorTimer();
    store.setState({
      ...angles,
      current: hold.current,
      status: isActive ? 'active' : 'awaitingNeutral',
    });
  }

  async function checkSensor(): Promise<void> {
    const isAvailable = await accelerometer.isAvailable();
    if (!store.getState().enabled) store.setState({ status: isAvailable ? 'off' : 'noSensor' });
  }

  drive.subscribe(({ mode }, previous) => {
    if (mode === 'tilt' && previous.mode !== 'tilt') void checkSensor();
  });
  return store;
}
