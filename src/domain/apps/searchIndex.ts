import { normalizeSearchText } from '../../utils/normalizeSearchText';

export type SearchIndex<Value> = { value: Value; searchText: string }[];

/** Normalizes each label once, so that a keystroke costs one substring search for each value. */
export function createSearchIndex<Value>(
  values: Value[],
  getLabel: (value: Value) => string,
): SearchIndex<Value> {
  return values.map((value) => ({ value, searchText: normalizeSearchText(getLabel(value)) }));
}

/** Returns the values whose label contains `query`: prefix matches first, each group in index order. */
export function findMatches<Value>(index: SearchIndex<Value>, query: string): Value[] {
  const searchText = normalizeSearchText(query);
  const prefixMatches: Value[] = [];
  const otherMatches: Value[] = [];
  index.forEach((entry) => {
    const position = entry.searchText.indexOf(searchText);
    if (position === 0) {
      prefixMatches.push(entry.value);
    } else if (position > 0) {
      otherMatches.push(entry.value);
    }
  });
  return prefixMatches.concat(otherMatches);
}
