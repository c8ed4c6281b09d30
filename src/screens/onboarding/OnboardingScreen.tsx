import { zodResolver } from '@hookform/resolvers/zod';
import { range } from 'd3-array';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { createVehicleIdentitySchema, type VehicleIdentity } from '../vehicles/vehicleSchema';

import { BackgroundLocationStep, LocationStep } from './LocationStep';
import { UnitStep } from './UnitStep';
import { VehicleStep } from './VehicleStep';

type StepName = 'location' | 'backgroundLocation' | 'unit' | 'vehicle';

/** The two location steps share one progress dot, because the second is not always shown. */
const STEPS: Record<StepName, { number: number; previous: StepName | null }> = {
  location: { number: 1, previous: null },
  backgroundLocation: { number: 1, previous: 'location' },
  unit: { number: 2, previous: 'location' },
  vehicle: { number: 3, previous: 'unit' },
};
const STEP_COUNT = STEPS.vehicle.number;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { liveStore } = useServices();
  const styles = useStyles();
  const [stepName, setStepName] = useState<StepName>('location');
  const { number, previous } = STEPS[stepName];
  // The form outlives its step, so that going back keeps the typed name.
  const vehicleForm = useForm<VehicleIdentity>({
    resolver: zodResolver(createVehicleIdentitySchema(t)),
    defaultValues: { name: '', type: 'car' },
  });

  useEffect(() => {
    if (!previous || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepName(previous);
      return true;
    });
    return () => subscription.remove();
  }, [previous]);

  function continueFromLocation(): void {
    const { location, backgroundLocation } = liveStore.getState().permissions;
    setStepName(location === 'granted' && backgroundLocation === 'requestable' ? 'backgroundLocation' : 'unit');
  }

  return (
    <Screen>
      <View style={styles.header}>
        {previous && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => setStepName(previous)}
            style={styles.backButton}
          />
        )}
        <View
          accessible
          role="img"
          aria-label={t('onboarding.progress', { step: number, stepCount: STEP_COUNT })}
          style={styles.dots}
        >
          {range(1, STEP_COUNT + 1).map((dotNumber) => (
            <View key={dotNumber} style={[styles.dot, dotNumber === number && styles.currentDot]} />
          ))}
        </View>
      </View>
      {stepName === 'location' && <LocationStep onContinue={continueFromLocation} />}
      {stepName === 'backgroundLocation' && <BackgroundLocationStep onContinue={() => setStepName('unit')} />}
      {stepName === 'unit' && <UnitStep onContinue={() => setStepName('vehicle')} />}
      {stepName === 'vehicle' && (
        <FormProvider {...vehicleForm}>
          <VehicleStep />
        </FormProvider>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { alignItems: 'center', justifyContent: 'center', height: MIN_TOUCH_SIZE + spacing.sm },
  backButton: { position: 'absolute', left: spacing.xs },
  dots: { flexDirection: 'row', gap: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.outline },
  currentDot: { width: 28, backgroundColor: colors.primary },
}));
