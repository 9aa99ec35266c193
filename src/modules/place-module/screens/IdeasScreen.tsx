import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { FirstUseMessage } from '@/components/FirstUseMessage';
import { IconButton } from '@/components/IconButton';
import { ReadStatus } from '@/components/ReadStatus';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { PlaceIllustration } from '../components/PlaceIllustration';
import { PlaceList } from '../components/PlaceList';
import { PlaceSearchInput } from '../components/PlaceSearchInput';
import { usePlaceCounts } from '../hooks/usePlaceCounts';
import { usePlaceFilterStore } from '../hooks/usePlaceFilterStore';

const text = strings.place.ideas;

export function IdeasScreen(): ReactElement {
  const navigation = useStackNavigation();
  const store = usePlaceFilterStore('idea');
  const countsQuery = usePlaceCounts();
  const ideaCount = countsQuery.data?.ideaCount ?? 0;
  const openImport = (): void => navigation.navigate('ImportPlaces');

  if (ideaCount === 0) {
    return (
      <ScreenFrame
        isScrollable
        header={<ScreenHeader title={text.title} subtitle={text.subtitle} />}
      >
        {countsQuery.data ? (
          <FirstUseMessage
            illustration={<PlaceIllustration icon="bookmark" />}
            title={text.emptyTitle}
            message={text.emptyMessage}
          >
            <Button
              icon="add"
              label={text.add}
              onPress={() => navigation.navigate('PlaceEditor', {})}
            />
            <Button variant="secondary" icon="download" label={text.import} onPress={openImport} />
          </FirstUseMessage>
        ) : (
          <ReadStatus query={countsQuery} />
        )}
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={text.title}
          subtitle={text.formatSubtitle(ideaCount)}
          actions={
            <IconButton variant="header" icon="download" label={text.import} onPress={openImport} />
          }
        >
          <PlaceSearchInput label={text.search} store={store} />
        </ScreenHeader>
      }
    >
      <PlaceList store={store} addLabel={text.add} />
    </ScreenFrame>
  );
}
