import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/useAction';
import { useLiveState } from '../../hooks/useLiveState';
import { useRequestBackgroundLocation } from '../../hooks/useRequestBackgroundLocation';
import { useServices } from '../../hooks/useServices';

/** Offers the next permission that alerts need while the app is hidden, one at a time. */
export function BackgroundAlertBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { backgroundLocation, notifications } = useLiveState((state) => state.permissions);
  const requestBackgroundLocation = useAction(useRequestBackgroundLocation());
  const requestNotifications = useAction(() => permissions.requestPermission('notifications'));

  if (backgroundLocation === 'granted' && notifications === 'granted') return null;
  const need = backgroundLocation === 'granted' ? 'needsNotifications' : 'needsBackgroundLocation';
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title={t(`limiter.${need}.title`)}
      message={t(`limiter.${need}.message`)}
      action={{
        label: t(`limiter.${need}.action`),
        onPress: need === 'needsNotifications' ? requestNotifications : requestBackgroundLocation,
      }}
    />
  );
}
