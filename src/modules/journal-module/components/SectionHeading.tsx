import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Stack } from '@/components/Stack';

interface SectionHeadingProps {
  title: string;
  style?: StyleProp<ViewStyle>;
  /** A count or a control at the end of the line. */
  children?: ReactNode;
}

export function SectionHeading({ title, style, children }: SectionHeadingProps): ReactElement {
  return (
    <Stack isRow isSpread isWrapping gap="xs" style={style}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </Stack>
  );
}
