/** A plain in-memory diary. Its summaries are computed without any of the app's code. */
export interface DiaryModel {
  places: { id: string; name: string; status: string }[];
  visits: {
    id: string;
    placeId: string;
    visitedAt: string;
    ratingFood: number | null;
    ratingService: number | null;
    /** The content of each photo file. */
    photos: string[];
    items: { name: string; rating: number | null; flag: string }[];
  }[];
}

function calculateMean(values) {
  const numbers = values.filter((value) => value !== null);
  return numbers.length > 0 ? numbers.reduce((sum, value) => sum + value) / numbers.length : null;
}

export function roundMean(mean) {
  return mean === null ? null : Number(mean.toFixed(6));
}

export function sortByKey(rows, key) {
  return [...rows].sort((first, second) => (first[key] < second[key] ? -1 : 1));
}

/** Returns what the app must report for each place, by place name. */
export function summarizeModel({ places, visits }: DiaryModel) {
  return sortByKey(places, 'name').map(({ id, name, status }) => {
    const placeVisits = sortByKey(
      visits.filter((visit) => visit.placeId === id),
      'visitedAt',
    );
    const food = calculateMean(placeVisits.map((visit) => visit.ratingFood));
    const service = calculateMean(placeVisits.map((visit) => visit.ratingService));
    return {
      name,
      status,
      visitCount: placeVisits.length,
      averages: [food, service, calculateMean([food, service])].map(roundMean),
      dishes: summarizeDishes(placeVisits.flatMap((visit) => visit.items)),
      visits: placeVisits,
    };
  });
}

/** `items` are in chronological order. */
function summarizeDishes(items) {
  const nameKeys = [...new Set(items.map((item) => item.name.toLowerCase()))].sort();
  return nameKeys.map((nameKey) => {
    const entries = items.filter((item) => item.name.toLowerCase() === nameKey);
    return {
      nameKey,
      orderCount: entries.length,
      flag: entries.at(-1).flag,
      averageRating: roundMean(calculateMean(entries.map((entry) => entry.rating))),
    };
  });
}
