import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useLiveState } from '../../hooks/useLiveState';
import { useRequestBackgroundLocation } from '../../hooks/useRequestBackgroundLocation';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

import { AccuracyFilterRow } from './AccuracyFilterRow';

export function RecordingSection(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isAutoStartOn = useSettings((settings) => settings.autoStart);
  const hasBackgroundLocation = useLiveState((state) => state.permissions.backgroundLocation === 'granted');
  const requestBackgroundLocation = useAction(useRequestBackgroundLocation());

  return (
    <Section title={t('settings.recording.title')}>
      <ListCard>
        <SwitchRow
          icon="play-circle"
          title={t('settings.recording.autoStart')}
          subtitle={t('settings.recording.autoStartHint')}
          value={isAutoStartOn}
          onValueChange={(autoStart) => updateSettings({ autoStart })}
        />
        <AccuracyFilterRow />
      </ListCard>
      {isAutoStartOn && !hasBackgroundLocation && (
        <Banner
          tone="warning"
          icon="cellphone-lock"
          title={t('settings.recording.foregroundOnly.title')}
          message={t('settings.recording.foregroundOnly.message')}
          action={{ label: t('onboarding.background.allow'), onPress: requestBackgroundLocation }}
        />
      )}
    </Section>
  );
}
