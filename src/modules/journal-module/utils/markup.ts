/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly source: string;
}

type Interpolation = Markup | string | number | false | null | Interpolation[];

/** A template tag that escapes every interpolated string. `false` and `null` insert nothing. */
export function html(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

function serializeValue(value: Interpolation): string {
  if (value === false || value === null) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
