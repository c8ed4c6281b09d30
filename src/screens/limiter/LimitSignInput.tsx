import type { ReactElement } from 'react';
import { StyleSheet, Text, TextInput } from 'react-native';

import { SpeedLimitSign } from '../../components/SpeedLimitSign';
import { fonts } from '../../theme/fonts';
import { SPEED_SIGN_COLORS } from '../../theme/themes';

const SIGN_SIZE = 172;
const MAX_LENGTH = '399.9'.length;

interface LimitSignInputProps {
  label: string;
  unitLabel: string;
  hasDecimals: boolean;
  text: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** A road sign whose number is a text field. */
export function LimitSignInput({
  label,
  unitLabel,
  hasDecimals,
  text,
  ...handlers
}: LimitSignInputProps): ReactElement {
  return (
    <SpeedLimitSign size={SIGN_SIZE}>
      <TextInput
        {...handlers}
        aria-label={label}
        value={text}
        inputMode={hasDecimals ? 'decimal' : 'numeric'}
        returnKeyType="done"
        maxLength={MAX_LENGTH}
        selectTextOnFocus
        allowFontScaling={false}
        style={[styles.input, text.length > 3 && styles.longInput]}
      />
      <Text aria-hidden allowFontScaling={false} style={styles.unit}>
        {unitLabel}
      </Text>
    </SpeedLimitSign>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 132,
    height: 92,
    marginBottom: 16,
    padding: 0,
    textAlign: 'center',
    fontFamily: fonts.number,
    fontSize: 70,
    color: SPEED_SIGN_COLORS.text,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  longInput: { fontSize: 52 },
  unit: { position: 'absolute', bottom: 20, fontFamily: fonts.semiBold, fontSize: 14, color: SPEED_SIGN_COLORS.unit },
});
