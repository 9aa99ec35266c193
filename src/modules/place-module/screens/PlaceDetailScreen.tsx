import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { RecordStatusScreen } from '@/components/RecordStatusScreen';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchInput } from '@/components/SearchInput';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Stack } from '@/components/Stack';
import { strings } from '@/constants/translations/en';
import { useDiaryQuery } from '@/hooks/useDiaryQuery';
import { MenuToolbar } from '@/modules/visit-module/components/MenuToolbar';
import type { StackScreenProps } from '@/types/routes';

import { PlaceDetailList } from '../components/PlaceDetailList';
import { PlaceHero } from '../components/PlaceHero';
import { PlaceLinks } from '../components/PlaceLinks';
import { PlaceTopBar } from '../components/PlaceTopBar';
import { PlaceVisitButtons } from '../components/PlaceVisitButtons';
import { readPlaceDetail } from '../services/place-detail-service';

const text = strings.place.detail;
const TAB_OPTIONS = (['visits', 'menu', 'notes'] as const).map((value) => ({
  value,
  label: text.tabs[value],
}));
/** The scroll offset at which the name in the hero reaches the top bar. */
const OPAQUE_BAR_OFFSET = 36;

export function PlaceDetailScreen({
  route,
  navigation,
}: StackScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId } = route.params;
  const query = useDiaryQuery(['place-detail', placeId], (runtime) =>
    readPlaceDetail(runtime, placeId),
  );
  const [isScrolled, setIsScrolled] = useState(false);
  // Each is null outside its mode.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedNameKeys, setSelectedNameKeys] = useState<string[] | null>(null);
  // Going back during a search only ends the search.
  usePreventRemove(searchText !== null, () => setSearchText(null));

  const place = query.data;
  if (!place) return <RecordStatusScreen title={text.title} query={query} />;
  const defaultTab = place.dishCount > 0 ? 'menu' : 'visits';
  const tab = searchText === null ? (route.params.tab ?? defaultTab) : 'menu';

  function endMenuModes(): void {
    setSearchText(null);
    setSelectedNameKeys(null);
  }

  function toggleDish(nameKey: string): void {
    setSelectedNameKeys((keys) =>
      keys?.includes(nameKey) ? keys.filter((key) => key !== nameKey) : [...(keys ?? []), nameKey],
    );
  }

  const summary = (
    <Stack gap="sm">
      <PlaceHero place={place} />
      <PlaceLinks place={place} />
      <SegmentedControl
        label={text.tabsLabel}
        options={TAB_OPTIONS}
        value={tab}
        onChange={(newTab) => {
          endMenuModes();
          navigation.setParams({ tab: newTab });
        }}
      />
      {tab === 'menu' && place.dishCount > 0 && (
        <MenuToolbar
          placeId={placeId}
          placeName={place.name}
          isSelecting={selectedNameKeys !== null}
          onToggleSelecting={() => setSelectedNameKeys(selectedNameKeys ? null : [])}
          onSearch={() => setSearchText('')}
        />
      )}
    </Stack>
  );

  return (
    <ScreenFrame
      header={
        searchText === null ? (
          <PlaceTopBar place={place} isOpaque={isScrolled} />
        ) : (
          <ScreenHeader
            title={strings.menu.title}
            subtitle={place.name}
            onBack={() => setSearchText(null)}
          >
            <SearchInput
              isInHeader
              autoFocus
              label={strings.menu.searchLabel}
              value={searchText}
              onChangeText={setSearchText}
            />
          </ScreenHeader>
        )
      }
      footer={
        <PlaceVisitButtons
          place={place}
          selectedNameKeys={selectedNameKeys}
          onEndSelection={endMenuModes}
        />
      }
    >
      <PlaceDetailList
        place={place}
        tab={tab}
        searchText={searchText ?? ''}
        selectedNameKeys={selectedNameKeys}
        header={searchText === null ? summary : null}
        onToggleDish={toggleDish}
        onScroll={(offset) => setIsScrolled(offset > OPAQUE_BAR_OFFSET)}
      />
    </ScreenFrame>
  );
}
