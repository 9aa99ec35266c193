import { createSearchKey } from '@/utils/text';

/** The keys of the CSV headers and GeoJSON properties that supply each field, best first. */
const FIELD_HEADERS = {
  name: `name title placename restaurantname businessname restaurant place venue
    titel titre titulo titolo tytul nom nombre nome naam navn namn nazwa название タイトル 名前 店名
    标题 標題 名称 제목 이름`,
  cuisine: 'cuisine cuisinetype typeoffood kuche cocina cucina',
  area: 'area neighbourhood neighborhood district city town stadt ville ciudad citta',
  address: `address fulladdress streetaddress street adresse anschrift adres direccion indirizzo
    endereco 住所`,
  phone: 'phone phonenumber telephone tel telefon telefono',
  lat: 'latitude lat breitengrad latitud latitudine',
  lng: 'longitude lng lon long langengrad longitud longitudine',
  position: 'coordinates position latlng latlong latlon gps',
  link: 'googlemapsurl googlemapslink googlemaps mapurl maplink map url link',
  website: 'website websiteurl web homepage webseite siteweb',
  status: 'status visited been',
  icon: 'icon',
  tags: 'tags',
  notes: `notes note comment comments usercomment description reviewcomment reviewtextpublished
    notiz notizen kommentar commentaire nota notas comentario commento メモ コメント`,
};

export type SourceField = keyof typeof FIELD_HEADERS;

export interface SourceColumn {
  header: string;
  /** Undefined for a header that names no field. */
  field?: SourceField;
  /** Of two columns for one field, the lower rank supplies it. */
  rank: number;
}

/** One CSV row or GeoJSON feature, before its values are validated. */
export interface SourceRow {
  /** Counts from 1, as a spreadsheet does. */
  rowNumber: number;
  cells: { column: SourceColumn; value: string }[];
  /** True when a value lies past the last column, so that any value may be in the wrong one. */
  hasExtraCells?: boolean;
}

const COLUMNS_BY_KEY = new Map(
  Object.entries(FIELD_HEADERS).flatMap(([field, keys]) =>
    keys.split(/\s+/).map((key, rank) => [key, { field: field as SourceField, rank }] as const),
  ),
);

/** Ignores case, accents, spacing, punctuation and a remark in parentheses. */
export function identifyColumn(header: string): SourceColumn {
  const key = createSearchKey(header).replace(/\([^()]*\)|[ _\-./:*?]/g, '');
  return { header: header.trim(), rank: 0, ...COLUMNS_BY_KEY.get(key) };
}
