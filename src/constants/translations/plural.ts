const countFormat = new Intl.NumberFormat('en-GB');

/** Returns "1 visit" or "1,200 visits". `plural` defaults to `singular` plus "s". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
