import type { StackScreenProps } from '@react-navigation/stack';
import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HudRpmLine } from '../../components/engine/HudRpmLine';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useLiveState } from '../../hooks/useLiveState';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { StackRoutes } from '../../navigation/routes';
import { HUD_COLORS } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { joinQuantity } from '../../utils/formatter';

import { HudHint } from './HudHint';
import { HudSpeed } from './HudSpeed';

export function HudScreen({ navigation }: StackScreenProps<StackRoutes, 'Hud'>): ReactElement {
  // Releasing the lock rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const insets = useSafeAreaInsets();
  const updateSettings = useUpdateSettings();
  const isMirrored = useSettings((settings) => settings.isHudMirrored);
  const showsRpm = useSettings((settings) => settings.showsHudRpm);
  const speedKmh = useLiveState((state) => state.speedKmh);
  const isSignalWeak = useLiveState((state) => state.gpsFix === 'weak');
  const exceededLimitKmh = useLiveState((state) => (state.overLimit ? state.limiterConfig?.thresholdKmh : undefined));

  const speed = formatSpeed(speedKmh);
  const noSpeedReason = t(isSignalWeak ? 'hud.noSpeed.weak' : 'hud.noSpeed.none');
  const toggleMirror = (): void => updateSettings({ isHudMirrored: !isMirrored });
  const exitHud = (): void => navigation.goBack();
  // Equal margins on both sides keep the readout in place when it flips.
  const margins = {
    marginHorizontal: Math.max(insets.left, insets.right, spacing.md),
    marginVertical: Math.max(insets.top, insets.bottom, spacing.xl),
  };

  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      <NavigationBar hidden />
      <Touchable
        label={t(exceededLimitKmh === undefined ? 'hud.label' : 'hud.overLimitLabel', {
          speed: speedKmh === null ? noSpeedReason : joinQuantity(speed),
        })}
        onPress={toggleMirror}
        onLongPress={exitHud}
        onAccessibilityEscape={exitHud}
        accessibilityActions={[
          { name: 'activate', label: t('hud.flip') },
          { name: 'longpress', label: t('hud.exit') },
        ]}
        onAccessibilityAction={(event) => (event.nativeEvent.actionName === 'longpress' ? exitHud() : toggleMirror())}
        style={[styles.touchArea, isMirrored && styles.mirrored]}
      >
        <View style={[styles.content, margins]}>
          <HudSpeed
            text={speed.value}
            caption={speedKmh === null ? noSpeedReason : speed.unit}
            exceededLimit={exceededLimitKmh === undefined ? null : formatSpeed(exceededLimitKmh).value}
          />
          {showsRpm && <HudRpmLine />}
        </View>
      </Touchable>
      <HudHint />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: HUD_COLORS.background },
  touchArea: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  content: { flex: 1, gap: spacing.lg },
});
