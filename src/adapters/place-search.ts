import type { Coordinates } from '@/utils/distance';

export interface NearbyPlace extends Coordinates {
  externalId: string;
  name: string;
  category: string;
  address?: string;
  website?: string;
}

export interface GeocodedLocation extends Coordinates {
  label: string;
}

/** Only coordinates, a postcode or search terms cross this interface. */
export interface PlaceSearch {
  nearby(lat: number, lng: number, radiusM: number, cuisine?: string): Promise<NearbyPlace[]>;
  /** Resolves to null for an unknown postcode or town. */
  geocode(text: string): Promise<GeocodedLocation | null>;
}
