import { createSearchKey } from '@/utils/text';

export type MatchField = 'dish' | 'cuisine' | 'area' | 'address' | 'note';

/** Why a place matched a search, other than by its name. */
export interface SearchMatch {
  field: MatchField;
  excerpt: string;
}

const WORDS_BEFORE_MATCH = 2;
const MAX_CHARACTERS_BEFORE_MATCH = 12;
const MAX_EXCERPT_LENGTH = 120;

/** Returns the candidate that holds the most `terms`, and of those the first. */
export function selectBestMatch(
  candidates: [field: MatchField, text: string | null][],
  terms: string[],
): SearchMatch | null {
  let best: { field: MatchField; text: string; terms: string[] } | null = null;
  for (const [field, text] of candidates) {
    if (text === null || best?.terms.length === terms.length) continue;
    const searchKey = createSearchKey(text);
    const foundTerms = terms.filter((term) => searchKey.includes(term));
    if (foundTerms.length > (best?.terms.length ?? 0)) best = { field, text, terms: foundTerms };
  }
  return (
    best && {
      field: best.field,
      excerpt: best.field === 'note' ? createExcerpt(best.text, best.terms[0] ?? '') : best.text,
    }
  );
}

/** Returns `text` from shortly before the first word that contains `term`. */
function createExcerpt(text: string, term: string): string {
  const words = text.split(/\s+/);
  const wordIndex = words.findIndex((word) => createSearchKey(word).includes(term));
  // In a script without spaces, one word can be the whole note.
  const skippedLength =
    createSearchKey(words[wordIndex] ?? '').indexOf(term) - MAX_CHARACTERS_BEFORE_MATCH;
  const startIndex = skippedLength > 0 ? wordIndex : Math.max(0, wordIndex - WORDS_BEFORE_MATCH);
  const excerpt = words
    .slice(startIndex)
    .join(' ')
    .slice(Math.max(0, skippedLength))
    .slice(0, MAX_EXCERPT_LENGTH);
  return startIndex > 0 || skippedLength > 0 ? `…${excerpt}` : excerpt;
}
