import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fonts } from '../theme/fonts';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/tokens';
import { createThemedStyles, useAppTheme } from '../theme/useAppTheme';

import { AppText } from './AppText';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** A unit, shown after the text. */
  suffix?: string;
}

/** A react-hook-form text field with its label above and its error below. The schema's message is shown as it is. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suffix,
  ...inputProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const footnote = error?.message ?? hint;

  return (
    <View style={styles.field}>
      <AppText variant="labelStrong" color="secondaryText" style={styles.caption} aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        <TextInput
          {...inputProps}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {suffix !== undefined && <AppText color="secondaryText">{suffix}</AppText>}
      </View>
      {footnote !== undefined && (
        <AppText
          variant="label"
          color={error ? 'error' : 'secondaryText'}
          role={error && 'alert'}
          style={styles.caption}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm, marginTop: spacing.xs },
  caption: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
}));
