import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { fonts } from '../../theme/fonts';
import { CLASSIC_DIAL_COLORS, type AppTheme } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { joinQuantity } from '../../utils/formatter';
import { getNumberStyle } from '../AppText';

import { VIEW_BOX_SIZE } from './gaugeGeometry';

/** The vertical center and font size of each line, in view box units. */
const ARC_LINES = {
  speed: { centerY: 167, size: 124 },
  unit: { centerY: 236, size: 17 },
  odometer: { centerY: 275, size: 17 },
};
const CLASSIC_LINES = {
  speed: { centerY: 250, size: 84 },
  unit: { centerY: 296, size: 15 },
  odometer: { centerY: 321, size: 18 },
};

/** A speed with more characters, such as "104.5", is set smaller to stay inside the tick labels. */
const FULL_SIZE_CHARACTER_COUNT = 3.4;

interface GaugeReadoutProps {
  size: number;
  speedKmh: number | null;
  odometerM: number | null;
  isOverLimit: boolean;
}

export function GaugeReadout({ size, speedKmh, odometerM, isOverLimit }: GaugeReadoutProps): ReactElement {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { formatDistance, formatSpeed } = useFormatter();
  const unit = useSettings((settings) => settings.unit);
  const isClassic = theme.name === 'classic';
  const lines = isClassic ? CLASSIC_LINES : ARC_LINES;
  const colors = getReadoutColors(theme);
  const zoom = size / VIEW_BOX_SIZE;

  const speed = formatSpeed(speedKmh);
  const speedSize = lines.speed.size * Math.min(1, FULL_SIZE_CHARACTER_COUNT / speed.value.length);
  const odometer = joinQuantity(formatDistance(odometerM));

  const speedColor = isOverLimit ? colors.overLimit : colors.speed;

  function getLineBounds(line: { centerY: number; size: number }): ViewStyle {
    return { top: (line.centerY - line.size) * zoom, height: 2 * line.size * zoom };
  }

  return (
    <>
      <View style={[styles.line, getLineBounds(lines.speed)]}>
        <Text
          allowFontScaling={false}
          aria-label={speedKmh === null ? t('dashboard.noSpeed') : t('dashboard.speed', { speed: joinQuantity(speed) })}
          style={[getNumberStyle(theme, speedSize * zoom), { color: speedKmh === null ? colors.unit : speedColor }]}
        >
          {speed.value}
        </Text>
      </View>
      <View style={[styles.line, getLineBounds(lines.unit)]} aria-hidden>
        <Text allowFontScaling={false} style={[styles.unit, { fontSize: lines.unit.size * zoom, color: colors.unit }]}>
          {t(`units.speedName.${unit}`)}
        </Text>
      </View>
      {odometerM !== null && (
        <View style={[styles.line, getLineBounds(lines.odometer)]}>
          <View
            style={
              !isClassic && [
                styles.odometerFrame,
                { backgroundColor: theme.colors.surface, borderColor: theme.colors.outline, minWidth: 120 * zoom },
              ]
            }
          >
            <Text
              allowFontScaling={false}
              aria-label={t('dashboard.odometer', { distance: odometer })}
              style={[getNumberStyle(theme, lines.odometer.size * zoom), { color: colors.odometer }]}
            >
              {odometer}
            </Text>
          </View>
        </View>
      )}
    </>
  );
}

function getReadoutColors({ name, colors }: AppTheme): Record<'speed' | 'overLimit' | 'unit' | 'odometer', string> {
  if (name !== 'classic')
    return { speed: colors.text, overLimit: colors.error, unit: colors.secondaryText, odometer: colors.text };
  const { faintInk, ink, needle } = CLASSIC_DIAL_COLORS;
  return { speed: ink, overLimit: needle, unit: faintInk, odometer: faintInk };
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  unit: { fontFamily: fonts.semiBold },
  odometerFrame: {
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.small,
  },
});
