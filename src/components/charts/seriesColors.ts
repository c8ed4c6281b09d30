import type { SeriesName } from '../../database/tripSeriesRepository';
import type { ColorName } from '../../theme/themes';

export const SERIES_COLORS: Record<SeriesName, ColorName> = {
  speedKmh: 'primary',
  altM: 'success',
  rpm: 'secondary',
  consumptionL100: 'tertiary',
};
