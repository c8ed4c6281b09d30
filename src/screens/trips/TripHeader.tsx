import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmTripDeletion } from './useConfirmTripDeletion';
import { useVehicleName } from './useVehicleName';
import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ShareTripButton } from '../../components/export/ShareTripButton';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { StackHeader } from '../../components/ScreenHeader';
import type { Trip } from '../../database/entities';
import { useLabelContext } from '../../hooks/useLabelContext';
import { formatDayLabel } from '../../services/history/historyLabels';

export function TripHeader({ trip, isFullWidth }: { trip: Trip; isFullWidth: boolean }): ReactElement {
  const labelContext = useLabelContext();
  const { formatter, translate } = labelContext;
  const subtitle = translate('tripDetail.subtitle', {
    day: formatDayLabel(labelContext, trip.localStartDate, 'short'),
    startTime: formatter.formatTime(trip.startedAtMs, trip.utcOffsetMinutes),
    endTime: formatter.formatTime(trip.endedAtMs ?? trip.startedAtMs, trip.utcOffsetMinutes),
    vehicle: useVehicleName(trip.vehicleId),
  });
  return (
    <StackHeader
      title={trip.title}
      subtitle={subtitle}
      isFullWidth={isFullWidth}
      actions={
        <>
          <ShareTripButton tripId={trip.id} />
          <TripMenu trip={trip} />
        </>
      }
    />
  );
}

function TripMenu({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmTripDeletion(() => navigation.goBack());
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  function editTrip(): void {
    closeMenu();
    navigation.navigate('TripEdit', { tripId: trip.id });
  }

  function requestDeletion(): void {
    closeMenu();
    void confirmDeletion(trip);
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('tripDetail.menu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AppDialog
          title={trip.title}
          onDismiss={closeMenu}
          actions={<Button label={t('common.cancel')} variant="text" onPress={closeMenu} />}
        >
          <ListCard>
            {/* In the second row, a double tap would land on the confirmation's Delete button. */}
            <ListRow icon="delete" iconColor="error" title={t('trips.delete.action')} onPress={requestDeletion} />
            <ListRow icon="pencil" title={t('tripDetail.edit')} onPress={editTrip} />
          </ListCard>
        </AppDialog>
      )}
    </>
  );
}
