import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MileageReportButton } from '../../components/export/MileageReportButton';
import { LoadFailedState, LoadingState } from '../../components/MessageState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VehicleFilterChips } from '../../components/VehicleFilterChips';
import { useIsCompactLandscape } from '../../hooks/useIsCompactLandscape';
import { useToday } from '../../hooks/useToday';
import { usePeriodTotals, useTripLogOverview } from '../../hooks/useTripLog';
import { useVehicleFilter } from '../../hooks/useVehicleFilter';
import { containsDate, getPeriod, PERIOD_KINDS, type Period, type PeriodKind } from '../../services/history/periods';
import { spacing } from '../../theme/tokens';
import type { LocalDate } from '../../utils/localDate';

import { PeriodCard } from './PeriodCard';
import { VehicleTotalsCard } from './VehicleTotalsCard';

export function OdometerScreen(): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsCompactLandscape();
  const today = useToday();
  const [vehicleFilter, setVehicleFilter] = useVehicleFilter();
  const [kind, setKind] = useState<PeriodKind>('week');
  // Null follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const query = usePeriodTotals(getPeriod(kind, selectedDate ?? today), vehicleFilter);
  // After travelling west, a trip can be dated later than today.
  const latestTripDate = useTripLogOverview().data?.latestDate ?? today;

  function selectPeriod(period: Period): void {
    setKind(period.kind);
    setSelectedDate(containsDate(period, today) ? null : period.firstDate);
  }

  // In landscape the control moves into the header, which leaves room for the total.
  const periodControl = (
    <SegmentedControl
      label={t('odometer.period')}
      segments={PERIOD_KINDS.map((value) => ({ value, label: t(`odometer.periods.${value}`) }))}
      value={kind}
      onValueChange={setKind}
      style={isLandscape && styles.headerControl}
    />
  );

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Odometer')} actions={isLandscape && periodControl} />
      <ScreenScrollView>
        {!isLandscape && periodControl}
        <VehicleFilterChips filter={vehicleFilter} onFilterChange={setVehicleFilter} />
        {query.isPending && <LoadingState />}
        {query.isError && <LoadFailedState onRetry={query.refetch} />}
        {query.isSuccess && (
          <>
            <PeriodCard
              totals={query.data}
              lastDate={latestTripDate > today ? latestTripDate : today}
              onPeriodChange={selectPeriod}
            />
            <VehicleTotalsCard totals={query.data} filter={vehicleFilter} />
            {query.data.tripCount > 0 && (
              <MileageReportButton dateRange={query.data.period} vehicleFilter={vehicleFilter} />
            )}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerControl: { width: 360, marginRight: spacing.md },
});
