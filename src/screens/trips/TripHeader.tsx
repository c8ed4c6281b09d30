import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareTripButton } from '../../components/export/ShareTripButton';
import { HeaderMenu, type MenuItem } from '../../components/HeaderMenu';
import { StackHeader } from '../../components/ScreenHeader';
import type { Trip } from '../../database/entities';
import { useLabelContext } from '../../hooks/useLabelContext';
import { formatDayLabel } from '../../services/history/historyLabels';

import { useConfirmTripDeletion } from './useConfirmTripDeletion';
import { useVehicleName } from './useVehicleName';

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
  const items: MenuItem[] = [
    {
      icon: 'pencil',
      label: t('tripDetail.edit'),
      onPress: () => navigation.navigate('TripEdit', { tripId: trip.id }),
    },
    { icon: 'delete', iconColor: 'error', label: t('trips.delete.action'), onPress: () => void confirmDeletion(trip) },
  ];
  return <HeaderMenu label={t('tripDetail.menu')} items={items} />;
}
