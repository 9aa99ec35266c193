import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { StatusMessage } from '@/components/StatusMessage';
import { strings } from '@/constants/translations/en';
import { usePagedDiaryQuery } from '@/hooks/useDiaryQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { MenuDishRow } from '@/modules/visit-module/components/MenuDishRow';
import { NoteCard } from '@/modules/visit-module/components/NoteCard';
import { VisitCard } from '@/modules/visit-module/components/VisitCard';
import type { Place } from '@/types/records';
import type { PlaceDetailTab } from '@/types/routes';

import { readPlaceDetailRows, type PlaceDetailRow } from '../services/place-detail-service';

interface PlaceDetailListProps {
  place: Place;
  tab: PlaceDetailTab;
  searchText: string;
  /** Null outside selection mode. */
  selectedNameKeys: string[] | null;
  header: ReactElement | null;
  onToggleDish(nameKey: string): void;
  onScroll(offset: number): void;
}

const text = strings.place.detail;

/** One list serves all three tabs, so that the header stays in place when the tab changes. */
export function PlaceDetailList({
  place,
  tab,
  searchText,
  selectedNameKeys,
  header,
  onToggleDish,
  onScroll,
}: PlaceDetailListProps): ReactElement {
  const navigation = useStackNavigation();
  const { formatLongDay } = useFormatters();
  const placeId = place.id;
  const query = usePagedDiaryQuery(['place-rows', placeId, tab, searchText], (runtime, offset) =>
    readPlaceDetailRows(runtime, { placeId, tab, searchText }, offset),
  );
  const openEditor = (): void => navigation.navigate('PlaceEditor', { placeId });

  function renderRow({ item: row }: { item: PlaceDetailRow }): ReactElement {
    if (row.type === 'visit') return <VisitCard visit={row.visit} />;
    if (row.type === 'note') {
      const { id: visitId, localTime, notes } = row.note;
      return (
        <NoteCard
          title={formatLongDay(localTime)}
          notes={notes}
          onPress={() => navigation.navigate('VisitDetail', { visitId })}
        />
      );
    }
    const { nameKey } = row.dish;
    return (
      <MenuDishRow
        dish={row.dish}
        isSelected={selectedNameKeys?.includes(nameKey)}
        onPress={() =>
          selectedNameKeys
            ? onToggleDish(nameKey)
            : navigation.navigate('DishHistory', { placeId, nameKey })
        }
      />
    );
  }

  const emptyContents = {
    visits: (
      <StatusMessage icon="event" title={text.noVisitsTitle} message={text.noVisitsMessage} />
    ),
    menu:
      searchText === '' ? (
        <StatusMessage
          icon="restaurant-menu"
          title={strings.menu.emptyTitle}
          message={strings.menu.emptyMessage}
        />
      ) : (
        <StatusMessage
          icon="search-off"
          title={strings.menu.noMatchTitle}
          message={strings.menu.noMatchMessage}
        />
      ),
    notes:
      place.notes === null ? (
        <StatusMessage icon="notes" title={text.noNotesTitle} message={text.noNotesMessage}>
          <Button variant="secondary" label={text.addNotes} onPress={openEditor} />
        </StatusMessage>
      ) : null,
  };

  return (
    <PagedList
      query={query}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      ItemSeparatorComponent={null}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      // Pulling down would show the light background behind the light status bar.
      bounces={false}
      emptyContent={emptyContents[tab]}
      ListHeaderComponent={
        <>
          {header}
          {tab === 'notes' && place.notes !== null && (
            <NoteCard title={text.placeNotes} notes={place.notes} onPress={openEditor} />
          )}
        </>
      }
    />
  );
}
