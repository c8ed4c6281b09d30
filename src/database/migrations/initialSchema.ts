/** Column names equal the field names in entities.ts. Booleans are 0 or 1, and arrays are JSON. */
export const INITIAL_SCHEMA = `
CREATE TABLE vehicles (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  type TEXT NOT NULL,
  showsEnginePanel INTEGER NOT NULL,
  fuelType TEXT,
  engineDisplacementL REAL,
  odometerReadingM REAL,
  odometerReadAtMs INTEGER,
  createdAtMs INTEGER NOT NULL
);

CREATE TABLE limiterConfigs (
  vehicleId TEXT PRIMARY KEY REFERENCES vehicles (id) ON DELETE CASCADE,
  enabled INTEGER NOT NULL,
  thresholdKmh REAL NOT NULL,
  alertType TEXT NOT NULL,
  hysteresisKmh REAL NOT NULL
);

CREATE TABLE adapters (
  id TEXT PRIMARY KEY,
  vehicleId TEXT NOT NULL UNIQUE REFERENCES vehicles (id) ON DELETE CASCADE,
  transport TEXT NOT NULL,
  btAddress TEXT,
  host TEXT,
  port INTEGER,
  label TEXT NOT NULL,
  supportedPids TEXT NOT NULL,
  lastConnectedAtMs INTEGER
);

-- Points refer to tripKey, so that a 36-byte id is not repeated in every point.
CREATE TABLE trips (
  tripKey INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  vehicleId TEXT REFERENCES vehicles (id) ON DELETE SET NULL,
  title TEXT NOT NULL,
  purpose TEXT,
  note TEXT NOT NULL,
  startedAtMs INTEGER NOT NULL,
  endedAtMs INTEGER,
  localStartDate TEXT NOT NULL,
  utcOffsetMinutes INTEGER NOT NULL,
  state TEXT NOT NULL,
  pauseReason TEXT,
  isAutoStarted INTEGER NOT NULL,
  distanceM REAL NOT NULL,
  movingTimeS INTEGER NOT NULL,
  durationS INTEGER NOT NULL,
  maxSpeedKmh REAL NOT NULL,
  avgSpeedKmh REAL NOT NULL,
  hadObd INTEGER NOT NULL,
  fuelUsedL REAL,
  fuelDistanceM REAL NOT NULL,
  pointCount INTEGER NOT NULL,
  routePreview TEXT NOT NULL
);

CREATE INDEX tripsByDate ON trips (state, localStartDate, startedAtMs);
CREATE INDEX tripsByVehicleAndDate ON trips (vehicleId, state, localStartDate, startedAtMs);
CREATE INDEX tripsByPurposeAndDate ON trips (purpose, state, localStartDate, startedAtMs);
CREATE INDEX tripDistancesByVehicle ON trips (vehicleId, state, startedAtMs, distanceM);

CREATE TABLE tripPoints (
  tripKey INTEGER NOT NULL REFERENCES trips (tripKey) ON DELETE CASCADE,
  pointIndex INTEGER NOT NULL,
  segmentIndex INTEGER NOT NULL,
  timeMs INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  altM REAL,
  speedKmh REAL NOT NULL,
  accuracyM REAL,
  distanceM REAL NOT NULL,
  rpm REAL,
  loadPct REAL,
  coolantC REAL,
  oilC REAL,
  fuelLevelPct REAL,
  consumptionLph REAL,
  consumptionL100 REAL,
  PRIMARY KEY (tripKey, pointIndex)
) WITHOUT ROWID;

-- The recorder's state for the open trip, as JSON. It is written with each batch of points.
CREATE TABLE tripCheckpoints (
  tripId TEXT PRIMARY KEY REFERENCES trips (id) ON DELETE CASCADE,
  checkpoint TEXT NOT NULL
) WITHOUT ROWID;
`;
