import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { ICON_RADIUS_RATIO } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { Icon, type IconName } from './Icon';

/** Returns the rounded square that app icons and icon tiles share. */
export function getTileStyle(size: number): ViewStyle {
  return {
    width: size,
    height: size,
    borderRadius: size * ICON_RADIUS_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

interface IconTileProps {
  icon: IconName;
  size?: number;
}

export function IconTile({ icon, size = 40 }: IconTileProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[getTileStyle(size), { backgroundColor: colors.accentContainer }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color="accentText" />
    </View>
  );
}
