import type { Command } from './commands';

/** Acceleration in g. */
export interface Reading {
  x: number;
  y: number;
  z: number;
}

/** Degrees that the device is turned counter-clockwise from its natural orientation. */
export type DisplayRotation = 0 | 90 | 180 | 270;

/** Degrees. */
export interface TiltAngles {
  pitch: number;
  roll: number;
}

export interface TiltHold {
  /** The command that last held for two consecutive readings. */
  current: Command;
  /** The command of the latest reading. */
  candidate: Command;
}

export const DEAD_ZONE_DEGREES = 15;

export const INITIAL_TILT_HOLD: TiltHold = { current: 'stop', candidate: 'stop' };

export function isFiniteReading({ x, y, z }: Reading): boolean {
  return [x, y, z].every(Number.isFinite);
}

function rotateToScreenAxes({ x, y, z }: Reading, rotation: DisplayRotation): Reading {
  switch (rotation) {
    case 0:
      return { x, y, z };
    case 90:
      return { x: -y, y: x, z };
    case 180:
      return { x: -x, y: -y, z };
    case 270:
      return { x: y, y: -x, z };
  }
}

/**
 * Converts a raw Android reading to the input of getTiltAngles. Android reports the upward vector
 * in the device's natural axes, so x is positive with the left edge down. Left needs a negative
 * roll, so x is negated.
 */
export function convertAndroidReading(rawReading: Reading, rotation: DisplayRotation): Reading {
  const { x, y, z } = rotateToScreenAxes(rawReading, rotation);
  return { x: -x, y, z };
}

export function getTiltAngles({ x, y, z }: Reading): TiltAngles {
  return {
    pitch: (Math.atan2(y, Math.hypot(x, z)) * 180) / Math.PI,
    roll: (Math.atan2(x, Math.hypot(y, z)) * 180) / Math.PI,
  };
}

export function getTiltCommand({ pitch, roll }: TiltAngles): Command {
  if (Math.max(Math.abs(pitch), Math.abs(roll)) <= DEAD_ZONE_DEGREES) return 'stop';
  if (Math.abs(pitch) >= Math.abs(roll)) return pitch < 0 ? 'forward' : 'backward';
  return roll < 0 ? 'left' : 'right';
}

/** `command` becomes current when the previous reading gave the same command. */
export function advanceTiltHold(hold: TiltHold, command: Command): TiltHold {
  return { current: command === hold.candidate ? command : hold.current, candidate: command };
}
