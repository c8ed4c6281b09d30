/** A shorter trip is never saved. */
export const MIN_TRIP_DISTANCE_M = 100;

/** A lower speed is receiver noise and counts as a standstill. */
export const MIN_MOVING_SPEED_KMH = 2;

/** Consumption per distance diverges near a standstill, so it is defined only above this speed. */
export const MIN_CONSUMPTION_SPEED_KMH = 5;
