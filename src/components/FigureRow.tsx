import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';

import { AppText } from './AppText';
import { Card } from './Card';

interface FigureRowProps {
  /** The first figure is emphasized. */
  figures: { label: string; value: string }[];
  style?: StyleProp<ViewStyle>;
}

/** A card of labelled figures, side by side. */
export function FigureRow({ figures, style }: FigureRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Card style={[styles.card, style]}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={strings.common.formatLabelledValue(label, value)}
          style={[
            styles.figure,
            index === 0 && [styles.firstFigure, { borderColor: palette.border }],
          ]}
        >
          <AppText variant={index === 0 ? 'amount' : 'title'}>{value}</AppText>
          <AppText variant="caption" color="mutedText">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: 0,
    rowGap: SPACE.sm,
    padding: 0,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  figure: { flexGrow: 1, alignItems: 'center', paddingHorizontal: SPACE.xs },
  firstFigure: { borderRightWidth: 1 },
});
