import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VehicleType } from '../../database/entities';
import { useActiveVehicle } from '../../hooks/useVehicles';
import { applyOpacity } from '../../theme/themes';

const SEGMENT_COUNT = 23;
const HIGH_SEGMENT_COUNT = 3;
const UNLIT_HIGH_OPACITY = 0.35;
const DEFAULT_FULL_SCALE_RPM = 6000;
const FULL_SCALE_RPM: Partial<Record<VehicleType, number>> = { motorcycle: 12_000, truck: 4000 };

interface SegmentProps {
  height: number;
  colors: { lit: string; unlit: string; high: string };
}

const Segments = memo(function Segments({
  litCount,
  height,
  colors,
}: SegmentProps & { litCount: number }): ReactElement {
  function getSegmentColor(index: number): string {
    if (index < SEGMENT_COUNT - HIGH_SEGMENT_COUNT) return index < litCount ? colors.lit : colors.unlit;
    return index < litCount ? colors.high : applyOpacity(colors.high, UNLIT_HIGH_OPACITY);
  }
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: getSegmentColor(index) }]} />
      ))}
    </View>
  );
});

/** Decorative: the number beside it carries the value. The segments render only when their lit count changes. */
export function RpmBar({ rpm, ...segmentProps }: SegmentProps & { rpm: number | null }): ReactElement {
  const fullScaleRpm = FULL_SCALE_RPM[useActiveVehicle().type] ?? DEFAULT_FULL_SCALE_RPM;
  return <Segments {...segmentProps} litCount={Math.round(((rpm ?? 0) / fullScaleRpm) * SEGMENT_COUNT)} />;
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', columnGap: '1.3%' },
  segment: { flex: 1, borderRadius: 2 },
});
