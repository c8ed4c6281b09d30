import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/useAppTheme';

const ACTION_WIDTH = 104;
/** A drag belongs to the direction in which it first travels this far: left swipes, vertically scrolls. */
const DRAG_THRESHOLD = 12;

interface DeletableRowProps {
  /** Identifies the gesture in tests. */
  testID: string;
  label: string;
  onPress: () => void;
  /** The row stays open until the returned promise resolves. */
  confirmDeletion: () => Promise<void>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that asks to be deleted after a swipe to the left over half of the revealed action. */
export function DeletableRow({
  testID,
  label,
  onPress,
  confirmDeletion,
  style,
  children,
}: DeletableRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offsetX = useSharedValue(0);
  const coverStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  async function confirmAndClose(): Promise<void> {
    await confirmDeletion();
    offsetX.set(withTiming(0));
  }

  function handlePress(): void {
    // Releasing a mouse button after a swipe is also a press.
    if (offsetX.get() === 0) onPress();
  }

  const swipe = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-DRAG_THRESHOLD)
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => {
      'worklet';
      offsetX.set(Math.min(0, Math.max(translationX, -ACTION_WIDTH)));
    })
    .onEnd(({ translationX }, isCompleted) => {
      'worklet';
      const isOpened = isCompleted && translationX < -ACTION_WIDTH / 2;
      offsetX.set(withTiming(isOpened ? -ACTION_WIDTH : 0));
      if (isOpened) scheduleOnRN(confirmAndClose);
    });

  return (
    <View>
      <View aria-hidden style={styles.action}>
        <Icon name="delete-outline" color="onPrimary" size={24} />
        <AppText variant="labelStrong" color="onPrimary">
          {t('common.delete')}
        </AppText>
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.cover, coverStyle]}>
          <Touchable
            label={label}
            onPress={handlePress}
            accessibilityActions={[{ name: 'delete', label: t('trips.delete.action') }]}
            onAccessibilityAction={() => void confirmDeletion()}
            style={style}
          >
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { backgroundColor: colors.surface },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
