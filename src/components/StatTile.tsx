import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { joinQuantity, type Quantity } from '../utils/formatter';

import { AppText, getNumberStyle, NUMBER_SIZES } from './AppText';

/** A higher system font scale would push a figure and its label out of their column. */
const MAX_FIGURE_FONT_SCALE = 1.15;

// Advance widths in the bundled fonts: of a digit and of a separator per point of size, and of a unit's character.
const DIGIT_WIDTH_RATIO = 0.55;
const SEPARATOR_WIDTH_RATIO = 0.26;
const UNIT_CHARACTER_WIDTH = 7;
const MIN_NUMBER_SIZE = 13;

interface QuantityTextProps {
  /** A string is a value without a unit. */
  quantity: Quantity | string;
  variant?: keyof typeof NUMBER_SIZES;
  color?: ColorName;
}

/** Returns the size at which `value` and `unit` take up `width`. */
function computeFittingSize(value: string, unit: string | null, width: number): number {
  const separatorCount = value.match(/[.,:\s]/g)?.length ?? 0;
  const widthRatio = (value.length - separatorCount) * DIGIT_WIDTH_RATIO + separatorCount * SEPARATOR_WIDTH_RATIO;
  const unitWidth = unit === null ? 0 : (unit.length + 1) * UNIT_CHARACTER_WIDTH;
  return Math.max(MIN_NUMBER_SIZE, Math.floor((width - unitWidth) / widthRatio));
}

/** A number followed by its unit in small type. Within `maxWidth` the number shrinks; the unit and line height do not. */
export function QuantityText({
  quantity,
  variant = 'numberLarge',
  color,
  maxWidth = Infinity,
}: QuantityTextProps & { maxWidth?: number }): ReactElement {
  const theme = useAppTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FIGURE_FONT_SCALE);
  const { value, unit } = typeof quantity === 'string' ? { value: quantity, unit: null } : quantity;
  const { fontSize } = getNumberStyle(
    theme,
    Math.min(NUMBER_SIZES[variant], computeFittingSize(value, unit, maxWidth / fontScale)),
  );
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
      style={{ fontSize }}
    >
      {value}
      {unit !== null && (
        <AppText
          variant={variant === 'numberHero' ? 'body' : 'label'}
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          style={styles.unit}
        >
          {` ${unit}`}
        </AppText>
      )}
    </AppText>
  );
}

interface StatTileProps extends QuantityTextProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Screen readers and tests see one element, labelled as "Distance: 23.8 km". */
export function StatTile({ label, style, ...textProps }: StatTileProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const { quantity } = textProps;
  const text = typeof quantity === 'string' ? quantity : joinQuantity(quantity);
  return (
    <View
      accessible
      aria-label={`${label}: ${text}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.tile, style]}
    >
      <AppText variant="label" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
        {label}
      </AppText>
      <QuantityText {...textProps} maxWidth={width} />
    </View>
  );
}

/** Lays out StatTiles in columns of equal width, so that a changing value moves nothing. */
export function StatRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  tile: { flex: 1 },
  // Android applies a nested text's line height to the whole line.
  unit: { lineHeight: undefined },
});
