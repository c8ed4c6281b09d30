import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '../../theme/themes';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

export const MARKER_SIZE = 30;

export type MarkerKind = 'start' | 'end' | 'cursor';

/** The kinds differ in shape as well as color: a ring, a square and a dot with a halo. */
export function MarkerIcon({ kind }: { kind: MarkerKind }): ReactElement {
  const styles = useStyles();
  return (
    // A native marker is a snapshot of its first child view, which React Native must not flatten away.
    <View collapsable={false} style={[styles.frame, kind === 'cursor' && styles.halo]}>
      <View style={styles[kind]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const ring = { borderRadius: radius.round, borderWidth: 3, borderColor: colors.text };
  return {
    frame: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
    halo: { borderRadius: radius.round, backgroundColor: applyOpacity(colors.primary, 0.28) },
    start: { ...ring, width: 15, height: 15, backgroundColor: colors.surface },
    end: { width: 13, height: 13, borderRadius: 3, backgroundColor: colors.text },
    cursor: { ...ring, width: 17, height: 17, backgroundColor: colors.primary },
  };
});
