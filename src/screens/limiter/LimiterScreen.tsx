import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { RadioRow, SwitchRow } from '../../components/ListRow';
import { LoadingState } from '../../components/MessageState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { ALERT_TYPES, type AlertType, type LimiterConfig } from '../../database/entities';
import { useFeedback } from '../../hooks/useFeedback';
import { useLiveState } from '../../hooks/useLiveState';
import { useServices } from '../../hooks/useServices';
import { useActiveVehicle } from '../../hooks/useVehicles';

import { BackgroundAlertBanner } from './BackgroundAlertBanner';
import { LimitCard } from './LimitCard';

const ALERT_ICONS: Record<AlertType, IconName> = { sound: 'volume-high', vibration: 'vibrate', flash: 'flash' };

export function LimiterScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicle = useActiveVehicle();
  const config = useLiveState((state) => state.limiterConfig);
  return (
    <Screen>
      <StackHeader title={t('limiter.title')} subtitle={vehicle.name} />
      {config ? <LimiterSettings config={config} /> : <LoadingState />}
    </Screen>
  );
}

function LimiterSettings({ config }: { config: LimiterConfig }): ReactElement {
  const { t } = useTranslation();
  const { limiter, reportError } = useServices();
  const { showMessage } = useFeedback();
  const { mutate: updateConfig } = useMutation({ mutationFn: limiter.updateConfig });
  const { mutate: testAlert } = useMutation({
    mutationFn: limiter.testAlert,
    onError(error) {
      reportError(error);
      showMessage(t('limiter.testFailed'));
    },
  });

  return (
    <ScreenScrollView>
      <ListCard>
        <SwitchRow
          icon="car-speed-limiter"
          title={t('limiter.enable')}
          value={config.enabled}
          onValueChange={(enabled) => updateConfig({ enabled })}
        />
      </ListCard>
      {config.enabled && <BackgroundAlertBanner />}
      <LimitCard thresholdKmh={config.thresholdKmh} onChange={updateConfig} />
      <Section title={t('limiter.alert')}>
        <ListCard role="radiogroup" aria-label={t('limiter.alert')}>
          {ALERT_TYPES.map((alertType) => (
            <RadioRow
              key={alertType}
              icon={ALERT_ICONS[alertType]}
              title={t(`limiter.alertTypes.${alertType}.title`)}
              subtitle={t(`limiter.alertTypes.${alertType}.subtitle`)}
              isSelected={alertType === config.alertType}
              onSelect={() => updateConfig({ alertType })}
            />
          ))}
        </ListCard>
      </Section>
      <Button variant="outline" icon="play" label={t('limiter.testAlert')} onPress={() => testAlert()} />
    </ScreenScrollView>
  );
}
