import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { usePalette } from '@/context/preferences';

export function NavyGradient(viewProps: ViewProps): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      {...viewProps}
      colors={[palette.headerStart, palette.headerEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
    />
  );
}
