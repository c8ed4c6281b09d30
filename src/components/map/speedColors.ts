import { scaleQuantize, type ScaleQuantize } from 'd3-scale';

import type { ThemeName } from '../../constants/themes';
import { THEMES } from '../../theme/themes';

const { dark, light, neon, classic } = THEMES;

/** From slow to fast. In Light and Classic, `warning` is too close to `primary` to stand between the two. */
const SPEED_COLORS: Record<ThemeName, string[]> = {
  dark: [dark.colors.secondary, dark.colors.warning, dark.colors.primary],
  light: [light.colors.secondary, '#BF8A00', light.colors.error],
  neon: [neon.colors.secondary, neon.colors.warning, neon.colors.primary],
  classic: [classic.colors.secondary, classic.colors.warning, classic.colors.error],
};

/** Maps each third of the range from 0 to `maxSpeedKmh` to a color. */
export function createSpeedColorScale(themeName: ThemeName, maxSpeedKmh: number): ScaleQuantize<string> {
  return scaleQuantize([0, maxSpeedKmh], SPEED_COLORS[themeName]);
}
