import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { fonts } from '../theme/fonts';
import { SPEED_SIGN_COLORS } from '../theme/themes';
import { radius } from '../theme/tokens';

const RING_WIDTH_RATIO = 0.095;
const FONT_SIZE_RATIO = 0.44;
const LONG_VALUE_FONT_SIZE_RATIO = 0.3;

interface SpeedLimitSignProps {
  size: number;
  /** A string is set as the sign's number; any other content, such as an input, is centered as it is. */
  children: ReactNode;
}

export function SpeedLimitSign({ size, children }: SpeedLimitSignProps): ReactElement {
  return (
    <View style={[styles.sign, { width: size, height: size, borderWidth: size * RING_WIDTH_RATIO }]}>
      {typeof children === 'string' ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.value,
            { fontSize: size * (children.length > 3 ? LONG_VALUE_FONT_SIZE_RATIO : FONT_SIZE_RATIO) },
          ]}
        >
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderColor: SPEED_SIGN_COLORS.ring,
    backgroundColor: SPEED_SIGN_COLORS.face,
  },
  value: { fontFamily: fonts.number, color: SPEED_SIGN_COLORS.text, includeFontPadding: false },
});
