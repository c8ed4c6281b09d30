import { computeHudLayout, DIGIT_HEIGHT, measureSpeedText } from '../hudLayout';

it('fills the height in landscape, with the unit beside the digits', () => {
  const layout = computeHudLayout({ width: 750, height: 340 }, measureSpeedText('87'));
  expect(layout.isCaptionBeside).toBe(true);
  expect(layout.fontSize * DIGIT_HEIGHT).toBeCloseTo(339.5, 0);
});

it('fills the width in portrait, with the unit below the digits', () => {
  const textWidth = measureSpeedText('128');
  const layout = computeHudLayout({ width: 366, height: 750 }, textWidth);
  expect(layout.isCaptionBeside).toBe(false);
  expect(366 - layout.fontSize * textWidth).toBeLessThan(2);
  expect(layout.fontSize * textWidth).toBeLessThanOrEqual(366);
});

it('gives one digit the size of two', () => {
  expect(measureSpeedText('9')).toBe(measureSpeedText('10'));
});

it('counts a decimal separator as narrower than a digit', () => {
  expect(measureSpeedText('6,4')).toBeGreaterThan(measureSpeedText('64'));
  expect(measureSpeedText('6,4')).toBeLessThan(measureSpeedText('640'));
});
