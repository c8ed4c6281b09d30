import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EnginePanel } from '../../components/engine/EnginePanel';
import { IconButton } from '../../components/IconButton';
import { CONTENT_COLUMN, Screen } from '../../components/Screen';
import { useIsCompactLandscape } from '../../hooks/useIsCompactLandscape';
import { useLiveState } from '../../hooks/useLiveState';
import { useActiveVehicle } from '../../hooks/useVehicles';
import { getLocationProblem } from '../../services/permissions/locationProblem';
import { spacing, TAB_BUTTON_OVERHANG } from '../../theme/tokens';

import { AccuracyBadge } from './AccuracyBadge';
import { CompactDriveButtons, CornerDriveButtons, DriveButtons } from './DriveButtons';
import { LiveGauge } from './LiveGauge';
import { LocationProblemCard } from './LocationProblemCard';
import { TripBanners } from './TripBanners';
import { TripCard } from './TripCard';
import { VehicleSwitcher } from './VehicleSwitcher';

const SIDE_COLUMN_WIDTH = 368;

/** A shorter screen has no room for both the engine panel and the row of labelled buttons. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

export function DashboardScreen(): ReactElement {
  const { width, height } = useWindowDimensions();
  return <Screen>{width > height ? <LandscapeLayout /> : <PortraitLayout />}</Screen>;
}

function PortraitLayout(): ReactElement {
  const { hasAdapter, showsEnginePanel } = useActiveVehicle();
  const isCrowded = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT && hasAdapter && showsEnginePanel;
  return (
    <ScrollView contentContainerStyle={styles.portrait}>
      <View style={styles.header}>
        <VehicleSwitcher />
        <AccuracyBadge />
      </View>
      <View style={styles.speedArea}>
        <SpeedArea />
        {isCrowded && <CornerDriveButtons />}
      </View>
      <TripBanners />
      {!isCrowded && <DriveButtons />}
      <Panels />
    </ScrollView>
  );
}

function LandscapeLayout(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabBarHidden = useIsCompactLandscape();
  const paddingBottom = isTabBarHidden ? Math.max(insets.bottom, spacing.md) : TAB_BUTTON_OVERHANG;

  return (
    <View style={styles.landscape}>
      <ScrollView style={styles.speedColumn} contentContainerStyle={[styles.column, { paddingBottom }]}>
        <View style={styles.vehicleRow}>
          {isTabBarHidden && (
            <IconButton
              icon="menu"
              color="secondaryText"
              label={t('dashboard.openTrips')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Trips' })}
            />
          )}
          <VehicleSwitcher />
        </View>
        <SpeedArea />
      </ScrollView>
      <ScrollView style={styles.sideColumn} contentContainerStyle={[styles.column, { paddingBottom }]}>
        <View style={styles.header}>
          <AccuracyBadge />
          {isTabBarHidden && <CompactDriveButtons />}
        </View>
        <View style={styles.panels}>
          <TripBanners />
          {!isTabBarHidden && <DriveButtons />}
          <Panels />
        </View>
      </ScrollView>
    </View>
  );
}

function SpeedArea(): ReactElement {
  const vehicle = useActiveVehicle();
  const problem = useLiveState((state) => getLocationProblem(state.permissions));
  return problem ? <LocationProblemCard problem={problem} /> : <LiveGauge key={vehicle.id} vehicle={vehicle} />;
}

function Panels(): ReactElement {
  const { showsEnginePanel } = useActiveVehicle();
  return (
    <>
      <TripCard />
      {showsEnginePanel && <EnginePanel />}
    </>
  );
}

const styles = StyleSheet.create({
  portrait: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: TAB_BUTTON_OVERHANG + spacing.sm,
  },
  header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  vehicleRow: { flexDirection: 'row' },
  speedArea: { flexGrow: 1 },
  landscape: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.sm },
  column: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md },
  speedColumn: { flex: 1 },
  sideColumn: { flexGrow: 0, width: SIDE_COLUMN_WIDTH, maxWidth: '54%' },
  panels: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
