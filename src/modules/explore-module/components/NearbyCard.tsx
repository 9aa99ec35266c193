import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Stack } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePalette } from '@/context/preferences';
import { useIsLargeText } from '@/hooks/useLayoutMetrics';
import { useLinks } from '@/hooks/useLinks';
import { PhotoThumbnail } from '@/modules/photo-module/components/PhotoThumbnail';
import { getCuisineIcon } from '@/utils/cuisine-icon';
import { formatAverage } from '@/utils/number';
import { joinDetails } from '@/utils/text';

import type { RowActions } from '../hooks/useRowActions';
import { formatDistanceLabel } from '../utils/distance-label';
import type { NearbyRow } from '../utils/nearby-rows';

interface NearbyCardProps {
  row: NearbyRow;
  isSelected: boolean;
  actions: RowActions;
}

/** The width, at the default text size, that fits the thumbnail and three full chips. */
const WIDE_CARD_MIN_WINDOW_WIDTH = 370;

export function NearbyCard({ row, isSelected, actions }: NearbyCardProps): ReactElement {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= WIDE_CARD_MIN_WINDOW_WIDTH;
  const { openDirections, openUrl } = useLinks();
  const { name, website, result, savedPlace } = row;
  const text = strings.explore.row;
  const details = describeRow(row);
  const labelAction = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: text.formatAction(label, name),
  });

  return (
    <Card
      style={[
        styles.card,
        isSelected && { borderColor: palette.link, boxShadow: `0 0 0 2px ${palette.link}` },
      ]}
    >
      <Touchable
        label={[name, details, savedPlace && text.saved].filter(Boolean).join(', ')}
        accessibilityHint={savedPlace ? text.openHint : text.editHint}
        aria-selected={isSelected}
        onPress={() => actions.openRow(row)}
        style={styles.summary}
      >
        {isWide && (
          <PhotoThumbnail
            fileName={savedPlace?.coverFileName}
            fallbackIcon={getCuisineIcon(row.category)}
            size={48}
          />
        )}
        <Stack isFilling>
          <Stack isRow isSpread isWrapping={isLargeText} gap="xs">
            <AppText variant="title" numberOfLines={2}>
              {name}
            </AppText>
            {savedPlace && <Badge tone="idea" icon="bookmark" label={text.saved} />}
          </Stack>
          <AppText variant="secondary" color="mutedText" numberOfLines={3}>
            {details}
          </AppText>
        </Stack>
        {!savedPlace && <Icon name="chevron-right" color="inactiveIcon" />}
      </Touchable>
      <Stack isRow isWrapping style={styles.actions}>
        {result ? (
          <Chip
            {...labelAction(text.saveAsIdea)}
            tone="link"
            icon={isWide ? 'bookmark-add' : undefined}
            onPress={() => actions.saveAsIdea(result)}
          />
        ) : (
          <Chip
            {...labelAction(text.open)}
            tone="link"
            icon={isWide ? 'menu-book' : undefined}
            onPress={() => actions.openRow(row)}
          />
        )}
        <Chip {...labelAction(strings.common.directions)} onPress={() => openDirections(row)} />
        {website !== null &&
          (isWide ? (
            <Chip {...labelAction(strings.common.website)} onPress={() => openUrl(website)} />
          ) : (
            <IconButton
              icon="language"
              label={text.formatAction(strings.common.website, name)}
              onPress={() => openUrl(website)}
            />
          ))}
      </Stack>
    </Card>
  );
}

/** Returns "Noodles · 120 m · You rated it 4.5". An unrated saved place shows its status. */
function describeRow({ category, distanceM, savedPlace }: NearbyRow): string {
  const diaryDetail =
    savedPlace &&
    (savedPlace.overallRating === null
      ? strings.common.statuses[savedPlace.status]
      : strings.explore.row.formatOwnRating(formatAverage(savedPlace.overallRating)));
  return joinDetails([category, formatDistanceLabel(distanceM), diaryDetail]);
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md, paddingBottom: SPACE.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  actions: { columnGap: SPACE.sm },
});
