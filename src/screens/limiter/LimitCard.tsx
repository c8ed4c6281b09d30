import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useActiveVehicle } from '../../hooks/useVehicles';
import type { LimiterChanges } from '../../services/limiter/limiterService';
import { getLimitPresets } from '../../services/limiter/limitPresets';
import { applyOpacity } from '../../theme/themes';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { convertSpeedToKmh, getDisplayedSpeed, getSpeedFractionDigits } from '../../utils/units';

import { getSteppedLimit, MAX_LIMIT, MIN_LIMIT, parseLimit } from './limitInput';
import { LimitSignInput } from './LimitSignInput';

/** Hiding Android's keyboard does not blur the field, so a typed limit is also saved after this pause. */
const TYPING_PAUSE_MS = 1500;
const STEP_BUTTON_SIZE = 56;

interface LimitCardProps {
  thresholdKmh: number;
  /** Must keep its identity between renders, or the typing pause restarts. */
  onChange: (changes: LimiterChanges) => void;
}

export function LimitCard({ thresholdKmh, onChange }: LimitCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { languageTag } = useServices().locale;
  const unit = useSettings((settings) => settings.unit);
  const presets = getLimitPresets(useActiveVehicle().type, unit);
  const [typedText, setTypedText] = useState<string | null>(null);

  const typedInput = typedText === null ? null : parseLimit(typedText, unit, languageTag, t);
  const typedLimit = typedInput?.limit;
  const limit = typedLimit ?? getDisplayedSpeed(thresholdKmh, unit);

  useEffect(() => {
    if (typedLimit === undefined) return undefined;
    const timerId = setTimeout(() => onChange({ thresholdKmh: convertSpeedToKmh(typedLimit, unit) }), TYPING_PAUSE_MS);
    return () => clearTimeout(timerId);
  }, [onChange, typedLimit, unit]);

  function selectLimit(newLimit: number): void {
    setTypedText(null);
    onChange({ thresholdKmh: convertSpeedToKmh(newLimit, unit) });
  }

  function saveTypedLimit(): void {
    if (typedLimit !== undefined) selectLimit(typedLimit);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t('limiter.limit.decrease')}
          disabled={limit <= MIN_LIMIT}
          onPress={() => selectLimit(getSteppedLimit(limit, presets.step, -1))}
          style={styles.stepButton}
        />
        <LimitSignInput
          label={t('limiter.limit.label', { unit: t(`units.speedName.${unit}`) })}
          unitLabel={t(`units.speedName.${unit}`)}
          hasDecimals={getSpeedFractionDigits(unit) > 0}
          text={typedText ?? limit.toLocaleString(languageTag, { numberingSystem: 'latn' })}
          onChangeText={setTypedText}
          onBlur={saveTypedLimit}
        />
        <IconButton
          icon="plus"
          label={t('limiter.limit.increase')}
          disabled={limit >= MAX_LIMIT}
          onPress={() => selectLimit(getSteppedLimit(limit, presets.step, 1))}
          style={styles.stepButton}
        />
      </View>
      <AppText
        variant="label"
        color={typedInput?.error ? 'error' : 'secondaryText'}
        role={typedInput?.error ? 'alert' : undefined}
        style={styles.hint}
      >
        {typedInput?.error ?? t('limiter.limit.hint')}
      </AppText>
      <View role="radiogroup" aria-label={t('limiter.limit.presets')} style={styles.presets}>
        {presets.limits.map((preset) => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === limit}
            label={`${preset} ${t(`units.speedName.${unit}`)}`}
            onPress={() => selectLimit(preset)}
            style={[styles.preset, preset === limit && styles.selectedPreset]}
          >
            <AppText variant="numberSmall" color={preset === limit ? 'primary' : 'text'} maxFontSizeMultiplier={1.3}>
              {preset}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.lg },
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  stepButton: { width: STEP_BUTTON_SIZE, height: STEP_BUTTON_SIZE, backgroundColor: applyOpacity(colors.text, 0.12) },
  hint: { textAlign: 'center' },
  presets: { flexDirection: 'row', justifyContent: 'space-evenly', alignSelf: 'center', width: '100%', maxWidth: 380 },
  preset: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedPreset: { borderColor: colors.primary, backgroundColor: isDark ? applyOpacity(colors.primary) : undefined },
}));
