import type { ReactElement } from 'react';

import { Gauge, getGaugeHeightRatio } from '../../components/gauge/Gauge';
import { selectGaugeScale } from '../../components/gauge/gaugeScale';
import { useSettings } from '../../hooks/useSettings';
import { useAppTheme } from '../../theme/useAppTheme';

const SAMPLE_SPEED_KMH = 64;
const SAMPLE_BOAT_SPEED_KMH = 12;

/** An illustration: the gauge at a fixed speed, in the selected unit. */
export function SampleGauge({ height }: { height: number }): ReactElement {
  const size = Math.floor(height / getGaugeHeightRatio(useAppTheme()));
  const unit = useSettings((settings) => settings.unit);
  const isNautical = unit === 'kn';
  const speedKmh = isNautical ? SAMPLE_BOAT_SPEED_KMH : SAMPLE_SPEED_KMH;
  const scale = selectGaugeScale(isNautical ? 'boat' : 'car', unit, speedKmh);
  return <Gauge size={size} scale={scale} speedKmh={speedKmh} limitKmh={null} isOverLimit={false} odometerM={0} />;
}
