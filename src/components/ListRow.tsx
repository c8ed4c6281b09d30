import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../theme/themes';
import { radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useAppTheme';

import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface ListRowProps extends RowContentProps {
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?: () => void;
  trailing?: ReactNode;
  disabled?: boolean;
}

export function ListRow({ onPress, trailing, disabled, ...content }: ListRowProps): ReactElement {
  const styles = useStyles();
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable label={getRowLabel(content)} onPress={onPress} disabled={disabled} style={styles.row}>
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-right" color="secondaryText" /> : trailing}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so that it can be hit in a moving vehicle. */
export function SwitchRow({ value, onValueChange, ...content }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      label={getRowLabel(content)}
      onPress={() => onValueChange(!value)}
      style={styles.row}
    >
      <RowContent {...content} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={getRowLabel(content)}
      onPress={onSelect}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'secondaryText'}
        size={24}
      />
    </Touchable>
  );
}

function getRowLabel({ title, subtitle }: RowContentProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

function RowContent({ title, subtitle, icon, iconColor }: RowContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon && <IconDisc name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
    </>
  );
}

const THUMB_SIZE = 22;
const THUMB_MARGIN = 3;

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  track: { width: 48, padding: THUMB_MARGIN, borderRadius: radius.round, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.round, backgroundColor: colors.secondaryText },
  checkedThumb: { backgroundColor: isDark ? colors.text : colors.surface },
}));
