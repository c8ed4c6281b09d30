import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodCard } from './PeriodCard';
import { VehicleTotalsCard } from './VehicleTotalsCard';
import { MileageReportButton } from '../../components/export/MileageReportButton';
import { LoadFailedState, LoadingState } from '../../components/MessageState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VehicleFilterChips } from '../../components/VehicleFilterChips';
import { useToday } from '../../hooks/useToday';
import { usePeriodTotals, useTripLogOverview } from '../../hooks/useTripLog';
import { useVehicleFilter } from '../../hooks/useVehicleFilter';
import { containsDate, getPeriod, PERIOD_KINDS, type Period, type PeriodKind } from '../../services/history/periods';
import type { LocalDate } from '../../utils/localDate';

export function OdometerScreen(): ReactElement {
  const { t } = useTranslation();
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

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Odometer')} />
      <ScreenScrollView>
        <SegmentedControl
          label={t('odometer.period')}
          segments={PERIOD_KINDS.map((value) => ({ value, label: t(`odometer.periods.${value}`) }))}
          value={kind}
          onValueChange={setKind}
        />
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
