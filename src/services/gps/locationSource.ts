import type { Coordinate } from '../../database/entities';
import type { Unsubscribe } from '../../utils/emitter';

/** One position as the receiver reported it. Null means unknown. */
export interface LocationFix extends Coordinate {
  /** By the receiver's clock, which can differ from the phone's by years. */
  timeMs: number;
  altM: number | null;
  /** An unknown speed can also be negative (iOS) or 0 (Android). */
  speedMps: number | null;
  /** Horizontal radius. A negative value marks an invalid position. */
  accuracyM: number | null;
}

/** Resolves when the fixes are processed and any write that they caused has settled. */
export type FixListener = (fixes: LocationFix[]) => Promise<void>;

/** Calls never overlap. Starting what already runs, or stopping what does not, has no effect. */
export interface LocationSource {
  /** Receives the fixes of both kinds of updates, so a fix can arrive twice. */
  subscribe: (listener: FixListener) => Unsubscribe;
  /** Updates that need only the "while using" permission, and end with the process. */
  startForegroundUpdates: () => Promise<void>;
  stopForegroundUpdates: () => Promise<void>;
  /**
   * Updates that continue while the app is hidden, and outlive the process.
   * Called only while the app is visible, because Android refuses to start a foreground service otherwise.
   */
  startBackgroundUpdates: () => Promise<void>;
  stopBackgroundUpdates: () => Promise<void>;
}
