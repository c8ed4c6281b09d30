import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '../../components/Banner';
import { WriteFailureBanner } from '../../components/WriteFailureBanner';
import { useAction } from '../../hooks/useAction';
import { useLiveState } from '../../hooks/useLiveState';
import { useRequestBackgroundLocation } from '../../hooks/useRequestBackgroundLocation';
import { useServices } from '../../hooks/useServices';
import type { TripNotice } from '../../store/liveStore';

const NOTICE_APPEARANCES: Record<TripNotice['kind'], Pick<BannerProps, 'tone' | 'icon'>> = {
  continuedAfterRestart: { tone: 'secondary', icon: 'restore' },
  finishedAfterRestart: { tone: 'secondary', icon: 'content-save-check' },
  discardedAfterRestart: { tone: 'secondary', icon: 'information' },
  finishedAutomatically: { tone: 'secondary', icon: 'flag-checkered' },
  longPause: { tone: 'warning', icon: 'pause-circle' },
  notRecordedWhileHidden: { tone: 'warning', icon: 'map-marker-off' },
};

/** A failed write, and at most one other message: the latest notice, or the warning about background permission. */
export function TripBanners(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recording } = useServices();
  const notice = useLiveState((state) => state.tripNotice);
  const foregroundOnlyTripId = useLiveState(({ permissions, trip }) =>
    trip && permissions.backgroundLocation !== 'granted' ? trip.id : null,
  );
  const [acknowledgedTripId, setAcknowledgedTripId] = useState<string | null>(null);
  const allowBackground = {
    label: t('dashboard.foregroundOnly.allow'),
    onPress: useAction(useRequestBackgroundLocation()),
  };

  function getNoticeAction(current: TripNotice): BannerProps['action'] {
    if (current.kind === 'notRecordedWhileHidden') return foregroundOnlyTripId === null ? undefined : allowBackground;
    if (!('tripId' in current)) return undefined;
    return {
      label: t('dashboard.notice.viewTrip'),
      onPress() {
        recording.dismissNotice();
        navigation.navigate('TripDetail', { tripId: current.tripId });
      },
    };
  }

  return (
    <>
      <WriteFailureBanner />
      {notice && (
        <Banner
          {...NOTICE_APPEARANCES[notice.kind]}
          title={t(`dashboard.notice.${notice.kind}.title`)}
          message={t(`dashboard.notice.${notice.kind}.message`)}
          action={getNoticeAction(notice)}
          onDismiss={recording.dismissNotice}
        />
      )}
      {!notice && foregroundOnlyTripId !== null && foregroundOnlyTripId !== acknowledgedTripId && (
        <Banner
          tone="warning"
          icon="cellphone-lock"
          title={t('dashboard.foregroundOnly.title')}
          message={t('dashboard.foregroundOnly.message')}
          action={allowBackground}
          onDismiss={() => setAcknowledgedTripId(foregroundOnlyTripId)}
        />
      )}
    </>
  );
}
