import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RestoreButton } from '../../components/export/RestoreButton';
import { useServices } from '../../hooks/useServices';
import { showsEnginePanelByDefault } from '../../services/vehicles/vehicleService';
import { VehicleIdentityFields } from '../vehicles/VehicleIdentityFields';
import type { VehicleIdentity } from '../vehicles/vehicleSchema';

import { OnboardingStep } from './OnboardingStep';

/** Onboarding ends as soon as a vehicle exists, whether it was entered or restored. */
export function VehicleStep(): ReactElement {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const { handleSubmit } = useFormContext<VehicleIdentity>();
  const { mutate: addVehicle, isPending } = useMutation({
    mutationFn: (identity: VehicleIdentity) =>
      vehicles.addVehicle({
        ...identity,
        showsEnginePanel: showsEnginePanelByDefault(identity.type),
        fuelType: null,
        engineDisplacementL: null,
        odometerReadingM: null,
      }),
  });

  return (
    <OnboardingStep
      title={t('onboarding.vehicle.title')}
      message={t('onboarding.vehicle.message')}
      actions={
        <Button
          label={t('onboarding.vehicle.finish')}
          isBusy={isPending}
          onPress={handleSubmit((identity) => addVehicle(identity))}
        />
      }
    >
      <VehicleIdentityFields />
      <RestoreButton />
    </OnboardingStep>
  );
}
