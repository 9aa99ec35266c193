import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingButton';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Stack } from '@/components/Stack';
import { StatusMessage } from '@/components/StatusMessage';
import { SPACE } from '@/constants/sizes';
import { strings } from '@/constants/translations/en';
import { usePagedDiaryQuery } from '@/hooks/useDiaryQuery';

import { readDishRankingPage, type DishFilter } from '../repository/dish-ranking-repository';
import { DishRankingCard } from './DishRankingCard';
import { LogVisitButton } from './LogVisitButton';

interface DishRankingViewProps {
  hasSingleVisit: boolean;
}

const text = strings.journal.dishes;
const NO_FILTER: DishFilter = { flag: null, kind: null };

export function DishRankingView({ hasSingleVisit }: DishRankingViewProps): ReactElement {
  const [filter, setFilter] = useState(NO_FILTER);
  const dishes = usePagedDiaryQuery(['dishRanking', filter], ({ database }, offset) =>
    readDishRankingPage(database, filter, offset),
  );
  return (
    <>
      <PagedList
        query={dishes}
        bottomClearance={FLOATING_BUTTON_CLEARANCE}
        keyExtractor={(dish) => `${dish.placeId}/${dish.nameKey}`}
        renderItem={({ item }) => <DishRankingCard dish={item} />}
        ListHeaderComponent={
          <Stack gap="sm" style={styles.header}>
            <DishFilterChips filter={filter} onChange={setFilter} />
            {hasSingleVisit && (
              <Notice icon="star" title={text.firstVisitTitle} message={text.firstVisitMessage} />
            )}
          </Stack>
        }
        emptyContent={
          <StatusMessage icon="search-off" title={text.noMatchTitle} message={text.noMatchMessage}>
            <Button
              variant="secondary"
              label={text.clearFilters}
              onPress={() => setFilter(NO_FILTER)}
            />
          </StatusMessage>
        }
      />
      {dishes.rows?.length !== 0 && <LogVisitButton />}
    </>
  );
}

interface DishFilterChipsProps {
  filter: DishFilter;
  onChange(filter: DishFilter): void;
}

/** One flag and one kind combine. A second tap clears a chip. */
function DishFilterChips({ filter, onChange }: DishFilterChipsProps): ReactElement {
  return (
    <ChipRow>
      <Chip
        label={text.all}
        isSelected={!filter.flag && !filter.kind}
        onPress={() => onChange(NO_FILTER)}
      />
      {(['orderAgain', 'avoid'] as const).map((flag) => (
        <Chip
          key={flag}
          label={strings.common.flags[flag]}
          isSelected={filter.flag === flag}
          onPress={() => onChange({ ...filter, flag: filter.flag === flag ? null : flag })}
        />
      ))}
      {(['dish', 'drink'] as const).map((kind) => (
        <Chip
          key={kind}
          label={text.kinds[kind]}
          isSelected={filter.kind === kind}
          onPress={() => onChange({ ...filter, kind: filter.kind === kind ? null : kind })}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: -SPACE.xs, paddingBottom: SPACE.sm },
});
