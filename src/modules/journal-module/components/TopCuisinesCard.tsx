import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/Stack';
import { RADIUS } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { getCuisineIcon } from '@/utils/cuisine-icon';

import type { RankedCuisine } from '../repository/insights-repository';
import { SectionHeading } from './SectionHeading';

interface TopCuisinesCardProps {
  cuisines: RankedCuisine[];
}

export function TopCuisinesCard({ cuisines }: TopCuisinesCardProps): ReactElement {
  const palette = usePalette();
  const maxVisitCount = Math.max(...cuisines.map((cuisine) => cuisine.visitCount));
  return (
    <Card>
      <SectionHeading title={strings.journal.insights.topCuisines} />
      {cuisines.map(({ name, visitCount }) => (
        <Stack key={name} isRow gap="md" accessible>
          <IconTile icon={getCuisineIcon(name)} size={36} />
          <Stack isFilling gap="xs">
            <Stack isRow isSpread isWrapping>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {name}
              </AppText>
              <AppText variant="secondary" color="mutedText">
                {strings.common.formatVisitCount(visitCount)}
              </AppText>
            </Stack>
            <View style={[styles.bar, { backgroundColor: palette.linkTint }]}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(100 * visitCount) / maxVisitCount}%`,
                    backgroundColor: palette.link,
                  },
                ]}
              />
            </View>
          </Stack>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
