import { strings } from '@/constants/translations/en';

import { checkRowCount, PlaceFileError } from './place-file-error';
import { identifyColumn, type SourceColumn, type SourceRow } from './source-row';

type JsonObject = Record<string, unknown>;

/** Google writes this into `Comment` when it has no details of a place. */
const GOOGLE_BOILERPLATE = /^No location information is available/;

const LATITUDE_COLUMN = identifyColumn('Latitude');
const LONGITUDE_COLUMN = identifyColumn('Longitude');
const STATUS_COLUMN = identifyColumn('Status');
const NOTES_COLUMN = identifyColumn('Notes');

/** Returns one row per feature. Unknown properties are an exporter's metadata, and are dropped. */
export function readGeoJsonRows(text: string): SourceRow[] {
  const columnCache = new Map<string, SourceColumn>();
  function getColumn(key: string): SourceColumn {
    const column = columnCache.get(key) ?? identifyColumn(key);
    columnCache.set(key, column);
    return column;
  }

  const features = readFeatures(text);
  checkRowCount(features.length);
  return features.map((feature, index) => {
    const properties = flattenProperties(toObject(toObject(feature).properties));
    const propertyCells = Object.entries(properties)
      .map(([key, value]) => ({ column: getColumn(key), value: formatValue(value) }))
      .filter(({ column, value }) => column.field && !GOOGLE_BOILERPLATE.test(value));
    const pointCells = readPointCells(toObject(toObject(feature).geometry));
    const otherCells = propertyCells.filter(
      ({ column }) => pointCells.length === 0 || (column.field !== 'lat' && column.field !== 'lng'),
    );
    return {
      rowNumber: index + 1,
      cells: [...pointCells, ...readReviewCells(properties), ...otherCells],
    };
  });
}

function readFeatures(text: string): unknown[] {
  let root: unknown;
  try {
    root = JSON.parse(text);
  } catch {
    throw new PlaceFileError(strings.placeImport.errors.invalidJson);
  }
  const { type, features } = toObject(root);
  if (type === 'Feature') return [root];
  return Array.isArray(features) ? features : [];
}

/** Google nests the details in `location`, and in its older layout in `Location.Geo Coordinates`. */
function flattenProperties(properties: JsonObject): JsonObject {
  const location = toObject(properties.location ?? properties.Location);
  return { ...properties, ...location, ...toObject(location['Geo Coordinates']) };
}

/** GeoJSON puts the longitude first. Google writes [0, 0] for a place without a position. */
function readPointCells({ type, coordinates }: JsonObject): SourceRow['cells'] {
  if (type !== 'Point' || !Array.isArray(coordinates)) return [];
  const [lng, lat] = coordinates;
  if (!lat && !lng) return [];
  return [
    { column: LATITUDE_COLUMN, value: formatValue(lat) },
    { column: LONGITUDE_COLUMN, value: formatValue(lng) },
  ];
}

/** A review shows that the place was visited, but its date is not that of the meal. */
function readReviewCells(properties: JsonObject): SourceRow['cells'] {
  const rating = properties.five_star_rating_published ?? properties['Star Rating'];
  const reviewText = properties.review_text_published ?? properties['Review Comment'];
  if (rating === undefined && reviewText === undefined) return [];

  const starCount = Number(formatValue(rating));
  const isRated = [1, 2, 3, 4, 5].includes(starCount);
  const ratingText = isRated ? strings.placeImport.notes.formatReviewRating(starCount) : '';
  return [
    { column: STATUS_COLUMN, value: 'visited' },
    { column: NOTES_COLUMN, value: ratingText },
  ];
}

/** Mapstr's tags are an array of objects with a `name`. */
function formatValue(value: unknown): string {
  const values = Array.isArray(value) ? value.map((item) => toObject(item).name ?? item) : [value];
  return values.filter((item) => typeof item === 'string' || typeof item === 'number').join(', ');
}

function toObject(value: unknown): JsonObject {
  return typeof value === 'object' && value !== null ? (value as JsonObject) : {};
}
