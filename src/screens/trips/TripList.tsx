import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LoadFailedState, LoadingState, MessageState } from '../../components/MessageState';
import { CONTENT_COLUMN } from '../../components/Screen';
import type { Trip } from '../../database/entities';
import type { TripFilter } from '../../database/tripFilter';
import { useLabelContext } from '../../hooks/useLabelContext';
import { useTripLog } from '../../hooks/useTripLog';
import { formatDayLabel, formatTripDistance, type LabelContext } from '../../services/history/historyLabels';
import type { TripLogDay } from '../../services/history/tripLog';
import { spacing, TAB_BUTTON_OVERHANG } from '../../theme/tokens';
import { joinQuantity } from '../../utils/formatter';

import { TripRow } from './TripRow';
import { useConfirmTripDeletion } from './useConfirmTripDeletion';

/** In screen heights. Each row has gesture handlers and a drawing, so fewer are kept than the default of 21. */
const RENDER_WINDOW_SIZE = 7;
/** Rows and day headers that fill a tall phone. */
const INITIAL_ITEM_COUNT = 16;

interface TripListProps {
  filter: TripFilter;
  /** Scrolls away with the list, which leaves room for trips in landscape. */
  filterControls: ReactElement;
  onFilterReset: () => void;
}

export function TripList({ filter, filterControls, onFilterReset }: TripListProps): ReactElement {
  const { t } = useTranslation();
  const labelContext = useLabelContext();
  const confirmDeletion = useConfirmTripDeletion();
  const log = useTripLog(filter);
  const sections = useMemo(() => (log.data ?? []).map((day) => ({ key: day.date, data: day.trips, day })), [log.data]);
  const list = useRef<SectionList<Trip, (typeof sections)[number]>>(null);
  useScrollToTop(list);

  function renderStatus(): ReactElement | null {
    if (log.isError) return <LoadFailedState onRetry={log.isFetchNextPageError ? log.fetchNextPage : log.refetch} />;
    if (log.isPending || log.hasNextPage) return <LoadingState />;
    if (sections.length > 0) return null;
    return (
      <MessageState icon="filter-variant-remove" title={t('trips.noMatches.title')}>
        <Button label={t('trips.noMatches.action')} onPress={onFilterReset} />
      </MessageState>
    );
  }

  function loadNextPage(): void {
    // Fetching a page would cancel a refresh that is in progress.
    if (log.hasNextPage && !log.isError) void log.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <SectionList
      ref={list}
      testID="trip-list"
      sections={sections}
      renderSectionHeader={({ section }) => <DayHeader day={section.day} labelContext={labelContext} />}
      renderItem={({ item, index, section }) => (
        <TripRow
          trip={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          confirmDeletion={confirmDeletion}
        />
      )}
      ListHeaderComponent={filterControls}
      ListFooterComponent={renderStatus()}
      ListFooterComponentStyle={styles.footer}
      onEndReached={loadNextPage}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

function DayHeader({ day, labelContext }: { day: TripLogDay; labelContext: LabelContext }): ReactElement {
  const { formatter, translate } = labelContext;
  const distance = joinQuantity(formatTripDistance(formatter, day.distanceM));
  return (
    <View style={styles.dayHeader}>
      <AppText role="heading" variant="bodyStrong">
        {formatDayLabel(labelContext, day.date, 'long')}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {translate('trips.dayTotals', { count: day.tripCount, distance })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: TAB_BUTTON_OVERHANG + spacing.md },
  footer: { flexGrow: 1 },
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: 2,
  },
});
