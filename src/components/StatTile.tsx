import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/themes';
import { spacing } from '../theme/tokens';
import { joinQuantity, type Quantity } from '../utils/formatter';
import { AppText, type TextVariant } from './AppText';

/** Figures are already large; a higher system font scale would push them out of their columns. */
const MAX_FIGURE_FONT_SCALE = 1.15;

interface QuantityTextProps {
  /** A string is a value without a unit. */
  quantity: Quantity | string;
  variant?: TextVariant;
  color?: ColorName;
}

/** A number followed by its unit in small type. On a phone it shrinks rather than being cut off. */
export function QuantityText({ quantity, variant = 'numberLarge', color }: QuantityTextProps): ReactElement {
  const { value, unit } = typeof quantity === 'string' ? { value: quantity, unit: null } : quantity;
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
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
  const { quantity } = textProps;
  const text = typeof quantity === 'string' ? quantity : joinQuantity(quantity);
  return (
    <View accessible aria-label={`${label}: ${text}`} style={[styles.tile, style]}>
      <AppText variant="label" color="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
      <QuantityText {...textProps} />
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
