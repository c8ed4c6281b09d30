import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FuelNote } from '../../components/engine/FuelNote';
import { Icon } from '../../components/Icon';
import { useObdState } from '../../hooks/useObdState';
import { useActiveVehicle } from '../../hooks/useVehicles';
import { DIRECT_READINGS, type ReadingName } from '../../store/obdStore';
import { radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

const LISTED_READINGS: ReadingName[] = [...DIRECT_READINGS, 'consumptionLph'];

export function SupportedReadings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const vehicleId = useActiveVehicle().id;
  const supportedReadings = useObdState((state) => state.supportedReadings);
  const needsVehicleDetails = useObdState((state) => state.fuelSource === 'needsVehicleDetails');

  return (
    <>
      <AppText variant="label" color="secondaryText">
        {t('adapter.readings.title')}
      </AppText>
      <View style={styles.badges}>
        {LISTED_READINGS.map((reading) => {
          const name = t(`engine.readings.${reading}`);
          const isSupported = supportedReadings.includes(reading);
          return (
            <View
              key={reading}
              accessible
              aria-label={t(isSupported ? 'adapter.readings.available' : 'adapter.readings.unavailable', { name })}
              style={styles.badge}
            >
              <Icon
                name={isSupported ? 'check' : 'minus'}
                color={isSupported ? 'success' : 'secondaryText'}
                size={16}
              />
              <AppText variant="labelStrong" color={isSupported ? 'text' : 'secondaryText'}>
                {name}
              </AppText>
            </View>
          );
        })}
      </View>
      <FuelNote />
      {needsVehicleDetails && (
        <Button
          variant="outline"
          label={t('adapter.editVehicle')}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId })}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.surfaceVariant,
  },
}));
