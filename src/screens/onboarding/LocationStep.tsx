import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

import { OnboardingStep } from './OnboardingStep';
import { SampleGauge } from './SampleGauge';

const MAX_DISC_SIZE = 160;

interface StepProps {
  onContinue: () => void;
}

export function LocationStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      renderIllustration={(height) => <SampleGauge height={height} />}
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      actions={<PermissionActions name="location" label={t('onboarding.location.allow')} onContinue={onContinue} />}
    >
      <ListCard>
        <ListRow
          icon="shield-lock"
          iconColor="secondary"
          title={t('onboarding.location.privateTitle')}
          subtitle={t('onboarding.location.privateMessage')}
        />
        <ListRow
          icon="wifi-off"
          iconColor="secondary"
          title={t('onboarding.location.offlineTitle')}
          subtitle={t('onboarding.location.offlineMessage')}
        />
      </ListCard>
    </OnboardingStep>
  );
}

/** The explanation that Google Play requires before the background location prompt. */
export function BackgroundLocationStep({ onContinue }: StepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingStep
      renderIllustration={(height) => <IconDisc name="cellphone-marker" size={Math.min(height, MAX_DISC_SIZE)} />}
      title={t('onboarding.background.title')}
      message={t('onboarding.background.message')}
      actions={
        <PermissionActions name="backgroundLocation" label={t('onboarding.background.allow')} onContinue={onContinue} />
      }
    >
      <ListCard>
        <ListRow
          icon="navigation-variant"
          iconColor="secondary"
          title={t('onboarding.background.lockedTitle')}
          subtitle={t('onboarding.background.lockedMessage')}
        />
        <ListRow
          icon="battery-heart-variant"
          iconColor="secondary"
          title={t('onboarding.background.batteryTitle')}
          subtitle={t('onboarding.background.batteryMessage')}
        />
      </ListCard>
    </OnboardingStep>
  );
}

interface PermissionActionsProps extends StepProps {
  name: 'location' | 'backgroundLocation';
  label: string;
}

function PermissionActions({ name, label, onContinue }: PermissionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const requestAndContinue = useAction(async () => {
    await permissions.requestPermission(name);
    onContinue();
  });
  return (
    <>
      <Button label={label} onPress={requestAndContinue} />
      <Button label={t('common.notNow')} variant="text" onPress={onContinue} />
    </>
  );
}
