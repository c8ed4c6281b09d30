import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CONSUMPTION_UNITS, SPEED_UNITS, TEMPERATURE_UNITS } from '../../constants/units';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

export function SpeedUnitSection(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.units.title')}>
      <SegmentedControl
        label={t('settings.units.speed')}
        segments={SPEED_UNITS.map((value) => ({ value, label: t(`units.speedName.${value}`) }))}
        value={useSettings((settings) => settings.unit)}
        onValueChange={(unit) => updateSettings({ unit })}
      />
    </Section>
  );
}

export function EngineUnitsSection(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.units.engineTitle')}>
      <SegmentedControl
        label={t('settings.units.temperature')}
        segments={TEMPERATURE_UNITS.map((value) => ({ value, label: t(`units.temperature.${value}`) }))}
        value={useSettings((settings) => settings.temperatureUnit)}
        onValueChange={(temperatureUnit) => updateSettings({ temperatureUnit })}
      />
      <SegmentedControl
        label={t('settings.units.consumption')}
        segments={CONSUMPTION_UNITS.map((value) => ({ value, label: t(`units.consumptionName.${value}`) }))}
        value={useSettings((settings) => settings.consumptionUnit)}
        onValueChange={(consumptionUnit) => updateSettings({ consumptionUnit })}
      />
    </Section>
  );
}
