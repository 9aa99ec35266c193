import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useLinks } from '@/hooks/useLinks';

import { LocationMessage } from '../components/LocationMessage';
import { NearbyView } from '../components/NearbyView';
import { OfflineNotice } from '../components/OfflineNotice';
import { TownSearchButton } from '../components/TownSearchButton';
import { TownSearchForm } from '../components/TownSearchForm';
import { useIsOnline } from '../hooks/useIsOnline';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { useOrigin } from '../hooks/useOrigin';
import { createNearbyCache } from '../services/nearby-cache';
import { isLocationProblem } from '../services/origin-store';
import { createMapsSearchUrl } from '../utils/maps-search-url';

export function ExploreScreen(): ReactElement {
  const { placeSearch, getNow } = useRuntime();
  const { openUrl } = useLinks();
  const isShortWindow = useIsShortWindow();
  const [cache] = useState(() => createNearbyCache(getNow));
  const isOnline = useIsOnline();
  const isOffline = isOnline === false;
  const { origin, locationStatus, locateDevice, searchTown } = useOrigin(!placeSearch || isOffline);
  const { explore } = strings;

  const onlineSearch = isOnline ? placeSearch : null;
  const townSearch = onlineSearch && ((text: string) => searchTown(onlineSearch, text));
  const hasTownForm = placeSearch !== null && isLocationProblem(locationStatus);
  const startLocating = (): void => void locateDevice();

  const notices = (
    <>
      {isOffline && <OfflineNotice />}
      <LocationMessage
        status={locationStatus}
        isCompact={origin !== null || (hasTownForm && (isOffline || isShortWindow))}
        onLocate={startLocating}
      />
    </>
  );
  const mapsButton = !placeSearch && (
    <Button
      variant="secondary"
      isCompact
      icon="open-in-new"
      label={explore.findInMaps}
      onPress={() => openUrl(createMapsSearchUrl(Platform.OS))}
    />
  );

  if (origin) {
    return (
      <NearbyView
        origin={origin}
        cache={cache}
        placeSearch={onlineSearch}
        notices={notices}
        mapsButton={mapsButton}
        headerActions={
          <>
            {placeSearch && <TownSearchButton searchTown={townSearch} />}
            <IconButton
              variant="header"
              icon="my-location"
              label={explore.location.refresh}
              isDisabled={locationStatus === 'locating'}
              onPress={startLocating}
            />
          </>
        }
      />
    );
  }
  return (
    <ScreenFrame
      isScrollable
      header={<ScreenHeader title={explore.title} subtitle={explore.subtitle} />}
      footer={mapsButton}
    >
      {notices}
      {hasTownForm && (
        <Card>
          <AppText role="heading" variant="title">
            {explore.town.alternativeTitle}
          </AppText>
          <TownSearchForm searchTown={townSearch} />
        </Card>
      )}
    </ScreenFrame>
  );
}
