import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { Vehicle } from '../../database/entities';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useStopTrip } from '../../hooks/useStopTrip';
import { useVehicles } from '../../hooks/useVehicles';
import { spacing } from '../../theme/tokens';

interface DeleteVehicleButtonProps {
  vehicle: Vehicle;
  onDeleted: () => void;
}

export function DeleteVehicleButton({ vehicle, onDeleted }: DeleteVehicleButtonProps): ReactElement {
  const { t } = useTranslation();
  const { vehicles } = useServices();
  const { showDialog, showMessage } = useFeedback();
  const { confirmStopOpenTrip } = useStopTrip();
  const isLastVehicle = useVehicles().every(({ id }) => id === vehicle.id);

  const deletion = useMutation({
    async mutationFn() {
      if (!(await confirmStopOpenTrip(t('vehicles.deletion.stopTripFirst')))) return;
      const tripAction = await showDialog({
        title: t('vehicles.deletion.title', { name: vehicle.name }),
        message: t('vehicles.deletion.message'),
        actions: [
          { choice: 'keep', label: t('vehicles.deletion.keepTrips'), variant: 'secondary' },
          { choice: 'delete', label: t('vehicles.deletion.deleteTrips'), variant: 'danger' },
        ],
        dismissLabel: t('common.cancel'),
      });
      if (tripAction === null) return;
      await vehicles.deleteVehicle(vehicle.id, tripAction);
      showMessage(t('vehicles.deletion.done', { name: vehicle.name }));
      onDeleted();
    },
  });

  return (
    <View style={styles.container}>
      <Button
        variant="dangerOutline"
        icon="delete-outline"
        label={t('vehicles.deletion.action')}
        disabled={isLastVehicle}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate()}
      />
      {isLastVehicle && (
        <AppText variant="label" color="secondaryText" style={styles.note}>
          {t('vehicles.deletion.lastVehicle')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.md },
  note: { textAlign: 'center' },
});
