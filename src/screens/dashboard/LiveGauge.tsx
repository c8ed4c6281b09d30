import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Gauge, getGaugeHeightRatio } from '../../components/gauge/Gauge';
import { selectGaugeScale } from '../../components/gauge/gaugeScale';
import type { Vehicle } from '../../database/entities';
import { useLiveState } from '../../hooks/useLiveState';
import { useRunningOdometer } from '../../hooks/useRunningOdometer';
import { useSettings } from '../../hooks/useSettings';
import { useAppTheme } from '../../theme/useAppTheme';

import { selectLimitKmh } from './selectLimitKmh';

const MIN_HEIGHT = 196;

/** The gauge on the live speed, as large as the free space allows. Key it by vehicle: it remembers the highest speed. */
export function LiveGauge({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const theme = useAppTheme();
  const windowSize = useWindowDimensions();
  const unit = useSettings((settings) => settings.unit);
  const speedKmh = useLiveState((state) => state.speedKmh);
  const limitKmh = useLiveState(selectLimitKmh);
  const isOverLimit = useLiveState((state) => state.overLimit);
  const odometerM = useRunningOdometer(vehicle);
  const [area, setArea] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({
    width: windowSize.width,
    height: MIN_HEIGHT,
  });

  // The scale only grows: one that shrank again would flip back and forth around its maximum.
  const [highestSpeedKmh, setHighestSpeedKmh] = useState(0);
  const scale = selectGaugeScale(vehicle.type, unit, Math.max(highestSpeedKmh, limitKmh ?? 0));
  if (speedKmh !== null && selectGaugeScale(vehicle.type, unit, speedKmh).max > scale.max) setHighestSpeedKmh(speedKmh);

  return (
    <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <View style={styles.content}>
        <Gauge
          size={Math.floor(Math.min(area.width, area.height / getGaugeHeightRatio(theme)))}
          scale={scale}
          speedKmh={speedKmh}
          limitKmh={limitKmh}
          isOverLimit={isOverLimit}
          odometerM={odometerM}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_HEIGHT },
  // Out of the layout flow, so that the gauge's size cannot feed back into the area's.
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
