import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { RadioRow } from '../../components/ListRow';
import { SPEED_UNITS } from '../../constants/units';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

import { OnboardingStep } from './OnboardingStep';
import { SampleGauge } from './SampleGauge';

export function UnitStep({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  const selectedUnit = useSettings((settings) => settings.unit);
  const updateSettings = useUpdateSettings();
  return (
    <OnboardingStep
      renderIllustration={(height) => <SampleGauge height={height} />}
      title={t('onboarding.unit.title')}
      message={t('onboarding.unit.message')}
      actions={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      <ListCard role="radiogroup" aria-label={t('onboarding.unit.title')}>
        {SPEED_UNITS.map((unit) => (
          <RadioRow
            key={unit}
            title={t(`onboarding.unit.${unit}.title`)}
            subtitle={t(`onboarding.unit.${unit}.subtitle`)}
            isSelected={unit === selectedUnit}
            onSelect={() => updateSettings({ unit })}
          />
        ))}
      </ListCard>
    </OnboardingStep>
  );
}
