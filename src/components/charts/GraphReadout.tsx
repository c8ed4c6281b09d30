import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SeriesName } from '../../database/tripSeriesRepository';
import { spacing } from '../../theme/tokens';
import type { Quantity } from '../../utils/formatter';
import { AppText } from '../AppText';
import { StatRow, StatTile } from '../StatTile';

import { SERIES_COLORS } from './seriesColors';

/** In a narrower card, four values of the regular size would touch. */
const MIN_REGULAR_CARD_WIDTH = 350;

/** In proportion to the longest label or value of each column. */
const COLUMN_FLEX: Record<SeriesName | 'position', number> = {
  speedKmh: 1,
  altM: 1,
  rpm: 1.15,
  consumptionL100: 1.35,
  position: 1.05,
};

interface ComparisonReadoutProps {
  readings: { name: SeriesName; quantity: Quantity }[];
  position: Quantity | string;
  cardWidth: number;
}

export function ComparisonReadout({ readings, position, cardWidth }: ComparisonReadoutProps): ReactElement {
  const { t } = useTranslation();
  const variant = cardWidth < MIN_REGULAR_CARD_WIDTH ? 'numberSmall' : 'numberMedium';
  return (
    <StatRow>
      {readings.map(({ name, quantity }) => (
        <StatTile
          key={name}
          label={t(`tripDetail.series.${name}`)}
          quantity={quantity}
          variant={variant}
          color={SERIES_COLORS[name]}
          style={{ flex: COLUMN_FLEX[name] }}
        />
      ))}
      <StatTile
        label={t('tripDetail.graph.at')}
        quantity={position}
        variant={variant}
        style={{ flex: COLUMN_FLEX.position }}
      />
    </StatRow>
  );
}

export function GraphTitle({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={styles.titleRow}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="label" color="secondaryText" numberOfLines={1} style={styles.detail}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  detail: { flex: 1, textAlign: 'right' },
});
