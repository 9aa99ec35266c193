import { createSearchKey } from './text';

const ICON_PATTERNS = [
  ['ramen-dining', /noodle|ramen|\bpho\b|vietnam|thai|udon/],
  ['local-pizza', /pizz/],
  ['dinner-dining', /italian|pasta|trattoria/],
  ['set-meal', /sushi|japan|fish|seafood/],
  ['rice-bowl', /chinese|korean|indian|curry|dim sum|dumpling|asian/],
  ['bakery-dining', /baker|pastr|patisserie/],
  ['local-cafe', /cafe|coffee|\btea\b/],
  ['brunch-dining', /brunch|breakfast/],
  ['lunch-dining', /burger|american|sandwich|\bdeli\b/],
  ['tapas', /tapas|spanish|portuguese/],
  ['kebab-dining', /kebab|turkish|lebanese|greek|middle east|kuwait/],
  ['outdoor-grill', /grill|steak|bbq|barbecue/],
  ['icecream', /ice cream|gelat|dessert/],
  ['wine-bar', /wine|french|bistro/],
  ['sports-bar', /\bpub\b|beer|brew/],
  ['local-bar', /\bbar\b|cocktail/],
  ['eco', /vegan|vegetarian|salad/],
] as const;

/** Returns the MaterialIcons glyph name for a free-text `cuisine`. */
export function getCuisineIcon(
  cuisine: string | null | undefined,
): (typeof ICON_PATTERNS)[number][0] | 'restaurant' {
  const cuisineKey = createSearchKey(cuisine ?? '');
  return ICON_PATTERNS.find(([, pattern]) => pattern.test(cuisineKey))?.[0] ?? 'restaurant';
}
