import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Menu } from 'react-native-paper';

import { useConfirmTripDeletion } from './useConfirmTripDeletion';
import { useVehicleName } from './useVehicleName';
import { ShareTripButton } from '../../components/export/ShareTripButton';
import { IconButton } from '../../components/IconButton';
import { StackHeader } from '../../components/ScreenHeader';
import type { Trip } from '../../database/entities';
import { useLabelContext } from '../../hooks/useLabelContext';
import { formatDayLabel } from '../../services/history/historyLabels';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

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
  const styles = useStyles();
  const confirmDeletion = useConfirmTripDeletion(() => navigation.goBack());
  const [isOpen, setIsOpen] = useState(false);

  function editTrip(): void {
    setIsOpen(false);
    navigation.navigate('TripEdit', { tripId: trip.id });
  }

  function requestDeletion(): void {
    setIsOpen(false);
    void confirmDeletion(trip);
  }

  return (
    <Menu
      visible={isOpen}
      onDismiss={() => setIsOpen(false)}
      overlayAccessibilityLabel={t('common.close')}
      anchor={<IconButton icon="dots-vertical" label={t('tripDetail.menu')} onPress={() => setIsOpen(true)} />}
      anchorPosition="bottom"
      contentStyle={styles.menu}
    >
      <Menu.Item leadingIcon="pencil-outline" title={t('tripDetail.edit')} onPress={editTrip} />
      <Menu.Item leadingIcon="delete-outline" title={t('trips.delete.action')} onPress={requestDeletion} />
    </Menu>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { borderRadius: radius.button, borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
}));
