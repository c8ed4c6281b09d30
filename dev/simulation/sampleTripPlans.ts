import type { TripDetails } from '../../src/database/tripRepository';

import { ROUTES, type Route } from './routes';

/** The vehicle drives on during each: with the trip paused by hand, without a signal, or without engine readings. */
type Interruption = 'paused' | 'tunnel' | 'adapterSilent';

export interface SampleTripPlan {
  daysAgo: number;
  /** Local time, as "HH:MM". */
  startTime: string;
  durationS: number;
  route: Route;
  /** The leg at which the route is entered, which makes two trips on one route differ. */
  firstLegIndex?: number;
  vehicle: 'active' | 'motorcycle';
  hasAdapter?: boolean;
  details?: Partial<TripDetails>;
  interruptions?: { kind: Interruption; startS: number; endS: number }[];
}

const COMMUTE = { route: ROUTES.commute, vehicle: 'active' } as const;
const TOWN = { route: ROUTES.town, vehicle: 'active' } as const;
const RIDE = { route: ROUTES.commute, vehicle: 'motorcycle' } as const;

export const SAMPLE_TRIP_PLANS: SampleTripPlan[] = [
  { ...RIDE, daysAgo: 40, startTime: '09:30', durationS: 900, firstLegIndex: 4 },
  { ...COMMUTE, daysAgo: 9, startTime: '08:05', durationS: 800, firstLegIndex: 2 },
  { ...COMMUTE, daysAgo: 6, startTime: '08:15', durationS: 900, firstLegIndex: 1, details: { purpose: 'business' } },
  { ...COMMUTE, daysAgo: 5, startTime: '17:30', durationS: 1000, firstLegIndex: 3 },
  { ...TOWN, daysAgo: 3, startTime: '19:10', durationS: 480, firstLegIndex: 3, details: { purpose: 'private' } },
  { ...TOWN, daysAgo: 2, startTime: '14:20', durationS: 420, firstLegIndex: 1 },
  {
    ...COMMUTE,
    daysAgo: 2,
    startTime: '17:48',
    durationS: 900,
    firstLegIndex: 2,
    hasAdapter: true,
    interruptions: [
      { kind: 'tunnel', startS: 180, endS: 250 },
      { kind: 'paused', startS: 400, endS: 500 },
      { kind: 'adapterSilent', startS: 640, endS: 720 },
    ],
  },
  { ...RIDE, daysAgo: 1, startTime: '10:05', durationS: 2400, firstLegIndex: 5, details: { title: 'Coast road' } },
  {
    ...COMMUTE,
    daysAgo: 0,
    startTime: '08:12',
    durationS: 1150,
    hasAdapter: true,
    details: { purpose: 'business', note: 'Site visit at the north depot' },
  },
  { ...TOWN, daysAgo: 0, startTime: '12:40', durationS: 540, hasAdapter: true, details: { title: 'Lunch run' } },
];
