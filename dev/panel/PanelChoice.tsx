import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Touchable } from '../../src/components/Touchable';
import { THEMES } from '../../src/theme/themes';
import { radius, spacing } from '../../src/theme/tokens';

const { colors } = THEMES.dark;

interface PanelChoiceProps<Value> {
  label: string;
  /** The values by their labels. */
  options: [label: string, value: NoInfer<Value>][];
  value: Value;
  onValueChange: (value: Value) => void;
}

/** One row of the developer panel. */
export function PanelChoice<Value>({ label, options, value, onValueChange }: PanelChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <AppText variant="label" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.options}>
        {options.map(([optionLabel, optionValue]) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={optionLabel}
              role="radio"
              aria-checked={isSelected}
              label={`${label}: ${optionLabel}`}
              onPress={() => onValueChange(optionValue)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText variant="labelStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {optionLabel}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { width: 76 },
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: { padding: spacing.sm, borderRadius: radius.small, backgroundColor: colors.surfaceVariant },
  selectedOption: { backgroundColor: colors.secondary },
});
