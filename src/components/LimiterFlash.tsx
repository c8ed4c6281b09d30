import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '../hooks/useServices';
import { applyOpacity, SPEED_SIGN_COLORS } from '../theme/themes';

/** Each flash is a lit phase and an unlit one, which gives 1.7 flashes per second. WCAG allows at most three. */
const PHASE_DURATION_MS = 300;
const FLASH_COUNT = 3;
const LAST_PHASE_INDEX = FLASH_COUNT * 2 - 1;

/** The limiter's screen flash, over every screen. The speed stays readable through it, and touches pass through. */
export function LimiterFlash(): ReactElement | null {
  const { t } = useTranslation();
  const { limiter } = useServices();
  const isMotionReduced = useReducedMotion();
  const [phaseIndex, setPhaseIndex] = useState<number | null>(null);

  // A request during a sequence is ignored: restarting would raise the flash rate.
  useEffect(() => limiter.subscribeToFlashes(() => setPhaseIndex((current) => current ?? 0)), [limiter]);

  useEffect(() => {
    if (phaseIndex === null) return undefined;
    const timerId = setTimeout(
      () => setPhaseIndex(phaseIndex < LAST_PHASE_INDEX ? phaseIndex + 1 : null),
      PHASE_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [phaseIndex]);

  const isLit = phaseIndex !== null && (isMotionReduced || phaseIndex % 2 === 0);
  return isLit ? <View accessible role="alert" aria-label={t('limiter.flash')} style={styles.overlay} /> : null;
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    borderWidth: 12,
    borderColor: SPEED_SIGN_COLORS.ring,
    backgroundColor: applyOpacity(SPEED_SIGN_COLORS.ring, 0.45),
  },
});
