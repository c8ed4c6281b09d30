// All lengths are in view box units. A `fraction` is a position on the scale, from 0 to 1.

export const VIEW_BOX_SIZE = 360;
export const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
export const CENTER = VIEW_BOX_SIZE / 2;
const ARC_RADIUS = 168;

const SWEEP_DEGREES = 250;

export const ARC_LENGTH = (ARC_RADIUS * SWEEP_DEGREES * Math.PI) / 180;

/** Returns degrees clockwise from the top. */
export function getAngleDegrees(fraction: number): number {
  'worklet';
  return (fraction - 0.5) * SWEEP_DEGREES;
}

export function getPoint(fraction: number, radius: number): { x: number; y: number } {
  const angle = (getAngleDegrees(fraction) * Math.PI) / 180;
  return { x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle) };
}

export function createArcPath(startFraction: number, endFraction: number, radius = ARC_RADIUS): string {
  const start = getPoint(startFraction, radius);
  const end = getPoint(endFraction, radius);
  const isLargeArc = (endFraction - startFraction) * SWEEP_DEGREES > 180;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${Number(isLargeArc)} 1 ${end.x} ${end.y}`;
}

export function createRadialPath(fraction: number, innerRadius: number, outerRadius: number): string {
  const inner = getPoint(fraction, innerRadius);
  const outer = getPoint(fraction, outerRadius);
  return `M${inner.x} ${inner.y}L${outer.x} ${outer.y}`;
}
