import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Stack } from '@/components/Stack';
import { SPACE } from '@/constants/sizes';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';

interface ThumbnailRowProps {
  fileName: string | null;
  fallbackIcon: IconName;
  thumbnailSize?: number;
  title: string;
  subtitle: string;
  /** Sits at the end of the row, or below the text when the system text is large. */
  trailing: ReactNode;
  children?: ReactNode;
}

/** The layout of a place or a dish in a flush card. */
export function ThumbnailRow({
  fileName,
  fallbackIcon,
  thumbnailSize = 48,
  title,
  subtitle,
  trailing,
  children,
}: ThumbnailRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 3 : 2;
  return (
    <Stack isRow gap="md" style={styles.row}>
      <PhotoThumbnail fileName={fileName} fallbackIcon={fallbackIcon} size={thumbnailSize} />
      <Stack isFilling gap="xs">
        <Stack isRow gap="sm">
          <Stack isFilling>
            <AppText variant="title" numberOfLines={lineCount}>
              {title}
            </AppText>
            {subtitle !== '' && (
              <AppText variant="secondary" color="mutedText" numberOfLines={lineCount - 1}>
                {subtitle}
              </AppText>
            )}
          </Stack>
          {!isLargeText && trailing}
        </Stack>
        {isLargeText && <Stack isRow>{trailing}</Stack>}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.md },
});
