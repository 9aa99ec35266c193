import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { strings } from '@/constants/translations/en';
import { joinDetails } from '@/utils/text';

import type { Origin } from '../services/origin-store';
import { formatDistanceLabel } from '../utils/distance-label';
import { RADII_M } from '../utils/search-area';

interface NearbyHeaderProps {
  origin: Origin;
  placeCount: number;
  radiusM: number;
  actions: ReactNode;
  onChangeRadius(radiusM: number): void;
}

const RADIUS_OPTIONS = RADII_M.map((value) => ({ value, label: formatDistanceLabel(value) }));

export function NearbyHeader({
  origin,
  placeCount,
  radiusM,
  actions,
  onChangeRadius,
}: NearbyHeaderProps): ReactElement {
  const { explore, common } = strings;
  const subtitle = joinDetails([
    origin.label === null ? explore.nearYou : explore.formatNear(origin.label),
    placeCount > 0 && common.formatPlaceCount(placeCount),
  ]);
  return (
    <ScreenHeader title={explore.title} subtitle={subtitle} actions={actions}>
      <SegmentedControl
        variant="header"
        role="radio"
        label={explore.radius}
        options={RADIUS_OPTIONS}
        value={radiusM}
        onChange={onChangeRadius}
      />
    </ScreenHeader>
  );
}
