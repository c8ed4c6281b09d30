import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConnectionSummary } from '../../components/engine/useConnectionSummary';
import { IconDisc } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useObdState } from '../../hooks/useObdState';
import { useServices } from '../../hooks/useServices';
import type { AdapterChoice, ObdFailure } from '../../store/obdStore';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

import { SupportedReadings } from './SupportedReadings';

/** The Bluetooth tab explains these, with the button that resolves them. */
const BLUETOOTH_FAILURES: ObdFailure[] = ['bluetoothDenied', 'bluetoothOff', 'bluetoothUnsupported'];

export function ConnectionCard(): ReactElement {
  const { t } = useTranslation();
  const adapter = useObdState((state) => state.adapter);
  const isLive = useObdState((state) => state.status === 'live');
  const failure = useObdState((state) => state.failure);
  const { icon, color, title } = useConnectionSummary();
  const transport = t(
    adapter?.address.transport === 'wifi' ? 'adapter.transports.wifi' : 'adapter.transports.bluetooth',
  );

  return (
    <Card>
      <View style={styles.header}>
        <IconDisc name={adapter ? icon : 'engine'} color={color} size={MIN_TOUCH_SIZE} />
        <View aria-live="polite" style={styles.summary}>
          <AppText variant="heading">{adapter ? title : t('adapter.none.title')}</AppText>
          <AppText variant="label" color="secondaryText" numberOfLines={2}>
            {adapter ? t('adapter.description', { label: adapter.label, transport }) : t('adapter.none.subtitle')}
          </AppText>
        </View>
        {adapter && !failure && <ConnectionToggle adapter={adapter} />}
      </View>
      {isLive && <SupportedReadings />}
      {adapter && failure && !BLUETOOTH_FAILURES.includes(failure) && (
        <FailureFix adapter={adapter} failure={failure} />
      )}
    </Card>
  );
}

function ConnectionToggle({ adapter }: { adapter: AdapterChoice }): ReactElement {
  const { t } = useTranslation();
  const { obd } = useServices();
  const { colors } = useAppTheme();
  const status = useObdState((state) => state.status);
  const isDisconnected = status === 'disconnected';
  const stopLabel = t(status === 'live' ? 'adapter.disconnect' : 'common.cancel');
  const label = isDisconnected ? t('adapter.connect') : stopLabel;
  return (
    <Touchable
      label={label}
      onPress={() => (isDisconnected ? obd.connectAdapter(adapter) : obd.disconnectAdapter())}
      style={[styles.toggle, { borderColor: isDisconnected ? colors.primary : colors.outline }]}
    >
      <AppText variant="labelStrong" color={isDisconnected ? 'primary' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

function FailureFix({ adapter, failure }: { adapter: AdapterChoice; failure: ObdFailure }): ReactElement {
  const { t } = useTranslation();
  const { obd } = useServices();
  const isRetrying = useObdState((state) => state.status !== 'error');
  const isWifiUnreachable = failure === 'unreachable' && adapter.address.transport === 'wifi';
  return (
    <>
      <AppText role="alert" color="secondaryText">
        {isWifiUnreachable ? t('adapter.failures.unreachable.wifiFix') : t(`adapter.failures.${failure}.fix`)}
      </AppText>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('adapter.disconnect')}
          onPress={obd.disconnectAdapter}
          style={styles.action}
        />
        <Button
          variant="outline"
          label={t(isRetrying ? 'adapter.retrying' : 'adapter.retryNow')}
          isBusy={isRetrying}
          onPress={() => obd.connectAdapter(adapter)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  toggle: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
