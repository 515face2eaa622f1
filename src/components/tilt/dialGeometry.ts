/** The dial's shapes, in a coordinate system with the origin at its centre and a radius of 100. */
import type { Command } from '@/lib/commands';
import { DEAD_ZONE_DEGREES, type TiltAngles } from '@/lib/tilt';

export interface Point {
  x: number;
  y: number;
}

export const DIAL_RADIUS = 100;
export const DOT_RADIUS = 14;

const UNITS_PER_DEGREE = 2;
/** The dead zone is a square, since each axis has its own threshold. */
const HALF_SIDE = DEAD_ZONE_DEGREES * UNITS_PER_DEGREE;
const ARC_RADIUS = DIAL_RADIUS - 1;
const ARC_OFFSET = ARC_RADIUS / Math.SQRT2;

/** The sector between two corners of the dead zone, given clockwise as unit signs. */
function getSectorPath(start: Point, end: Point): string {
  return [
    `M${start.x * HALF_SIDE} ${start.y * HALF_SIDE}`,
    `L${start.x * ARC_OFFSET} ${start.y * ARC_OFFSET}`,
    `A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.x * ARC_OFFSET} ${end.y * ARC_OFFSET}`,
    `L${end.x * HALF_SIDE} ${end.y * HALF_SIDE}Z`,
  ].join('');
}

export const ZONE_PATHS: Record<Command, string> = {
  forward: getSectorPath({ x: -1, y: -1 }, { x: 1, y: -1 }),
  right: getSectorPath({ x: 1, y: -1 }, { x: 1, y: 1 }),
  backward: getSectorPath({ x: 1, y: 1 }, { x: -1, y: 1 }),
  left: getSectorPath({ x: -1, y: 1 }, { x: -1, y: -1 }),
  stop: `M${-HALF_SIDE} ${-HALF_SIDE}H${HALF_SIDE}V${HALF_SIDE}H${-HALF_SIDE}Z`,
};

/** Off the positions where the dot usually rests: the centre, and 20° to 30° along each axis. */
export const LABEL_CENTERS: Record<Command, Point> = {
  forward: { x: 0, y: -82 },
  right: { x: 68, y: 21 },
  backward: { x: 0, y: 81 },
  left: { x: -68, y: 21 },
  stop: { x: 0, y: 21 },
};

/** Keeps the dot inside the dial without changing its direction from the centre. */
export function getDotCenter({ pitch, roll }: TiltAngles): Point {
  const x = roll * UNITS_PER_DEGREE;
  const y = pitch * UNITS_PER_DEGREE;
  const scale = Math.min(1, (DIAL_RADIUS - DOT_RADIUS) / Math.hypot(x, y));
  return { x: x * scale, y: y * scale };
}
