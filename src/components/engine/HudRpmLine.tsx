import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useObdState } from '../../hooks/useObdState';
import { fonts } from '../../theme/fonts';
import { applyOpacity, HUD_COLORS } from '../../theme/themes';
import { spacing } from '../../theme/tokens';

import { RpmBar } from './RpmBar';

const BAR_COLORS = {
  lit: HUD_COLORS.foreground,
  unlit: applyOpacity(HUD_COLORS.foreground),
  high: HUD_COLORS.overLimit,
};
/** Of the window's shorter side. */
const FONT_SIZE_RATIO = 0.1;
// Multiples of the font size. The value's width holds five digits, so that the bar never moves.
const BAR_HEIGHT = 0.56;
const VALUE_WIDTH = 2.9;
const MAX_LINE_WIDTH = 16;

/** Renders nothing unless the vehicle is delivering RPM. */
export function HudRpmLine(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRpm } = useFormatter();
  const { width, height } = useWindowDimensions();
  const hasRpm = useObdState((state) => state.status === 'live' && state.supportedReadings.includes('rpm'));
  const rpm = useObdState((state) => state.readings.rpm);
  if (!hasRpm) return null;

  const fontSize = Math.min(width, height) * FONT_SIZE_RATIO;
  const { value } = formatRpm(rpm);
  return (
    <View
      accessible
      aria-label={`${t('engine.readings.rpm')}: ${value}`}
      style={[styles.line, { maxWidth: fontSize * MAX_LINE_WIDTH }]}
    >
      <RpmBar rpm={rpm} height={fontSize * BAR_HEIGHT} colors={BAR_COLORS} />
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.value, { fontSize, width: fontSize * VALUE_WIDTH }]}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.sm, width: '100%' },
  value: {
    fontFamily: fonts.number,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    textAlign: 'right',
    color: HUD_COLORS.foreground,
  },
});
