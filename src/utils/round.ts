export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}
