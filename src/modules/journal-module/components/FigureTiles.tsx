import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/Stack';
import type { Tone } from '@/constants/palette';
import { SPACE } from '@/constants/sizes';

import type { HeadlineFigure } from '../services/insights-text';

interface FigureTilesProps {
  figures: HeadlineFigure[];
}

const FIGURE_ICONS: Record<HeadlineFigure['id'], { icon: IconName; tone: Tone }> = {
  visits: { icon: 'restaurant', tone: 'link' },
  newPlaces: { icon: 'add-location-alt', tone: 'negative' },
  spent: { icon: 'payments', tone: 'positive' },
  averageTip: { icon: 'volunteer-activism', tone: 'idea' },
};

const NARROW_WINDOW_WIDTH = 360;

/** Two tiles a row. A tile whose text needs more than half the width takes the whole row. */
export function FigureTiles({ figures }: FigureTilesProps): ReactElement {
  const { width } = useWindowDimensions();
  const minWidth = Math.floor((width - 2 * SPACE.lg - SPACE.md) / 2);
  return (
    <Stack gap="md">
      {[figures.slice(0, 2), figures.slice(2)].map((rowFigures, rowIndex) => (
        <Stack key={rowIndex} isRow isWrapping gap="md">
          {rowFigures.map(({ id, label, value }) => (
            <Card key={id} style={[styles.tile, { minWidth }]}>
              <Stack isRow gap="sm" accessible aria-label={`${label}: ${value}`}>
                <IconTile {...FIGURE_ICONS[id]} size={width < NARROW_WINDOW_WIDTH ? 28 : 36} />
                <Stack style={styles.text}>
                  <AppText variant="amount">{value}</AppText>
                  <AppText variant="caption" color="mutedText">
                    {label}
                  </AppText>
                </Stack>
              </Stack>
            </Card>
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%', padding: SPACE.md, paddingRight: 0 },
  text: { flexShrink: 1, paddingRight: SPACE.xs },
});
