import { normalizeSearchText } from '../text-input';

/** The ways to refer to one item. */
export interface SearchTerms {
  /** The displayed name. */
  name: string;
  /** Other names, which match as `name` does but rank just below it. */
  aliases: string[];
  /** These match only in full. */
  codes: string[];
  /** Cities and areas inside the item, which rank below its names. */
  places: string[];
}

export interface SearchEntry<Item> extends SearchTerms {
  item: Item;
}

const MIN_PLACE_QUERY_LENGTH = 3;
const MIN_SUBSTRING_QUERY_LENGTH = 3;
const MIN_TYPO_QUERY_LENGTH = 4;

type Matcher = (terms: SearchTerms, query: string) => boolean;

function hasWordPrefix(term: string, query: string): boolean {
  return term.startsWith(query) || term.includes(` ${query}`);
}

/** From the best kind of match to the worst. */
const MATCHERS: Matcher[] = [
  ({ name }, query) => name === query,
  ({ aliases }, query) => aliases.includes(query),
  ({ name }, query) => name.startsWith(query),
  ({ codes, places }, query) => codes.includes(query) || places.includes(query),
  ({ name }, query) => hasWordPrefix(name, query),
  ({ aliases }, query) => query.length > 1 && aliases.some((term) => hasWordPrefix(term, query)),
  ({ places }, query) =>
    query.length >= MIN_PLACE_QUERY_LENGTH && places.some((term) => hasWordPrefix(term, query)),
  ({ name }, query) => query.length >= MIN_SUBSTRING_QUERY_LENGTH && name.includes(query),
];

/** True if one inserted, deleted or replaced letter, or one swapped pair, makes the texts equal. */
function isOneEditApart(first: string, second: string): boolean {
  let index = 0;
  while (index < first.length && first[index] === second[index]) {
    index++;
  }
  const [firstRest, secondRest] = [first.slice(index), second.slice(index)];
  const swappedRest = firstRest.charAt(1) + firstRest.charAt(0) + firstRest.slice(2);
  return (
    firstRest.slice(1) === secondRest.slice(1) ||
    firstRest.slice(1) === secondRest ||
    firstRest === secondRest.slice(1) ||
    swappedRest === secondRest
  );
}

const matchesWithTypo: Matcher = ({ name, aliases, places }, query) =>
  query.length >= MIN_TYPO_QUERY_LENGTH &&
  [name, ...aliases, ...places].some((term) => isOneEditApart(term, query));

/** Normalises the terms once, so that a keystroke only compares strings. */
export function buildSearchIndex<Item>(
  items: readonly Item[],
  getTerms: (item: Item) => SearchTerms,
): SearchEntry<Item>[] {
  return items.map((item) => {
    const { name, aliases, codes, places } = getTerms(item);
    return {
      item,
      name: normalizeSearchText(name),
      aliases: aliases.map(normalizeSearchText),
      codes: codes.map(normalizeSearchText),
      places: places.map(normalizeSearchText),
    };
  });
}

/** Returns the items that `text` names in full, such as both of `Turkey and Greece`, in its order. */
export function findNamedItems<Item>(index: SearchEntry<Item>[], text: string): Item[] {
  const query = ` ${normalizeSearchText(text)} `;
  const mentions = index.flatMap(({ item, name, aliases, places }) =>
    [name, ...aliases, ...places]
      .map((term) => ({ item, term: ` ${term} ` }))
      .filter(({ term }) => query.includes(term)),
  );
  // `Papua New Guinea` does not also name Guinea.
  const isPartOfLongerTerm = (term: string) =>
    mentions.some((other) => other.term !== term && other.term.includes(term));
  const items = mentions
    .filter(({ term }) => !isPartOfLongerTerm(term))
    .sort((first, second) => query.indexOf(first.term) - query.indexOf(second.term))
    .map(({ item }) => item);
  return [...new Set(items)];
}

/** Returns the best matches first, and equal ones in index order. Tolerates a typo if none match. */
export function searchIndex<Item>(index: SearchEntry<Item>[], text: string): Item[] {
  const query = normalizeSearchText(text);
  const isOnlyPunctuation = query === '' && text.trim() !== '';
  if (isOnlyPunctuation) {
    return [];
  }
  const matches = new Set(
    MATCHERS.flatMap((matcher) => index.filter((entry) => matcher(entry, query))),
  );
  const entries =
    matches.size > 0 ? [...matches] : index.filter((entry) => matchesWithTypo(entry, query));
  return entries.map(({ item }) => item);
}
