import type { Bar } from '../../components/charts/BarChart';
import { formatCompactNumber } from '../../components/charts/graphLabels';
import { MS_PER_SECOND, SECONDS_PER_HOUR, type SpeedUnit } from '../../constants/units';
import { formatPeriodLabel, formatTripDistance, type LabelContext } from '../../services/history/historyLabels';
import { containsDate, type Period } from '../../services/history/periods';
import { HOURS_PER_BAR, type PeriodBar } from '../../services/history/periodTotals';
import { joinQuantity } from '../../utils/formatter';
import { convertDistanceFromMeters } from '../../utils/units';

interface BarLabels {
  axisLabel: string;
  name: string;
}

function getHourLabels({ formatter, translate }: LabelContext, firstHour: number): BarLabels {
  const formatHour = (hour: number): string => formatter.formatTime(hour * SECONDS_PER_HOUR * MS_PER_SECOND, 0);
  const first = formatHour(firstHour);
  return {
    // "8:00 AM" is too wide for a column.
    axisLabel: first.replace(/:00(?=\s)/, ''),
    name: translate('odometer.range', { first, last: formatHour(firstHour + HOURS_PER_BAR) }),
  };
}

function getAxisLabel({ formatter, translate }: LabelContext, { kind, firstDate, lastDate }: Period): string {
  if (kind === 'day') return formatter.formatDate(firstDate, { weekday: 'short' });
  if (kind === 'month') return formatter.formatDate(firstDate, { month: 'narrow' });
  const first = formatter.formatDate(firstDate, { day: 'numeric' });
  const last = formatter.formatDate(lastDate, { day: 'numeric' });
  return first === last ? first : translate('odometer.shortRange', { first, last });
}

/** Returns the bar's text and highlight. */
export function describeBar(context: LabelContext, unit: SpeedUnit, bar: PeriodBar): Omit<Bar, 'onPress'> {
  const { formatter, translate, today } = context;
  const { axisLabel, name } =
    'subperiod' in bar
      ? { axisLabel: getAxisLabel(context, bar.subperiod), name: formatPeriodLabel(context, bar.subperiod) }
      : getHourLabels(context, bar.firstHour);
  return {
    value: bar.distanceM,
    valueLabel: formatCompactNumber(formatter, translate, convertDistanceFromMeters(bar.distanceM, unit)),
    axisLabel,
    description: `${name}: ${joinQuantity(formatTripDistance(formatter, bar.distanceM))}`,
    isHighlighted: 'subperiod' in bar && containsDate(bar.subperiod, today),
  };
}
