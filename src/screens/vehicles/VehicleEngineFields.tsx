import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FUEL_TYPES } from '../../database/entities';

import type { VehicleFormValues } from './vehicleSchema';

export function VehicleEngineFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<VehicleFormValues>();
  const { field: panelField } = useController({ control, name: 'showsEnginePanel' });
  const { field: fuelField } = useController({ control, name: 'fuelType' });
  const { fieldState: displacementState } = useController({ control, name: 'displacement' });

  return (
    <>
      <Section title={t('vehicles.engine.title')}>
        <ListCard>
          <SwitchRow
            icon="engine"
            iconColor="secondary"
            title={t('vehicles.engine.panel')}
            subtitle={t('vehicles.engine.panelHint')}
            value={panelField.value}
            onValueChange={panelField.onChange}
          />
        </ListCard>
      </Section>
      {/* An invalid field blocks saving, so it is never hidden. */}
      {(panelField.value || displacementState.invalid) && (
        <>
          <Section title={t('vehicles.engine.fuel')}>
            <SegmentedControl
              label={t('vehicles.engine.fuel')}
              segments={[null, ...FUEL_TYPES].map((value) => ({
                value,
                label: t(`vehicles.engine.fuelTypes.${value ?? 'unknown'}`),
              }))}
              value={fuelField.value}
              onValueChange={fuelField.onChange}
            />
          </Section>
          <FormTextField
            control={control}
            name="displacement"
            label={t('vehicles.engine.displacement')}
            hint={t('vehicles.engine.displacementHint')}
            suffix={t('units.volume.l100km')}
            inputMode="decimal"
            returnKeyType="done"
          />
        </>
      )}
    </>
  );
}
