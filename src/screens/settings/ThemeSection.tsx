import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { CENTER, createArcPath, createRadialPath, VIEW_BOX } from '../../components/gauge/gaugeGeometry';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { THEME_NAMES } from '../../constants/themes';
import { useUpdateSettings } from '../../hooks/useSettings';
import { CLASSIC_DIAL_COLORS, THEMES } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { AppThemeContext, useAppTheme } from '../../theme/useAppTheme';

const DIAL_SIZE = 54;
const BORDER_WIDTH = 2;
const SAMPLE_SPEED = '87';
const SAMPLE_FRACTION = 0.58;

// In the gauge's view box units.
const ARC_RADIUS = 160;
const ARC_WIDTH = 34;
const CLASSIC_TICK_FRACTIONS = [0, 1, 2, 3, 4, 5, 6].map((index) => index / 6);

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const { colors, name: currentTheme } = useAppTheme();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('settings.theme.title')}>
      <View role="radiogroup" aria-label={t('settings.theme.title')} style={styles.row}>
        {THEME_NAMES.map((theme) => {
          const isSelected = theme === currentTheme;
          const label = t(`settings.theme.names.${theme}`);
          return (
            <Touchable
              key={theme}
              role="radio"
              aria-checked={isSelected}
              label={label}
              onPress={() => updateSettings({ theme })}
              style={[styles.tile, { borderColor: isSelected ? colors.primary : colors.outline }]}
            >
              <AppThemeContext value={THEMES[theme]}>
                <LinearGradient colors={THEMES[theme].backgroundGradient} style={styles.preview}>
                  {theme === 'classic' ? <ClassicDialPreview /> : <ArcDialPreview />}
                  <AppText variant="labelStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                    {label}
                  </AppText>
                </LinearGradient>
              </AppThemeContext>
              {isSelected && (
                <View style={[styles.check, { backgroundColor: colors.primary }]}>
                  <Icon name="check-bold" color="onPrimary" size={12} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

function ArcDialPreview(): ReactElement {
  const { colors } = useAppTheme();
  const arcProps = { fill: 'none', strokeWidth: ARC_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View style={styles.dial}>
      <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path {...arcProps} d={createArcPath(0, 1, ARC_RADIUS)} stroke={colors.outline} />
        <Path {...arcProps} d={createArcPath(0, SAMPLE_FRACTION, ARC_RADIUS)} stroke={colors.primary} />
      </Svg>
      <AppText variant="numberMedium" allowFontScaling={false}>
        {SAMPLE_SPEED}
      </AppText>
    </View>
  );
}

function ClassicDialPreview(): ReactElement {
  const { bezel, face, ink, needle } = CLASSIC_DIAL_COLORS;
  const ticksPath = CLASSIC_TICK_FRACTIONS.map((fraction) => createRadialPath(fraction, 108, 138)).join('');
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={VIEW_BOX}>
      <Circle cx={CENTER} cy={CENTER} r={ARC_RADIUS} fill={face} stroke={bezel} strokeWidth={20} />
      <Path d={ticksPath} stroke={ink} strokeWidth={10} />
      <Path d={createRadialPath(SAMPLE_FRACTION, -36, 120)} stroke={needle} strokeWidth={14} strokeLinecap="round" />
      <Circle cx={CENTER} cy={CENTER} r={20} fill={ink} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, borderWidth: BORDER_WIDTH, borderRadius: radius.card },
  preview: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.card - BORDER_WIDTH,
  },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  check: { position: 'absolute', top: -spacing.xs, right: -spacing.xs, padding: 3, borderRadius: radius.round },
});
