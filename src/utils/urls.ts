import { getCoordinates, type OptionalCoordinates } from './distance';
import { normalizeDigits } from './number';

export interface Destination extends OptionalCoordinates {
  name: string;
  address?: string | null;
  mapUrl?: string | null;
}

/** A colon before digits introduces a port, as in "example.com:8080", and not a scheme. */
const URL_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+([/?#]|$))/i;
/** The host needs a dot. A number such as "4.5" or "555.0100" is not a host. */
const WEB_URL =
  /^https?:\/\/(?!\d+(\.\d+){1,2}$)[^\s/?#:@.,;]+(\.[^\s/?#:@.,;]+)+\.?(:\d+)?([/?#]\S*)?$/i;

/** Returns `text` as an http(s) URL, adding "https://" if it has no scheme; otherwise null. */
export function normalizeWebUrl(text: string): string | null {
  const trimmedText = text.trim();
  const url = URL_SCHEME.test(trimmedText) ? trimmedText : `https://${trimmedText}`;
  // Android matches URL schemes case-sensitively.
  return WEB_URL.test(url) ? url.replace(/^https?/i, (scheme) => scheme.toLowerCase()) : null;
}

/** Uses the coordinates, else the address, else `mapUrl`, else the name. */
export function createDirectionsUrl(destination: Destination, platform: string): string {
  const coordinates = getCoordinates(destination);
  const location = coordinates ? `${coordinates.lat},${coordinates.lng}` : destination.address;
  if (!location && destination.mapUrl) return destination.mapUrl;

  const query = encodeURIComponent(location || destination.name);
  return platform === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?daddr=${query}`;
}

/** Drops the "(0)" of "+44 (0)20 …", which is not dialled after a country code. */
export function createPhoneUrl(phone: string): string {
  const asciiText = normalizeDigits(phone);
  const dialledText = asciiText.startsWith('+') ? asciiText.replace('(0)', '') : asciiText;
  return `tel:${dialledText.replace(/\s*(ext\.?|x)\s*(?=\d)/i, ',').replace(/[^\d+,]/g, '')}`;
}
