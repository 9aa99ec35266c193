import { RATING_CATEGORIES } from '@/types/records';

/**
 * Returns the SQL for the mean of the rating categories that are not null, where `selectRating`
 * gives the expression of one category. Rounding makes equal means compare equal.
 */
export function selectOverallRating(selectRating: (category: string) => string): string {
  const ratings = RATING_CATEGORIES.map(selectRating);
  const sum = ratings.map((rating) => `coalesce(${rating}, 0)`).join(' + ');
  const count = ratings.map((rating) => `(${rating} IS NOT NULL)`).join(' + ');
  return `round(1.0 * (${sum}) / nullif(${count}, 0), 12)`;
}
