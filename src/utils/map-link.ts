import type { Coordinates } from './distance';
import { parseDecimal } from './number';
import { normalizeWebUrl } from './urls';

/** What a map link says about a place. A field that the link lacks is left out. */
export interface MapLinkFields {
  name?: string;
  address?: string;
  lat?: number;
  lng?: number;
  externalId?: string;
}

interface UrlParts {
  href: string;
  /** Without "www."; undefined for a geo: link. */
  host?: string;
  path: string;
  searchParams: URLSearchParams;
  hash: string;
}

const URL_PARTS = /^(?:geo:|https?:\/\/(?:www\.)?([^/?#]*))([^?#]*)([^#]*)(.*)/i;
/** Parentheses must be paired, and may hold spaces: "geo:0,0?q=1,2(Bar Almendra)". */
const URL_IN_TEXT = /\b(https?:\/\/|geo:(?=[-+.\d]))(\([^()\n]*\)|[^\s<>"“”()。、])+/i;
const TRAILING_PUNCTUATION = /[.,;:!?'’]{1,3}$/;

const GOOGLE_MAPS_URL =
  /^maps\.google\.(com|(com?\.)?[a-z]{2})\/|^google\.(com|(com?\.)?[a-z]{2})\/maps(\/|$)/;
const APPLE_MAPS_URL = /^maps\.apple(\.com)?\//;
const OPEN_STREET_MAP_URL = /^(openstreetmap|osm)\.org\//;
const SHORT_LINK_URL = /^(maps\.app\.goo\.gl|goo\.gl\/maps)\//;

/** Matches "lat,lng", "loc:lat,lng" and "lat,lng(Name)". */
const COORDINATE_QUERY = /^(?:loc: ?)?([-+]?[\d.]+) ?, *([-+]?[\d.]+) ?(?:\((.*)\))?$/;
/** Google titles a dropped pin with its position in degrees, minutes and seconds. */
const SEXAGESIMAL_POSITION = /^\d+°\d+'/;

/** Returns the first http(s) or geo: link in `text`, without the punctuation that follows it. */
export function findUrl(text: string): string | null {
  return URL_IN_TEXT.exec(text)?.[0].replace(TRAILING_PUNCTUATION, '') ?? null;
}

/**
 * Reads the first link in `text` without a request. Returns null unless it is a Google, Apple,
 * OpenStreetMap or geo: link, and an empty object for one that holds nothing, such as a short link.
 */
export function parseMapLink(text: string): MapLinkFields | null {
  const url = splitUrl(findUrl(text) ?? normalizeWebUrl(text) ?? '');
  if (!url) return null;
  if (url.host === undefined) return parseGeoUrl(url);

  const hostAndPath = url.host.toLowerCase() + (url.path || '/');
  if (GOOGLE_MAPS_URL.test(hostAndPath)) return parseGoogleUrl(url);
  if (APPLE_MAPS_URL.test(hostAndPath)) return parseAppleUrl(url);
  if (OPEN_STREET_MAP_URL.test(hostAndPath)) return parseOpenStreetMapUrl(url);
  return SHORT_LINK_URL.test(hostAndPath) ? {} : null;
}

/** Returns null for a value that is no number or out of range, and for 0,0, which means "unknown". */
export function parseCoordinates(latText: string, lngText: string): Coordinates | null {
  const lat = parseDecimal(latText);
  const lng = parseDecimal(lngText);
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** The `URL` polyfill on phones would take most of the time of an import. */
function splitUrl(href: string): UrlParts | null {
  const match = URL_PARTS.exec(href);
  if (!match) return null;
  const [, host, path = '', query = '', hash = ''] = match;
  return { href, host, path, searchParams: new URLSearchParams(query), hash };
}

/** "@lat,lng" and "ll" are ignored: they are the centre of the viewport and not the place. */
function parseGoogleUrl(url: UrlParts): MapLinkFields {
  const [, pathType, pathSegment = ''] =
    /^\/maps\/(place|search)\/(?!@|data=)([^/]*)/.exec(url.path) ?? [];
  const pathText = decodePathSegment(pathSegment);
  const query = readParameter(url.searchParams, 'q', 'query', 'destination', 'daddr');
  // A link can describe several places, of which the last is the selected one.
  const [, lat = '', lng = ''] = findLastMatch(url.href, /!3d([-\d.]+)!4d([-\d.]+)/g);
  const externalId = readGoogleId(url);
  return {
    ...(pathType === 'place' && pathText ? parseLabel(pathText) : parseQuery(query || pathText)),
    ...parseCoordinates(lat, lng),
    ...(externalId && { externalId }),
  };
}

/** `cid=N` and the hexadecimal B of "0xA:0xB" are the same 64-bit id, which overflows a number. */
function readGoogleId(url: UrlParts): string | null {
  const [, hexadecimalId] = findLastMatch(url.href, /0x[\da-f]+(?::|%3A)(0x[\da-f]{1,16})\b/gi);
  const decimalId = /^\d{1,20}$/.exec(readParameter(url.searchParams, 'cid'))?.[0];
  const id = BigInt(decimalId ?? hexadecimalId ?? 0);
  return id === 0n ? null : `google:${id}`;
}

function parseAppleUrl({ searchParams }: UrlParts): MapLinkFields {
  const address = readParameter(searchParams, 'address');
  return {
    ...parseLabel(readParameter(searchParams, 'name', 'q', 'daddr')),
    ...(address && { address }),
    ...parseCoordinateList(readParameter(searchParams, 'coordinate', 'll')),
  };
}

function parseOpenStreetMapUrl({ searchParams, hash }: UrlParts): MapLinkFields {
  const [, lat = '', lng = ''] = /map=[\d.]+\/([-\d.]+)\/([-\d.]+)/.exec(hash) ?? [];
  return {
    ...parseCoordinates(lat, lng),
    ...parseCoordinates(readParameter(searchParams, 'mlat'), readParameter(searchParams, 'mlon')),
  };
}

function parseGeoUrl({ path, searchParams }: UrlParts): MapLinkFields {
  return { ...parseCoordinateList(path), ...parseQuery(readParameter(searchParams, 'q')) };
}

/** Reads "lat,lng", which an altitude or geo: parameters can follow. */
function parseCoordinateList(text: string): Coordinates | null {
  const [lat = '', lng = ''] = text.split(/[,;]/);
  return parseCoordinates(lat, lng);
}

/** Reads a position, or "Name, Address". */
function parseQuery(query: string): MapLinkFields {
  if (query.startsWith('place_id:')) return {};
  const fields = parseLabel(query);
  if (fields.name !== query) return fields;

  const [name = '', ...addressParts] = query.split(',');
  const address = addressParts.join(',').trim();
  return { ...parseLabel(name.trim()), ...(address && { address }) };
}

/** Reads a position, or a name. */
function parseLabel(label: string): MapLinkFields {
  const position = COORDINATE_QUERY.exec(label);
  if (!position) return label && !SEXAGESIMAL_POSITION.test(label) ? { name: label } : {};

  const [, lat = '', lng = '', name = ''] = position;
  return { ...(name.trim() && { name: name.trim() }), ...parseCoordinates(lat, lng) };
}

/** Returns the first value that is not blank. One that was not UTF-8 is dropped as garbled. */
function readParameter(parameters: URLSearchParams, ...names: string[]): string {
  const values = names.map((name) => parameters.get(name)?.trim());
  return values.find((value) => value && !value.includes('\ufffd')) ?? '';
}

/** Google writes "+" for a space. A segment that is not UTF-8 gives an empty text. */
function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment.replaceAll('+', ' ')).trim();
  } catch {
    return '';
  }
}

function findLastMatch(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].pop() ?? [];
}
