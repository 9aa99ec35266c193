import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/palette';
import { usePalette } from '@/context/preferences';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
