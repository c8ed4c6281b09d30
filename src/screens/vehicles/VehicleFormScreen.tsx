import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Screen, ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import type { Vehicle, VehicleType } from '../../database/entities';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useVehicleOdometers, useVehicles } from '../../hooks/useVehicles';
import type { StackRoutes } from '../../navigation/routes';
import { showsEnginePanelByDefault, type VehicleInput } from '../../services/vehicles/vehicleService';
import { joinQuantity } from '../../utils/formatter';

import { DeleteVehicleButton } from './DeleteVehicleButton';
import { VehicleEngineFields } from './VehicleEngineFields';
import { VehicleIdentityFields } from './VehicleIdentityFields';
import { createVehicleSchema, type VehicleFormValues } from './vehicleSchema';

function getDefaultValues(vehicle: Vehicle | undefined, languageTag: string): VehicleFormValues {
  return {
    name: vehicle?.name ?? '',
    type: vehicle?.type ?? 'car',
    showsEnginePanel: vehicle?.showsEnginePanel ?? true,
    fuelType: vehicle?.fuelType ?? null,
    displacement: vehicle?.engineDisplacementL?.toLocaleString(languageTag) ?? '',
    // Blank keeps the stored reading and its time.
    odometerReading: '',
  };
}

export function VehicleFormScreen({ navigation, route }: StackScreenProps<StackRoutes, 'VehicleForm'>): ReactElement {
  const { t } = useTranslation();
  const { locale, vehicles: vehicleService } = useServices();
  const { formatDistance } = useFormatter();
  const unit = useSettings((settings) => settings.unit);
  const vehicles = useVehicles();
  const odometers = useVehicleOdometers().data;
  // Held in state, so that the form does not turn into "Add vehicle" while it closes after a deletion.
  const [vehicle] = useState(() => vehicles.find(({ id }) => id === route.params.vehicleId));
  const [isFinished, setIsFinished] = useState(false);

  const form = useForm({
    resolver: zodResolver(createVehicleSchema(t, locale.languageTag, unit)),
    defaultValues: getDefaultValues(vehicle, locale.languageTag),
  });
  const saving = useMutation({
    async mutationFn(input: VehicleInput) {
      await (vehicle ? vehicleService.updateVehicle(vehicle, input) : vehicleService.addVehicle(input));
    },
    onSuccess: () => setIsFinished(true),
  });

  useUnsavedChangesGuard(form.formState.isDirty && !isFinished);
  // Leaving in an effect lets the guard see `isFinished` first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function applyTypeDefaults(type: VehicleType): void {
    if (!vehicle && !form.getFieldState('showsEnginePanel').isDirty) {
      form.resetField('showsEnginePanel', { defaultValue: showsEnginePanelByDefault(type) });
    }
  }

  const odometer = formatDistance((vehicle && odometers?.[vehicle.id]) ?? null);
  return (
    <Screen>
      <StackHeader title={vehicle ? t('vehicles.editTitle') : t('vehicles.addTitle')} subtitle={vehicle?.name} />
      <ScreenScrollView>
        <FormProvider {...form}>
          <VehicleIdentityFields onTypeChange={applyTypeDefaults} />
          <FormTextField
            control={form.control}
            name="odometerReading"
            label={t('vehicles.odometer.label')}
            hint={
              vehicle
                ? t('vehicles.odometer.editHint', { odometer: joinQuantity(odometer) })
                : t('vehicles.odometer.addHint')
            }
            placeholder={vehicle && odometer.value}
            suffix={odometer.unit}
            inputMode="decimal"
            returnKeyType="done"
          />
          <VehicleEngineFields />
        </FormProvider>
        {vehicle && <DeleteVehicleButton vehicle={vehicle} onDeleted={() => setIsFinished(true)} />}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isBusy={saving.isPending || isFinished}
          onPress={form.handleSubmit((input) => saving.mutate(input))}
        />
      </ScreenFooter>
    </Screen>
  );
}
