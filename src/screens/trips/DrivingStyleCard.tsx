import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { BandChart, type BandRow } from '../../components/charts/BandChart';
import { LoadFailedState, LoadingState } from '../../components/MessageState';
import { StatRow, StatTile } from '../../components/StatTile';
import type { Trip } from '../../database/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import { useDrivingStyle } from '../../hooks/useTrip';
import type { Band, DrivingStyle } from '../../services/history/drivingStyle';
import type { ColorName } from '../../theme/themes';
import { joinQuantity } from '../../utils/formatter';
import { convertConsumptionFromL100 } from '../../utils/units';

/** A short trip uses tenths of a liter, and hundredths at idle. */
const FUEL_FRACTION_DIGITS = 2;

export function DrivingStyleCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const query = useDrivingStyle(trip);
  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        {t('tripDetail.style.title')}
      </AppText>
      {query.isPending && <LoadingState />}
      {query.isError && <LoadFailedState onRetry={query.refetch} />}
      {query.isSuccess && <DrivingStyleCharts drivingStyle={query.data} fuelUsedL={trip.fuelUsedL} />}
    </Card>
  );
}

interface DrivingStyleChartsProps {
  drivingStyle: DrivingStyle;
  fuelUsedL: number | null;
}

function DrivingStyleCharts({ drivingStyle, fuelUsedL }: DrivingStyleChartsProps): ReactElement {
  const { t } = useTranslation();
  const { formatConsumption, formatNumber, formatSpeed, formatStopwatch, formatVolume } = useFormatter();
  const consumptionUnit = useSettings((settings) => settings.consumptionUnit);
  const { stoppedTimeS, speedBands, rpmBands, idleFuelL } = drivingStyle;
  const unit = formatSpeed(null).unit;

  function formatBand({ lowerBound, upperBound }: Band): string {
    return t('tripDetail.style.band', { lowerBound: formatNumber(lowerBound), upperBound: formatNumber(upperBound) });
  }

  function createTimeRow(label: string, timeS: number, color: ColorName): BandRow {
    return { label, value: timeS, valueLabel: formatStopwatch(Math.round(timeS)), color };
  }

  function createConsumptionRows(band: Band): BandRow[] {
    const value =
      band.consumptionL100 === null ? null : convertConsumptionFromL100(band.consumptionL100, consumptionUnit);
    if (value === null) return [];
    const valueLabel = joinQuantity(formatConsumption(band.consumptionL100));
    return [{ label: formatBand(band), value, valueLabel, color: 'tertiary' }];
  }

  return (
    <>
      <BandChart
        title={t('tripDetail.style.speedBands', { unit })}
        rows={[
          createTimeRow(t('tripDetail.style.stopped'), stoppedTimeS, 'secondaryText'),
          ...speedBands.map((band) => createTimeRow(formatBand(band), band.timeS, 'primary')),
        ]}
      />
      <BandChart
        title={t('tripDetail.style.rpmBands')}
        rows={rpmBands.map((band) => createTimeRow(formatBand(band), band.timeS, 'secondary'))}
      />
      <BandChart
        title={t('tripDetail.style.consumptionBands', { unit })}
        rows={speedBands.flatMap(createConsumptionRows)}
      />
      {fuelUsedL !== null && (
        <>
          <Divider />
          <StatRow>
            <StatTile label={t('tripDetail.style.fuelUsed')} quantity={formatVolume(fuelUsedL, FUEL_FRACTION_DIGITS)} />
            <StatTile label={t('tripDetail.style.idleFuel')} quantity={formatVolume(idleFuelL, FUEL_FRACTION_DIGITS)} />
          </StatRow>
        </>
      )}
    </>
  );
}
