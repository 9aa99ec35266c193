import { strings } from '@/constants/translations/en';
import { formatAverage } from '@/utils/number';

import { FLAG_ORDER, type Dish } from './dish';

const text = strings.menu.sharedText;

/** Returns "what to order here" as plain text. It holds no note, price or date. */
export function createMenuText(placeName: string, dishes: Dish[]): string {
  const sections = FLAG_ORDER.flatMap((flag) => {
    const lines = dishes.filter((dish) => dish.flag === flag).map(formatDishLine);
    return lines.length > 0 ? [`${text.sections[flag]}:`, ...lines].join('\n') : [];
  });
  return [text.formatTitle(placeName), ...sections].join('\n\n');
}

function formatDishLine({ name, averageRating }: Dish): string {
  return averageRating === null
    ? `• ${name}`
    : `• ${name} (${text.formatRating(formatAverage(averageRating))})`;
}
