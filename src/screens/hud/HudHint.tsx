import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fonts } from '../../theme/fonts';
import { HUD_COLORS } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';

const HINT_DURATION_MS = 4000;

/** Explains the two gestures, for a few seconds after it mounts. */
export function HudHint(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timerId);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={[styles.hint, { top: insets.top + spacing.lg }]}>
      <Text style={styles.text}>{t('hud.hint')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: HUD_COLORS.foreground,
    backgroundColor: HUD_COLORS.background,
  },
  text: { fontFamily: fonts.semiBold, fontSize: 15, color: HUD_COLORS.foreground },
});
