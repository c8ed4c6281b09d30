import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useObdState } from '../../hooks/useObdState';
import { AppText } from '../AppText';

/** Says why consumption is missing or estimated. Renders nothing when it is measured. */
export function FuelNote(): ReactElement | null {
  const { t } = useTranslation();
  const fuelSource = useObdState((state) => state.fuelSource);
  if (fuelSource === 'fuelRate' || fuelSource === 'airFlow') return null;
  return (
    <AppText variant="label" color="secondaryText">
      {t(`engine.fuelNotes.${fuelSource}`)}
    </AppText>
  );
}
