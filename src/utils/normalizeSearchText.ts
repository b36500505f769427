import { remove as removeAccents } from 'remove-accents';

/** Folds letter case, accents and runs of whitespace in any script, so "lodz" matches "Łódź". */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = removeAccents(text.normalize('NFD').replace(/\p{M}/gu, '')).toLowerCase();
  // Lower-casing turns a trailing capital sigma into its final form, which a prefix must not have.
  return lowerCaseText.replace(/ς/g, 'σ').replace(/\s+/g, ' ').trim();
}
