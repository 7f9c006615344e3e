import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactNode } from 'react';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

const ICON_SIZES = { small: 16, medium: 20, large: 24, xlarge: 28, illustration: 56 };

interface IconProps {
  name: IconName;
  color: string;
  size?: keyof typeof ICON_SIZES;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, color, size = 'medium' }: IconProps): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} color={color} size={ICON_SIZES[size]} />;
}
