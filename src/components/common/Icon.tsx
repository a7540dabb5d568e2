import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

import { colours } from '../../constants/colours';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Screen readers skip an icon, so the element around it must have the name. */
export function Icon({ name, size = 24, color = colours.text }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
