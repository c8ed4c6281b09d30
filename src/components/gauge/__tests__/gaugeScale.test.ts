import { selectGaugeScale } from '../gaugeScale';

it.each([
  ['car', 'kmh', 200],
  ['car', 'mph', 120],
  ['bicycle', 'kmh', 60],
  ['boat', 'kn', 16],
])('ends the scale of a %s in %s at %d', (vehicleType, unit, expected) => {
  expect(selectGaugeScale(vehicleType, unit, 0).max).toBe(expected);
});

it('grows when the speed exceeds it', () => {
  expect(selectGaugeScale('car', 'kmh', 201).max).toBe(240);
});

it('does not grow for a speed that is displayed as its maximum', () => {
  expect(selectGaugeScale('car', 'kmh', 200.4).max).toBe(200);
});
