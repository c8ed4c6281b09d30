import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RouteThumbnail } from '../../components/map/RouteThumbnail';
import { QuantityText } from '../../components/StatTile';
import type { Trip } from '../../database/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTripDistance } from '../../services/history/historyLabels';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { joinQuantity } from '../../utils/formatter';

import { DeletableRow } from './DeletableRow';
import { PURPOSE_ICONS } from './purposeIcons';
import { useVehicleName } from './useVehicleName';

const BADGE_SIZE = 15;

interface TripRowProps {
  trip: Trip;
  /** The rows of a day form one card, whose corners are those of its first and last row. */
  isFirst: boolean;
  isLast: boolean;
  confirmDeletion: (trip: Trip) => Promise<void>;
}

export const TripRow = memo(function TripRow({ trip, isFirst, isLast, confirmDeletion }: TripRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const styles = useStyles();

  const subtitle = `${formatter.formatTime(trip.startedAtMs, trip.utcOffsetMinutes)} · ${useVehicleName(trip.vehicleId)}`;
  const distance = formatTripDistance(formatter, trip.distanceM);
  const duration = formatter.formatDuration(trip.durationS);
  const badgeLabels = [trip.purpose && t(`trips.purposes.${trip.purpose}`), trip.hadObd && t('trips.withAdapter')];

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <DeletableRow
        testID={`swipe-${trip.id}`}
        label={[trip.title, subtitle, joinQuantity(distance), duration, ...badgeLabels].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        confirmDeletion={() => confirmDeletion(trip)}
        style={styles.row}
      >
        <RouteThumbnail route={trip.routePreview} />
        <View style={styles.description}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {trip.title}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText variant="label" color="secondaryText" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </AppText>
            {trip.hadObd && <Icon name="engine" color="secondary" size={BADGE_SIZE} />}
            {trip.purpose && <Icon name={PURPOSE_ICONS[trip.purpose]} color="secondaryText" size={BADGE_SIZE} />}
          </View>
        </View>
        <View style={styles.figures}>
          <QuantityText quantity={distance} variant="numberMedium" />
          <AppText variant="label" color="secondaryText">
            {duration}
          </AppText>
        </View>
      </DeletableRow>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderColor: colors.outline, borderWidth: 1, borderTopWidth: 0 },
  firstFrame: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastFrame: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingRight: spacing.lg },
  description: { flex: 1, gap: 2 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: { flexShrink: 1 },
  figures: { alignItems: 'flex-end' },
}));
