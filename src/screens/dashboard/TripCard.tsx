import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { StatRow, StatTile } from '../../components/StatTile';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { LiveTrip } from '../../store/liveStore';
import type { ColorName } from '../../theme/themes';
import { spacing } from '../../theme/tokens';

/** On a narrower screen, four large figures do not fit side by side. */
const MIN_LARGE_FIGURE_WIDTH = 384;

const STATUS_COLORS = {
  ready: 'secondaryText',
  readyAutoStart: 'secondaryText',
  recording: 'error',
  recordingAutoStarted: 'error',
  pausedManually: 'warning',
  pausedAutomatically: 'warning',
} as const satisfies Record<string, ColorName>;

function getTripStatus(trip: LiveTrip | null, isAutoStartEnabled: boolean): keyof typeof STATUS_COLORS {
  if (!trip) return isAutoStartEnabled ? 'readyAutoStart' : 'ready';
  if (trip.pauseReason) return trip.pauseReason === 'manual' ? 'pausedManually' : 'pausedAutomatically';
  return trip.isAutoStarted ? 'recordingAutoStarted' : 'recording';
}

export function TripCard(): ReactElement {
  const { t } = useTranslation();
  const { recording } = useServices();
  const { formatDistance, formatSpeed, formatStopwatch, formatTime } = useFormatter();
  const trip = useLiveState((state) => state.trip);
  const status = getTripStatus(
    trip,
    useSettings((settings) => settings.autoStart),
  );
  const pauseTrip = useAction(recording.pauseTrip);
  const resumeTrip = useAction(recording.resumeTrip);
  const variant = useWindowDimensions().width < MIN_LARGE_FIGURE_WIDTH ? 'numberMedium' : 'numberLarge';
  const hasMoved = trip !== null && trip.maxSpeedKmh > 0;

  return (
    <Card>
      <View style={styles.header}>
        <Icon name="circle" color={STATUS_COLORS[status]} size={10} />
        <AppText variant="labelStrong" style={styles.status}>
          {t(`dashboard.trip.${status}`)}
        </AppText>
        {trip && (
          <>
            <AppText variant="label" color="secondaryText">
              {t('dashboard.trip.started', { time: formatTime(trip.startedAtMs, trip.utcOffsetMinutes) })}
            </AppText>
            {trip.pauseReason ? (
              <IconButton
                icon="play-circle"
                color="primary"
                label={t('dashboard.resume')}
                onPress={resumeTrip}
                style={styles.pauseButton}
              />
            ) : (
              <IconButton
                icon="pause-circle"
                label={t('dashboard.pause')}
                onPress={pauseTrip}
                style={styles.pauseButton}
              />
            )}
          </>
        )}
      </View>
      <StatRow>
        <StatTile
          variant={variant}
          label={t('common.figures.distance')}
          quantity={formatDistance(trip?.distanceM ?? 0)}
        />
        <StatTile
          variant={variant}
          label={t('common.figures.duration')}
          quantity={formatStopwatch(trip?.durationS ?? 0)}
        />
        <StatTile
          variant={variant}
          label={t('common.figures.average')}
          quantity={formatSpeed(hasMoved ? trip.avgSpeedKmh : null)}
        />
        <StatTile
          variant={variant}
          label={t('common.figures.max')}
          quantity={formatSpeed(hasMoved ? trip.maxSpeedKmh : null)}
        />
      </StatRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: spacing.xl },
  status: { flex: 1 },
  // The touch target extends into the card's padding, so that the header keeps its height.
  pauseButton: { margin: -spacing.md },
});
