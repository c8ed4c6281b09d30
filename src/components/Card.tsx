import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { createThemedStyles } from '../theme/useAppTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows, with a divider between each two children. */
export function ListCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1, borderRadius: radius.card },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.outline },
}));
