import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon, VEHICLE_ICONS } from '../../components/Icon';
import { ListRow, RadioRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useStopTrip } from '../../hooks/useStopTrip';
import { useActiveVehicle, useVehicles } from '../../hooks/useVehicles';

import { usePillStyles } from './usePillStyles';

export function VehicleSwitcher(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const styles = usePillStyles();
  const activeVehicle = useActiveVehicle();
  const vehicles = useVehicles();
  const { confirmStopOpenTrip } = useStopTrip();
  const [isOpen, setIsOpen] = useState(false);

  const { mutate: selectVehicle } = useMutation({
    async mutationFn(vehicleId: string) {
      setIsOpen(false);
      if (vehicleId === activeVehicle.id) return;
      if (await confirmStopOpenTrip(t('dashboard.vehicles.stopReason'))) services.vehicles.activateVehicle(vehicleId);
    },
  });

  function openVehicleForm(): void {
    setIsOpen(false);
    navigation.navigate('VehicleForm', {});
  }

  return (
    <>
      <Touchable
        label={t('dashboard.vehicles.open', { name: activeVehicle.name })}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, styles.shrinkable]}
      >
        <Icon name={VEHICLE_ICONS[activeVehicle.type]} color="primary" />
        <AppText variant="control" numberOfLines={1} style={styles.shrinkable}>
          {activeVehicle.name}
        </AppText>
        <Icon name="chevron-down" color="secondaryText" size={18} />
      </Touchable>
      {isOpen && (
        <AppDialog
          title={t('dashboard.vehicles.title')}
          onDismiss={() => setIsOpen(false)}
          actions={<Button label={t('common.close')} variant="text" onPress={() => setIsOpen(false)} />}
        >
          <ListCard>
            {vehicles.map((vehicle) => (
              <RadioRow
                key={vehicle.id}
                icon={VEHICLE_ICONS[vehicle.type]}
                title={vehicle.name}
                subtitle={t(`common.vehicleTypes.${vehicle.type}`)}
                isSelected={vehicle.id === activeVehicle.id}
                onSelect={() => selectVehicle(vehicle.id)}
              />
            ))}
            <ListRow icon="plus" iconColor="secondary" title={t('dashboard.vehicles.add')} onPress={openVehicleForm} />
          </ListCard>
        </AppDialog>
      )}
    </>
  );
}
