import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { FigureRow } from '@/components/FigureRow';
import { NavyGradient } from '@/components/NavyGradient';
import { Stack } from '@/components/Stack';
import { BAR_MAX_FONT_SCALE, SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';
import { RATING_CATEGORIES } from '@/types/records';
import { formatAverage } from '@/utils/number';
import { joinDetails } from '@/utils/text';

import type { PlaceSummary } from '../repository/place-repository';

interface PlaceHeroProps {
  place: PlaceSummary;
}

/** The room above the name, for the top bar and the upper part of the photo. */
const TOP_CLEARANCE = 96;
const AVERAGES_OVERLAP = 32;

/** The cover photo, name, status and averages. It extends into the list's margins. */
export function PlaceHero({ place }: PlaceHeroProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { coverFileName, visitCount } = place;
  const figures = [
    { label: strings.place.detail.overall, value: formatAverage(place.overallRating) },
    ...RATING_CATEGORIES.map((category) => ({
      label: strings.common.ratingCategories[category],
      value: formatAverage(place[category]),
    })),
  ];

  return (
    <View>
      <NavyGradient style={styles.hero}>
        {coverFileName !== null && (
          <PhotoThumbnail
            fileName={coverFileName}
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        )}
        <LinearGradient
          colors={[palette.photoScrim, palette.photoScrimLight, palette.photoScrim]}
          locations={[0, 0.5, 1]}
          style={[{ height: insets.top + TOP_CLEARANCE }, !coverFileName && styles.hidden]}
        />
        <Stack gap="xs" style={styles.titles}>
          {coverFileName !== null && (
            <LinearGradient
              colors={[palette.photoScrim, palette.navy]}
              style={StyleSheet.absoluteFill}
            />
          )}
          <AppText
            role="heading"
            variant="heading"
            color="onHeader"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {place.name}
          </AppText>
          <Stack isRow isWrapping gap="sm">
            <Badge tone="gold" label={strings.common.statuses[place.status]} />
            <AppText variant="secondary" color="onHeader">
              {joinDetails([
                place.cuisine,
                place.area,
                visitCount > 0 && strings.common.formatVisitCount(visitCount),
              ])}
            </AppText>
          </Stack>
        </Stack>
      </NavyGradient>
      <FigureRow figures={figures} style={styles.averages} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.md },
  photo: { borderRadius: 0 },
  hidden: { opacity: 0 },
  titles: { paddingHorizontal: SPACE.lg + SPACE.xs, paddingBottom: AVERAGES_OVERLAP + SPACE.md },
  averages: { marginTop: -AVERAGES_OVERLAP },
});
