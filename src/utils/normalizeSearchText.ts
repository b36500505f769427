import { remove as removeAccents } from 'remove-accents';

/** Folds letter case and accents in any script, so that "lodz" matches "Łódź". */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = removeAccents(text.normalize('NFD').replace(/\p{M}/gu, '')).toLowerCase();
  // Lower-casing turns a trailing capital sigma into its final form, which a prefix must not have.
  return lowerCaseText.replace(/ς/g, 'σ');
}
