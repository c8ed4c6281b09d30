import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { useObdState } from '../../hooks/useObdState';
import { spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { joinQuantity, MISSING_VALUE, type Quantity } from '../../utils/formatter';
import { Card } from '../Card';
import { QuantityText, StatRow, StatTile } from '../StatTile';

import { FuelNote } from './FuelNote';
import { RpmBar } from './RpmBar';

const RPM_BAR_HEIGHT = 16;

// Each part subscribes to its own reading, so that a reply renders only the values that it changed.

export function EngineReadingsCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <RpmRow />
      <StatRow>
        <ConsumptionTile />
        <ReadingTile name="loadPct" format="formatPercent" />
        <ReadingTile name="fuelLevelPct" format="formatPercent" />
      </StatRow>
      <StatRow>
        <ReadingTile name="coolantC" format="formatTemperature" />
        <ReadingTile name="oilC" format="formatTemperature" />
        <FuelUsedTile />
      </StatRow>
      <FuelNote />
    </Card>
  );
}

function RpmRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const rpm = useObdState((state) => state.readings.rpm);
  const quantity = useFormatter().formatRpm(rpm);
  const barColors = useMemo(
    () => ({ lit: colors.secondary, unlit: colors.surfaceVariant, high: colors.error }),
    [colors],
  );
  return (
    <View accessible aria-label={`${t('engine.readings.rpm')}: ${joinQuantity(quantity)}`} style={styles.rpmRow}>
      <View style={styles.rpmValue}>
        <QuantityText quantity={quantity} />
      </View>
      <RpmBar rpm={rpm} height={RPM_BAR_HEIGHT} colors={barColors} />
    </View>
  );
}

interface ReadingTileProps {
  name: 'loadPct' | 'fuelLevelPct' | 'coolantC' | 'oilC';
  format: 'formatPercent' | 'formatTemperature';
}

function ReadingTile({ name, format }: ReadingTileProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const value = useObdState((state) => state.readings[name]);
  return <StatTile label={t(`engine.readings.${name}`)} quantity={formatter[format](value)} variant="numberMedium" />;
}

/** Per distance while the vehicle moves, and per hour otherwise. */
function ConsumptionTile(): ReactElement {
  const { t } = useTranslation();
  const { formatConsumption, formatFuelRate } = useFormatter();
  const consumptionL100 = useObdState((state) => state.readings.consumptionL100);
  const consumptionLph = useObdState((state) => state.readings.consumptionLph);
  const formatEstimate = useEstimateFormat();
  const quantity = consumptionL100 === null ? formatFuelRate(consumptionLph) : formatConsumption(consumptionL100);
  return (
    <StatTile label={t('engine.readings.consumptionLph')} quantity={formatEstimate(quantity)} variant="numberMedium" />
  );
}

function FuelUsedTile(): ReactElement {
  const { t } = useTranslation();
  const { formatVolume } = useFormatter();
  const formatEstimate = useEstimateFormat();
  const fuelUsedL = useLiveState((state) => state.trip?.fuelUsedL ?? null);
  return (
    <StatTile label={t('engine.fuelUsed')} quantity={formatEstimate(formatVolume(fuelUsedL))} variant="numberMedium" />
  );
}

/** Returns a function that marks a fuel quantity as approximate while the fuel rate is estimated. */
function useEstimateFormat(): (quantity: Quantity) => Quantity {
  const { t } = useTranslation();
  const isEstimated = useObdState((state) => state.fuelSource === 'estimate');
  return ({ value, unit }) => ({
    value: isEstimated && value !== MISSING_VALUE ? t('engine.estimatedValue', { value }) : value,
    unit,
  });
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  rpmRow: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  // The bar starts at the second column of tiles, whatever the number's width.
  rpmValue: { width: '34%' },
});
