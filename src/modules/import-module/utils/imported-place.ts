import { MAX_NAME_LENGTH } from '@/constants/limits';
import { strings } from '@/constants/translations/en';
import type { PlaceFields } from '@/types/records';
import { parseCoordinates, parseMapLink, type MapLinkFields } from '@/utils/map-link';
import { createSearchKey } from '@/utils/text';
import { normalizeWebUrl } from '@/utils/urls';

import type { SourceField, SourceRow } from './source-row';

export type ImportWarning = 'name' | 'position' | 'link';

type OptionalFields = { [Field in keyof PlaceFields]?: NonNullable<PlaceFields[Field]> };

/** A field that the file lacks is left out, except `name`, which is then empty. */
export interface ImportedPlace extends OptionalFields {
  name: string;
  status: PlaceFields['status'];
  isPreselected: boolean;
  /** The values that were moved to `notes` because their field cannot hold them. */
  warnings?: ImportWarning[];
}

type Cell = SourceRow['cells'][number];

/** A place under construction. The `read…` functions read `cells`, and can add notes and warnings. */
interface Draft {
  cells: Partial<Record<SourceField, Cell>>;
  noteLines: string[];
  warnings: Set<ImportWarning>;
}

/** An empty cell, a placeholder such as "-" or "n/a", or a ruled line. */
const BLANK_VALUE = /^([-–—_=`?]*|n\/a)$/i;
const VISITED_VALUE = /^(visited|been|yes|y|true|1|x|✓|✔\ufe0f?|✅|ja|oui|si)$/;
const IDEA_VALUE = /^(idea|to try|want to go|not visited|not yet|no|n|false|0|nein|non)$/;
/** Mapstr's icons for places that serve food or drink. */
const FOOD_ICON =
  /restaurant|food|bar$|pub$|caf|coffee|^tea|bakery|pastry|pizz|burger|sushi|wine|beer|cocktail|ice.?cream|brunch/i;

const text = strings.placeImport.notes;

/** Never rejects a value: one that its field cannot hold is kept in the notes. */
export function createImportedPlace(row: SourceRow): ImportedPlace {
  const draft = createDraft(row);
  const { name, cuisine, area, address, phone, icon } = draft.cells;
  const link = readLinks(draft);
  // The address in a link that names something else, such as a street, is incomplete.
  const isLinkAddressUsable = !name || !link.name || link.name === name.value;

  const place: ImportedPlace = {
    ...link,
    ...readPosition(draft),
    name: readName(draft, name?.value ?? link.name ?? ''),
    cuisine: cuisine?.value,
    area: area?.value,
    address: address?.value ?? (isLinkAddressUsable ? link.address : undefined),
    phone: phone?.value,
    status: readStatus(draft),
    isPreselected: !icon || FOOD_ICON.test(icon.value),
    notes: draft.noteLines.join('\n') || undefined,
    warnings: draft.warnings.size > 0 ? [...draft.warnings] : undefined,
  };
  const presentEntries = Object.entries(place).filter(([, value]) => value !== undefined);
  return Object.fromEntries(presentEntries) as ImportedPlace;
}

/** Gives each field its best cell, and turns every other cell into a line of the notes. */
function createDraft(row: SourceRow): Draft {
  const draft: Draft = { cells: {}, noteLines: [], warnings: new Set() };
  const filledCells = row.cells
    .map(({ column, value }) => ({ column, value: cleanValue(value, column.field === 'notes') }))
    .filter(({ value }) => !BLANK_VALUE.test(value));

  for (const cell of filledCells) {
    const { field, rank } = cell.column;
    if (field === 'notes') draft.noteLines.push(cell.value);
    else if (field && rank < (draft.cells[field]?.column.rank ?? Infinity)) {
      draft.cells[field] = cell;
    }
  }
  for (const cell of filledCells) {
    const { field } = cell.column;
    if (field === 'tags') draft.noteLines.push(text.formatLine(text.tags, formatTags(cell.value)));
    else if (!field || (field !== 'notes' && draft.cells[field]?.value !== cell.value)) {
      moveToNotes(draft, cell);
    }
  }
  return draft;
}

function cleanValue(value: string, isMultiline: boolean): string {
  const cleanText = value.replaceAll('\0', '').trim();
  return isMultiline ? cleanText : cleanText.replace(/\s+/g, ' ');
}

/** Mapstr's CSV joins tags with "#". */
function formatTags(tags: string): string {
  return tags
    .split('#')
    .map((tag) => tag.trim())
    .filter(Boolean)
    .join(', ');
}

function moveToNotes(draft: Draft, { column, value }: Cell, warning?: ImportWarning): void {
  draft.noteLines.push(text.formatLine(column.header, value));
  if (warning) draft.warnings.add(warning);
}

function readName(draft: Draft, name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  draft.noteLines.push(text.formatLine(text.name, name));
  draft.warnings.add('name');
  // The cut must not leave half of a surrogate pair.
  return `${name.slice(0, MAX_NAME_LENGTH - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Either column can hold a map link or a website. */
function readLinks(draft: Draft): MapLinkFields & Pick<ImportedPlace, 'mapUrl' | 'website'> {
  let mapFields: (MapLinkFields & { mapUrl?: string }) | undefined;
  let website: string | undefined;
  for (const cell of [draft.cells.website, draft.cells.link]) {
    if (!cell) continue;
    // A spreadsheet can have decoded the spaces in a query.
    const url = cell.value.replace(/\?.*/, (query) => query.replaceAll(' ', '%20'));
    const webUrl = normalizeWebUrl(url) ?? undefined;
    const linkFields = webUrl || url.startsWith('geo:') ? parseMapLink(url) : null;
    if (linkFields && !mapFields) mapFields = { ...linkFields, mapUrl: webUrl };
    else if (!linkFields && webUrl && !website) website = webUrl;
    else if (!webUrl || (webUrl !== website && webUrl !== mapFields?.mapUrl)) {
      moveToNotes(draft, cell, 'link');
    }
  }
  return { ...mapFields, website };
}

function readPosition(draft: Draft): Pick<ImportedPlace, 'lat' | 'lng'> | null {
  const { lat, lng, position } = draft.cells;
  const values = lat || lng ? [lat?.value, lng?.value] : splitPosition(position?.value ?? '');
  const [latText = '', lngText = ''] = values;
  const coordinates = values.length === 2 ? parseCoordinates(latText, lngText) : null;
  if (coordinates || /^[0.,]*$/.test(latText + lngText)) return coordinates;

  for (const cell of [lat, lng, position]) if (cell) moveToNotes(draft, cell, 'position');
  return null;
}

/** In a value without a dot, a comma that no space follows is a decimal mark. */
function splitPosition(position: string): string[] {
  return position.split(position.includes('.') ? /[,; ]+/ : /, |[; ]+/);
}

function readStatus(draft: Draft): PlaceFields['status'] {
  const { status } = draft.cells;
  if (!status) return 'idea';
  const key = createSearchKey(status.value);
  if (VISITED_VALUE.test(key)) return 'visited';
  if (!IDEA_VALUE.test(key)) moveToNotes(draft, status);
  return 'idea';
}
