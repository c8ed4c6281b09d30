import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { VEHICLE_ICONS } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { Vehicle } from '../../database/entities';
import { useActiveVehicle, useVehicles } from '../../hooks/useVehicles';

export function VehiclesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const vehicles = useVehicles();
  const activeVehicle = useActiveVehicle();

  function describeVehicle({ id, type, hasAdapter }: Vehicle): string {
    const details = [
      t(`common.vehicleTypes.${type}`),
      id === activeVehicle.id && t('settings.vehicles.active'),
      hasAdapter && t('settings.vehicles.adapterPaired'),
    ];
    return details.filter(Boolean).join(' · ');
  }

  return (
    <Section title={t('settings.vehicles.title')}>
      <ListCard>
        {vehicles.map((vehicle) => (
          <ListRow
            key={vehicle.id}
            icon={VEHICLE_ICONS[vehicle.type]}
            title={vehicle.name}
            subtitle={describeVehicle(vehicle)}
            onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
          />
        ))}
        <ListRow
          icon="plus"
          iconColor="secondary"
          title={t('vehicles.addTitle')}
          trailing={null}
          onPress={() => navigation.navigate('VehicleForm', {})}
        />
      </ListCard>
    </Section>
  );
}
