import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/Stack';
import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/sizes';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';

interface ReviewCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  details: string;
  /** The icon at the trailing edge. */
  accessory?: ReactNode;
  /** Further lines below `details`. */
  children?: ReactNode;
}

/** The layout that every row of the review shares. */
export function ReviewCard({
  icon,
  tone,
  title,
  details,
  accessory,
  children,
}: ReviewCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={44} />}
      <Stack isFilling style={styles.lines}>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {details !== '' && (
          <AppText variant="secondary" color="mutedText" numberOfLines={2}>
            {details}
          </AppText>
        )}
        {children}
      </Stack>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  lines: { gap: 2 },
});
