import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FigureRow } from '@/components/FigureRow';

import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { RecordStatusScreen } from '@/components/RecordStatusScreen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { useDiaryQuery, usePagedDiaryQuery } from '@/hooks/useDiaryQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { PhotoMosaic } from '@/modules/photo-module/components/PhotoMosaic';
import type { StackScreenProps } from '@/types/routes';
import { formatAverage } from '@/utils/number';

import { DishEntryCard } from '../components/DishEntryCard';
import { PlaceLinkRow } from '../components/PlaceLinkRow';
import { RenameDishSheet } from '../components/RenameDishSheet';
import { readDish, readDishEntryPage } from '../repository/dish-repository';

const text = strings.menu.history;

export function DishHistoryScreen({
  route,
  navigation,
}: StackScreenProps<'DishHistory'>): ReactElement {
  const { placeId, nameKey } = route.params;
  const { formatMoney } = useFormatters();
  const [isRenaming, setIsRenaming] = useState(false);
  const dishQuery = useDiaryQuery(['dish', placeId, nameKey], ({ database }) =>
    readDish(database, placeId, nameKey),
  );
  const entriesQuery = usePagedDiaryQuery(
    ['dish-entries', placeId, nameKey],
    ({ database }, offset) => readDishEntryPage(database, placeId, nameKey, offset),
  );
  const dish = dishQuery.data;
  if (!dish) return <RecordStatusScreen title={strings.menu.title} query={dishQuery} />;

  const { lastPriceMinor, lastPriceCurrency } = dish;
  const fileNames = entriesQuery.rows?.flatMap((entry) => entry.photoFileName ?? []) ?? [];
  const figures = [
    { label: text.average, value: formatAverage(dish.averageRating) },
    { label: text.ordered, value: strings.menu.formatOrderCount(dish.orderCount) },
    {
      label: text.lastPrice,
      value:
        lastPriceMinor !== null && lastPriceCurrency
          ? formatMoney(lastPriceMinor, lastPriceCurrency)
          : strings.common.noValue,
    },
  ];

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={dish.name}
          subtitle={dish.placeName}
          onBack={navigation.goBack}
          actions={
            <IconButton
              variant="header"
              icon="edit"
              label={text.rename}
              onPress={() => setIsRenaming(true)}
            />
          }
        />
      }
    >
      <PagedList
        query={entriesQuery}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <DishEntryCard entry={item} />}
        emptyContent={<StatusMessage icon="search-off" {...strings.common.removed} />}
        ListHeaderComponent={
          <Stack gap="md" style={styles.summary}>
            {fileNames.length > 0 && <PhotoMosaic fileNames={fileNames} />}
            <FigureRow figures={figures} />
            <PlaceLinkRow placeId={placeId} title={text.entries} />
          </Stack>
        }
      />
      <RenameDishSheet
        isVisible={isRenaming}
        placeId={placeId}
        dish={dish}
        onClose={() => setIsRenaming(false)}
        onRenamed={(newNameKey) => {
          setIsRenaming(false);
          navigation.setParams({ nameKey: newNameKey });
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: SPACE.sm },
});
