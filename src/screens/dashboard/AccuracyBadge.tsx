import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { getLocationProblem } from '../../services/permissions/locationProblem';
import type { GpsFix } from '../../store/liveStore';
import type { ColorName } from '../../theme/themes';
import { joinQuantity } from '../../utils/formatter';

import { usePillStyles } from './usePillStyles';

const ICONS: Record<GpsFix | 'off', { name: IconName; color: ColorName }> = {
  good: { name: 'crosshairs-gps', color: 'success' },
  weak: { name: 'crosshairs-question', color: 'warning' },
  none: { name: 'crosshairs', color: 'warning' },
  off: { name: 'crosshairs-off', color: 'error' },
};

export function AccuracyBadge(): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const styles = usePillStyles();
  const status = useLiveState((state) => (getLocationProblem(state.permissions) ? 'off' : state.gpsFix));
  const accuracyM = useLiveState((state) => (state.accuracyM === null ? null : Math.ceil(state.accuracyM)));
  const text =
    status === 'good' && accuracyM !== null
      ? t('dashboard.gps.accuracy', { accuracy: joinQuantity(formatLength(accuracyM)) })
      : t(`dashboard.gps.${status}`);

  return (
    <View accessible aria-label={t('dashboard.gps.label', { status: text })} style={styles.pill}>
      <Icon {...ICONS[status]} size={18} />
      <AppText variant="control">{text}</AppText>
    </View>
  );
}
