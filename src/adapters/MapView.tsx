import type { Coordinates } from '@/utils/distance';

export interface MapViewProps {
  center: Coordinates;
  radiusM: number;
}
