import { lazy, Suspense, type ReactElement } from 'react';

import type { MapViewProps } from '@/adapters/MapView';

/** react-native-maps throws when a browser evaluates it, so it loads on first render. */
const MapView = lazy(async () => ({ default: (await import('@/adapters/MapView')).MapView }));

export function LazyMapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <MapView {...props} />
    </Suspense>
  );
}
