import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VehicleType } from '../database/entities';
import { applyOpacity, type ColorName } from '../theme/themes';
import { radius } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  car: 'car',
  truck: 'truck',
  motorcycle: 'motorbike',
  boat: 'sail-boat',
  bicycle: 'bicycle',
  other: 'navigation-variant',
};

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Icons are decorative: the control or text around one carries the label. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

/** An icon on a disc of its own tint. `size` is the disc's diameter. */
export function IconDisc({ name, color = 'primary', size = 36 }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: applyOpacity(colors[color]) }]}>
      <Icon name={name} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
