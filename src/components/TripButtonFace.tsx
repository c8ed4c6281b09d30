import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

import { Icon } from './Icon';

interface TripButtonFaceProps {
  isTripOpen: boolean;
  size: number;
}

export function TripButtonFace({ isTripOpen, size }: TripButtonFaceProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.face, { width: size, height: size, backgroundColor: isTripOpen ? colors.error : colors.primary }]}
    >
      <Icon name={isTripOpen ? 'stop' : 'play'} color="onPrimary" size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
