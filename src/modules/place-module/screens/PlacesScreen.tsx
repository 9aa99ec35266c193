import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FirstUseMessage } from '@/components/FirstUseMessage';
import { IconButton } from '@/components/IconButton';
import { ReadStatus } from '@/components/ReadStatus';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { strings } from '@/constants/translations/en';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { DraftReminders } from '@/modules/visit-module/components/DraftReminders';

import { PlaceIllustration } from '../components/PlaceIllustration';
import { PlaceList } from '../components/PlaceList';
import { PlaceSearchInput } from '../components/PlaceSearchInput';
import { usePlaceCounts } from '../hooks/usePlaceCounts';
import { usePlaceFilterStore } from '../hooks/usePlaceFilterStore';

interface PlacesScreenProps {
  /** Shown above the list. */
  reminder: ReactNode;
}

const text = strings.place;

export function PlacesScreen({ reminder }: PlacesScreenProps): ReactElement {
  const navigation = useStackNavigation();
  const store = usePlaceFilterStore('all');
  const countsQuery = usePlaceCounts();
  const { visitedCount = 0, ideaCount = 0 } = countsQuery.data ?? {};
  const openExplore = (): void => navigation.navigate('Tabs', { screen: 'Explore' });

  if (visitedCount + ideaCount === 0) {
    return (
      <ScreenFrame
        isScrollable
        header={<ScreenHeader title={text.title} subtitle={text.subtitle} />}
      >
        {countsQuery.data ? (
          <FirstUseMessage
            illustration={<PlaceIllustration icon="restaurant" />}
            title={text.empty.title}
            message={text.empty.message}
          >
            <Button
              icon="add"
              label={text.add}
              onPress={() => navigation.navigate('PlaceEditor', {})}
            />
            <Button
              variant="secondary"
              icon="explore"
              label={text.exploreNearby}
              onPress={openExplore}
            />
            <AppText variant="caption" color="mutedText" isCentered>
              {text.empty.privacy}
            </AppText>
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
          subtitle={text.formatCounts(visitedCount, ideaCount)}
          actions={
            <IconButton
              variant="header"
              icon="near-me"
              label={text.exploreNearby}
              onPress={openExplore}
            />
          }
        >
          <PlaceSearchInput label={text.search} store={store} />
        </ScreenHeader>
      }
    >
      <PlaceList
        store={store}
        addLabel={text.add}
        reminders={
          <>
            <DraftReminders />
            {reminder}
          </>
        }
      />
    </ScreenFrame>
  );
}
