const collators = new Map<string, Intl.Collator>();

/** Returns a copy of `values` in the alphabetical order of `locale`. */
export function sortByLabel<Value extends { label: string }>(
  values: Iterable<Value>,
  locale: string,
): Value[] {
  const collator = collators.get(locale) ?? new Intl.Collator(locale, { numeric: true });
  collators.set(locale, collator);
  return [...values].sort((first, second) => collator.compare(first.label, second.label));
}
