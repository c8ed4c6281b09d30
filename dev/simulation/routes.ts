import type { Coordinate } from '../../src/database/entities';

export interface RouteLeg {
  lengthM: number;
  speedKmh: number;
  /** The turn at the start of the leg, positive to the right. */
  turnDegrees: number;
  /** The wait at the end of the leg; 0 drives on. */
  stopS: number;
}

/** The legs repeat without end. */
export interface Route {
  origin: Coordinate;
  /** Sea level is 0; the hills rise and fall by up to half of this. */
  meanAltitudeM: number;
  legs: RouteLeg[];
}

function createLegs(rows: [lengthM: number, speedKmh: number, turnDegrees: number, stopS: number][]): RouteLeg[] {
  return rows.map(([lengthM, speedKmh, turnDegrees, stopS]) => ({ lengthM, speedKmh, turnDegrees, stopS }));
}

export const ROUTES = {
  commute: {
    origin: { lat: 47.37, lon: 8.54 },
    meanAltitudeM: 140,
    legs: createLegs([
      [900, 48, 0, 12],
      [1300, 52, 70, 0],
      [2600, 78, -45, 20],
      [1100, 62, -60, 0],
      [7200, 112, 50, 0],
      [3400, 98, -30, 0],
      [1500, 68, 65, 25],
      [800, 32, -85, 8],
      [1700, 50, 45, 30],
    ]),
  },
  town: {
    origin: { lat: 52.09, lon: 5.12 },
    meanAltitudeM: 24,
    legs: createLegs([
      [450, 32, 0, 10],
      [800, 48, 90, 25],
      [600, 45, -90, 0],
      [350, 28, -85, 15],
      [1100, 50, 90, 35],
      [500, 30, 40, 5],
      [700, 47, -55, 20],
    ]),
  },
  cycling: {
    origin: { lat: 45.9, lon: 6.13 },
    meanAltitudeM: 90,
    legs: createLegs([
      [1200, 22, 0, 15],
      [2000, 27, 60, 0],
      [900, 12, -70, 0],
      [1500, 38, 45, 20],
      [1800, 24, -50, 0],
    ]),
  },
  sailing: {
    origin: { lat: 50.62, lon: -1.6 },
    meanAltitudeM: 0,
    legs: createLegs([
      [1400, 11.5, 0, 0],
      [1100, 10, 85, 0],
      [1600, 12.5, -85, 0],
    ]),
  },
} satisfies Record<string, Route>;

export type RouteName = keyof typeof ROUTES;
