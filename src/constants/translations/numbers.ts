/** Returns "1,200". It avoids `Intl`, whose first use would delay start-up. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns "1 visit" or "1,200 visits". `plural` defaults to `singular` plus "s". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
