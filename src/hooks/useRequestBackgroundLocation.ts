import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Google Play requires the app's own explanation before the system's background location prompt. */
export function useRequestBackgroundLocation(): () => Promise<void> {
  const { t } = useTranslation();
  const { liveStore, permissions } = useServices();
  const { showDialog } = useFeedback();

  return async function requestBackgroundLocation(): Promise<void> {
    if (liveStore.getState().permissions.location !== 'granted') await permissions.requestPermission('location');
    if (liveStore.getState().permissions.location !== 'granted') return;
    const choice = await showDialog({
      title: t('onboarding.background.title'),
      message: t('onboarding.background.message'),
      actions: [{ choice: 'allow', label: t('onboarding.background.allow'), variant: 'primary' }],
      dismissLabel: t('common.notNow'),
    });
    if (choice === 'allow') await permissions.requestPermission('backgroundLocation');
  };
}
