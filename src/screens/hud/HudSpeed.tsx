import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { SpeedLimitSign } from '../../components/SpeedLimitSign';
import { fonts } from '../../theme/fonts';
import { HUD_COLORS } from '../../theme/themes';

import {
  ASCENT,
  CAPTION_HEIGHT,
  CAPTION_WIDTH,
  computeHudLayout,
  DIGIT_HEIGHT,
  LINE_HEIGHT,
  measureSpeedText,
} from './hudLayout';

// Fractions of the digits' font size.
const CAPTION_FONT_SIZE = 0.12;
const SIGN_SIZE = 0.17;

interface HudSpeedProps {
  text: string;
  /** The unit, or why there is no speed. */
  caption: string;
  /** The limit that the speed exceeds, or null. */
  exceededLimit: string | null;
}

/** The speed, as large as the available area allows. */
export function HudSpeed({ text, caption, exceededLimit }: HudSpeedProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [measuredArea, setMeasuredArea] = useState<{ width: number; height: number } | null>(null);
  // The size follows the widest speed so far; otherwise the digits would jump at each change between 99 and 100.
  const [textWidth, setTextWidth] = useState(0);
  if (measureSpeedText(text) > textWidth) setTextWidth(measureSpeedText(text));

  const { fontSize, isCaptionBeside } = computeHudLayout(measuredArea ?? windowSize, textWidth);
  const color = exceededLimit === null ? HUD_COLORS.foreground : HUD_COLORS.overLimit;
  const digitStyle = {
    color,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    // The text box is larger than the digits, so that they never wrap or clip. The margins take the excess back.
    width: fontSize * (textWidth + 1),
    height: fontSize * (LINE_HEIGHT + 1),
    marginHorizontal: -fontSize / 2,
    marginTop: -fontSize * (ASCENT - DIGIT_HEIGHT),
    marginBottom: -fontSize * (LINE_HEIGHT + 1 - ASCENT),
  };

  return (
    <View style={styles.area} onLayout={(event) => setMeasuredArea(event.nativeEvent.layout)}>
      <View style={[styles.readout, isCaptionBeside && styles.readoutRow, !measuredArea && styles.unmeasured]}>
        <Text allowFontScaling={false} style={[styles.digits, digitStyle]}>
          {text}
        </Text>
        <View
          style={
            isCaptionBeside
              ? [styles.captionColumn, { width: fontSize * CAPTION_WIDTH, height: fontSize * DIGIT_HEIGHT }]
              : [styles.captionRow, { height: fontSize * CAPTION_HEIGHT, gap: fontSize * CAPTION_FONT_SIZE * 0.5 }]
          }
        >
          <Text allowFontScaling={false} style={[styles.caption, { color, fontSize: fontSize * CAPTION_FONT_SIZE }]}>
            {caption}
          </Text>
          {exceededLimit !== null && <SpeedLimitSign size={fontSize * SIGN_SIZE}>{exceededLimit}</SpeedLimitSign>}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'none' },
  // Positioned absolutely, so that the text's size has no effect on the measured area.
  readout: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  readoutRow: { flexDirection: 'row' },
  unmeasured: { opacity: 0 },
  digits: { fontFamily: fonts.number, textAlign: 'center', fontVariant: ['tabular-nums'], includeFontPadding: false },
  captionColumn: { flexDirection: 'column-reverse', alignItems: 'center', justifyContent: 'space-between' },
  captionRow: { flexDirection: 'row', alignItems: 'flex-end' },
  caption: { fontFamily: fonts.number, textAlign: 'center', includeFontPadding: false },
});
