import { computeDistanceM, offsetCoordinate, unwrapLongitude } from '../geo';

test('the distance from Paris to London is 343.6 km', () => {
  expect(computeDistanceM({ lat: 48.8566, lon: 2.3522 }, { lat: 51.5074, lon: -0.1278 }) / 1000).toBeCloseTo(343.6, 1);
});

test('the distance across longitude 180 takes the short way', () => {
  expect(computeDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222.4, 1);
});

test('a longitude is unwrapped to the side of its reference', () => {
  expect(unwrapLongitude(-179, 179)).toBe(181);
});

test('an offset across longitude 180 gives an ordinary longitude', () => {
  expect(offsetCoordinate({ lat: 0, lon: 179.999 }, 0, 222.4).lon).toBeCloseTo(-179.999, 5);
});
