import { createI18n } from '../../../i18n/createI18n';
import { createFormatter, joinQuantity } from '../../../utils/formatter';
import { offsetCoordinate } from '../../../utils/geo';
import { getMapScale } from '../mapScale';
import { createRouteLines, createRouteProjection, getRouteRegion } from '../routeGeometry';

const SIZE = { width: 400, height: 200 };
const createPoint = (lat, speedKmh, segmentIndex = 0) => ({ lat, lon: 0, speedKmh, segmentIndex });
const getColor = (speedKmh) => (speedKmh > 50 ? 'fast' : 'slow');
const describeLines = (lines) => lines.map(({ color, coordinates }) => [color, coordinates.map(({ lat }) => lat)]);

test('a square kilometer at latitude 60 is drawn as a square, north up', () => {
  const southWest = { lat: 60, lon: 10 };
  const northEast = offsetCoordinate(southWest, 1000, 1000);

  const { getX, getY, metersPerPixel } = createRouteProjection(getRouteRegion([southWest, northEast]), SIZE, 0);

  expect(getX(northEast) - getX(southWest)).toBeCloseTo(200, 0);
  expect(getY(southWest) - getY(northEast)).toBeCloseTo(200, 0);
  expect(metersPerPixel).toBeCloseTo(5);
});

test('a route across longitude 180 is drawn from west to east over its short way', () => {
  const route = [
    { lat: 0, lon: 179.99 },
    { lat: 0, lon: -179.97 },
  ];

  const region = getRouteRegion(route);

  expect(region.center.lon).toBeCloseTo(-179.99);
  expect(region.lonSpan).toBeCloseTo(0.04);
  expect(route.map(createRouteProjection(region, SIZE, 0).getX)).toEqual([expect.closeTo(0), expect.closeTo(400)]);
});

test('a single position is drawn at the center', () => {
  const position = { lat: 50, lon: 8 };

  const { getX, getY } = createRouteProjection(getRouteRegion([position]), SIZE, 10);

  expect([getX(position), getY(position)]).toEqual([200, 100]);
});

test('lines of different colors share their end points', () => {
  const points = [createPoint(0, 10), createPoint(1, 10), createPoint(2, 40), createPoint(3, 90), createPoint(4, 90)];

  expect(describeLines(createRouteLines(points, getColor))).toEqual([
    ['slow', [0, 1, 2]],
    ['fast', [2, 3, 4]],
  ]);
});

test('no line joins two segments', () => {
  const points = [createPoint(0, 10), createPoint(1, 10), createPoint(2, 10, 1), createPoint(3, 10, 1)];

  expect(describeLines(createRouteLines(points, getColor))).toEqual([
    ['slow', [0, 1]],
    ['slow', [2, 3]],
  ]);
});

test.each([
  ['kmh', 100, '5 km', 50],
  ['kmh', 0.5, '20 m', 40],
  ['mph', 100, '5 mi', 80.5],
  ['mph', 1, '200 ft', 61],
  ['kn', 50, '2 nmi', 74.1],
] as const)(
  'with %s at %d m per pixel, the scale bar is %s and %d pixels long',
  (unit, metersPerPixel, label, width) => {
    const locale = { languageTag: 'en-IE', regionCode: null, temperatureUnit: null, uses24HourClock: null };
    const formatter = createFormatter(
      locale,
      { unit, temperatureUnit: 'celsius', consumptionUnit: 'l100km' },
      createI18n().t,
    );

    const scale = getMapScale(metersPerPixel, unit, formatter);

    expect([joinQuantity(scale.label), scale.barWidth]).toEqual([label, expect.closeTo(width, 1)]);
  },
);
