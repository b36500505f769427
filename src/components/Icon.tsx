import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';

import type { ColorName } from '../constants/colors';
import { DIRECTION_SIGN } from '../constants/direction';
import { useColors } from '../hooks/useColors';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICONS: IconName[] = ['arrow-left', 'chevron-right'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={DIRECTIONAL_ICONS.includes(name) && { transform: [{ scaleX: DIRECTION_SIGN }] }}
    />
  );
}
