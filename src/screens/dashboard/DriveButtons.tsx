import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SpeedLimitSign } from '../../components/SpeedLimitSign';
import { Touchable } from '../../components/Touchable';
import { TripButtonFace } from '../../components/TripButtonFace';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { useSettings } from '../../hooks/useSettings';
import { useTripButton } from '../../hooks/useTripButton';
import { applyOpacity } from '../../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { getDisplayedSpeed } from '../../utils/units';

import { selectLimitKmh } from './selectLimitKmh';

interface LimiterStatus {
  label: string;
  /** The number on the sign; null while the limiter is off. */
  limitText: string | null;
  isOverLimit: boolean;
}

function useLimiterStatus(): LimiterStatus {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const unit = useSettings((settings) => settings.unit);
  const limitKmh = useLiveState(selectLimitKmh);
  const isOverLimit = useLiveState((state) => state.overLimit);
  if (limitKmh === null) return { label: t('dashboard.limiter.off'), limitText: null, isOverLimit: false };
  const limit = getDisplayedSpeed(limitKmh, unit);
  const limitText = formatNumber(limit, Number.isInteger(limit) ? 0 : 1);
  return { label: t(isOverLimit ? 'dashboard.limiter.over' : 'dashboard.limiter.on'), limitText, isOverLimit };
}

export function DriveButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { label, limitText, isOverLimit } = useLimiterStatus();
  return (
    <View style={styles.row}>
      <Touchable
        label={label}
        onPress={() => navigation.navigate('Limiter')}
        style={[styles.button, isOverLimit && styles.overLimitButton]}
      >
        {limitText === null ? (
          <Icon name="car-cruise-control" color="secondaryText" />
        ) : (
          <SpeedLimitSign size={32}>{limitText}</SpeedLimitSign>
        )}
        <AppText variant="control" color={isOverLimit ? 'onPrimary' : 'text'} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <Touchable label={t('dashboard.hud')} onPress={() => navigation.navigate('Hud')} style={styles.button}>
        <Icon name="flip-horizontal" color="primary" />
        <AppText variant="control">{t('dashboard.hud')}</AppText>
      </Touchable>
    </View>
  );
}

/** For a phone held sideways: icons only, with Start/Stop because the tab bar is hidden. */
export function CompactDriveButtons(): ReactElement {
  const { t } = useTranslation();
  const { isTripOpen, onPress } = useTripButton();
  return (
    <View style={useStyles().row}>
      <LimiterIconButton />
      <HudIconButton />
      <Touchable label={t(isTripOpen ? 'dashboard.stopTrip' : 'dashboard.startTrip')} onPress={onPress}>
        <TripButtonFace isTripOpen={isTripOpen} size={MIN_TOUCH_SIZE} />
      </Touchable>
    </View>
  );
}

/** For a short screen: icons in the empty upper corners of the gauge. */
export function CornerDriveButtons(): ReactElement {
  return (
    <View style={useStyles().corners}>
      <LimiterIconButton />
      <HudIconButton />
    </View>
  );
}

function LimiterIconButton(): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const { label, limitText } = useLimiterStatus();
  const openLimiter = (): void => navigation.navigate('Limiter');
  if (limitText === null) {
    return (
      <IconButton
        icon="car-cruise-control"
        color="secondaryText"
        label={label}
        onPress={openLimiter}
        style={styles.neutralDisc}
      />
    );
  }
  return (
    <Touchable label={label} onPress={openLimiter}>
      <SpeedLimitSign size={MIN_TOUCH_SIZE}>{limitText}</SpeedLimitSign>
    </Touchable>
  );
}

function HudIconButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="flip-horizontal"
      color="primary"
      label={t('dashboard.hud')}
      onPress={() => navigation.navigate('Hud')}
      style={useStyles().tintedDisc}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  corners: { position: 'absolute', top: 0, left: 0, right: 0, flexDirection: 'row', justifyContent: 'space-between' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  overLimitButton: { borderColor: colors.error, backgroundColor: colors.error },
  label: { flexShrink: 1 },
  neutralDisc: { backgroundColor: colors.surfaceVariant },
  tintedDisc: { backgroundColor: applyOpacity(colors.primary) },
}));
