import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TripButtonFace } from '../components/TripButtonFace';
import { useIsCompactLandscape } from '../hooks/useIsCompactLandscape';
import { useTripButton } from '../hooks/useTripButton';
import { MAX_CONTENT_WIDTH, radius, spacing, TAB_BUTTON_OVERHANG } from '../theme/tokens';
import { createThemedStyles } from '../theme/useAppTheme';

import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'speedometer',
  Trips: 'map-marker-path',
  Odometer: 'chart-bar',
  Settings: 'cog',
};

const BAR_HEIGHT = 60;
const RAIL_WIDTH = 80;
const TRIP_BUTTON_SIZE = 56;

/** Four tabs around the Start/Stop button: along the bottom, or as a rail on a phone held sideways. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLandscape = useIsCompactLandscape();
  const focusedName = state.routeNames[state.index];

  // Sideways, the Dashboard needs the full width and has these controls itself.
  if (isCompactLandscape && focusedName === 'Dashboard') return null;

  function renderTab(name: keyof TabRoutes): ReactElement {
    const isFocused = name === focusedName;
    const color = isFocused ? 'primary' : 'secondaryText';
    const label = t(`common.tabs.${name}`);
    return (
      <Touchable
        role="tab"
        aria-selected={isFocused}
        label={label}
        onPress={() => navigation.navigate(name)}
        style={styles.item}
      >
        <Icon name={TAB_ICONS[name]} color={color} size={24} />
        <AppText variant="labelStrong" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  const insetPadding = { paddingBottom: insets.bottom, paddingRight: insets.right };
  const barStyle = isCompactLandscape
    ? [styles.rail, { paddingTop: insets.top }]
    : [styles.bar, { paddingLeft: insets.left }];
  return (
    <View style={[barStyle, insetPadding]}>
      <View role="tablist" style={isCompactLandscape ? styles.column : styles.row}>
        {renderTab('Dashboard')}
        {renderTab('Trips')}
        <TripButton isRaised={!isCompactLandscape} />
        {renderTab('Odometer')}
        {renderTab('Settings')}
      </View>
    </View>
  );
}

function TripButton({ isRaised }: { isRaised: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isTripOpen, onPress } = useTripButton();
  return (
    <Touchable
      label={t(isTripOpen ? 'dashboard.stopTrip' : 'dashboard.startTrip')}
      onPress={onPress}
      style={[styles.item, isRaised ? styles.raisedTripButton : styles.railTripButton]}
    >
      <View style={styles.tripButtonRing}>
        <TripButtonFace isTripOpen={isTripOpen} size={TRIP_BUTTON_SIZE} />
      </View>
      <AppText variant="labelStrong" maxFontSizeMultiplier={1.1} style={styles.label}>
        {t(isTripOpen ? 'dashboard.stop' : 'dashboard.start')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  rail: { borderLeftWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
  column: { flex: 1, width: RAIL_WIDTH },
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH, height: BAR_HEIGHT },
  item: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingBottom: spacing.sm },
  label: { fontSize: 11 },
  railTripButton: { flex: 1.4, gap: 0 },
  raisedTripButton: { gap: 0, marginTop: -TAB_BUTTON_OVERHANG - spacing.xs },
  tripButtonRing: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.surface },
}));
