import { useWindowDimensions } from 'react-native';

const MAX_COMPACT_HEIGHT = 500;

/** True on a phone held sideways, where height is scarce; false on a tablet. */
export function useIsCompactLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height <= MAX_COMPACT_HEIGHT;
}
