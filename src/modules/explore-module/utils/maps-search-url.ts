import { strings } from '@/constants/translations/en';

/** The URL holds no coordinates: the maps app finds the position itself. */
export function createMapsSearchUrl(platform: string): string {
  const query = encodeURIComponent(strings.explore.mapsSearchTerm);
  return platform === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?q=${query}`;
}
