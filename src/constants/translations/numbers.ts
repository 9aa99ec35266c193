const integerFormat = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns "1 visit" or "1,200 visits". `plural` defaults to `singular` plus "s". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
