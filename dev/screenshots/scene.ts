import type { PreviewPage } from '../browser/previewPage';

/** Saves the page as it is, in every selected theme and size. */
export type Capture = (stateName: string) => Promise<void>;

/** A walk through the app from a fresh installation. Its files are named "<name>-<stateName>-<theme>-<size>.png". */
export interface Scene {
  name: string;
  run: (previewPage: PreviewPage, captureState: Capture) => Promise<void>;
}
