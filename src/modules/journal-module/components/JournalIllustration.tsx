import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { NavyGradient } from '@/components/NavyGradient';
import { RatingStars } from '@/components/RatingStars';
import { Stack } from '@/components/Stack';
import { RADIUS, SPACE } from '@/constants/sizes';
import { usePalette } from '@/context/preferences';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';

export type JournalView = 'timeline' | 'dishes' | 'insights';

const SKETCHES = { timeline: TimelineSketch, dishes: DishesSketch, insights: InsightsSketch };
const MIN_WINDOW_HEIGHT = 640;
const BAR_HEIGHTS = [36, 60, 48, 84, 68, 112];

/** A sketch of what `view` will hold. It is left out where it would push the action off screen. */
export function JournalIllustration({ view }: { view: JournalView }): ReactElement | null {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (isLargeText || height < MIN_WINDOW_HEIGHT) return null;
  const Sketch = SKETCHES[view];
  return (
    <View aria-hidden style={styles.frame}>
      <Card style={styles.backCard}>{null}</Card>
      <Card style={styles.frontCard}>
        <Sketch />
      </Card>
    </View>
  );
}

function TimelineSketch(): ReactElement {
  return (
    <>
      <NavyGradient style={styles.photo}>
        <Icon name="ramen-dining" size={48} color="gold" />
      </NavyGradient>
      <Stack isRow gap="lg">
        <TextLine />
        <RatingStars rating={5} />
      </Stack>
    </>
  );
}

function DishesSketch(): ReactElement[] {
  return (['ramen-dining', 'local-pizza', 'local-bar'] as const).map((icon, index) => (
    <Stack key={icon} isRow gap="sm">
      <IconTile icon={icon} size={36} tone={index === 0 ? 'idea' : 'link'} />
      <TextLine />
      <RatingStars rating={5 - index} />
    </Stack>
  ));
}

function InsightsSketch(): ReactElement {
  const palette = usePalette();
  return (
    <Stack isRow isFilling gap="sm" style={styles.chart}>
      {BAR_HEIGHTS.map((height) => {
        const backgroundColor = height === Math.max(...BAR_HEIGHTS) ? palette.gold : palette.link;
        return <View key={height} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </Stack>
  );
}

function TextLine(): ReactElement {
  return <View style={[styles.textLine, { backgroundColor: usePalette().border }]} />;
}

const styles = StyleSheet.create({
  frame: { width: 212, height: 152, alignSelf: 'center', marginBottom: SPACE.lg },
  backCard: { position: 'absolute', inset: 0, transform: [{ rotate: '6deg' }] },
  frontCard: { flex: 1, gap: SPACE.sm, padding: SPACE.md, transform: [{ rotate: '-3deg' }] },
  photo: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.badge },
  textLine: { flex: 1, height: 8, borderRadius: RADIUS.pill },
  chart: { alignItems: 'flex-end', padding: SPACE.xs },
  bar: { flex: 1, borderRadius: RADIUS.badge },
});
